export { isWorkbook, readWorkbook } from './readWorkbook';
