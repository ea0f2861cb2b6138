export * from './ErrorBoundary';
export * from './ErrorPage';
export * from './StartupProblemPage';
