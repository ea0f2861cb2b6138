export * from './backup';
export * from './sheets';
export * from './insurance';
export * from './keepsake';
export * from './printing';
