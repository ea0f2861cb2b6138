// In a file of its own, because Google's sign-in is not linked on iOS and throws on import there.
export { createDrive as createCloud } from './drive';
