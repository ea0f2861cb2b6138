export { PieceLooks } from '../looks';
