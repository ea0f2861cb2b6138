export * from './backup';
export * from './csv';
export * from './insurance';
export * from './keepsake';
export * from './printing';
