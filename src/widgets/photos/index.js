export * from './Photo';
export * from './photoSource';
export * from './PhotoStrip';
export * from './ZoomablePhoto';
