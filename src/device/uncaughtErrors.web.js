const EVENTS = ['error', 'unhandledrejection'];

export const watchUncaughtErrors = listener => {
  const onEvent = event => listener(event.error ?? event.reason);
  EVENTS.forEach(name => window.addEventListener(name, onEvent));
  return () => EVENTS.forEach(name => window.removeEventListener(name, onEvent));
};
