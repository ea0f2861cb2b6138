export * from './Photo';
export * from './photoSource';
export * from './ZoomablePhoto';
