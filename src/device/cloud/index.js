export { createICloud as createCloud } from './iCloud';
