export * from './backup';
export * from './csv';
export * from './insurance';
