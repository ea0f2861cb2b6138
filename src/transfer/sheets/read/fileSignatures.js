const ZIP_START = [0x50, 0x4b, 0x03, 0x04];
// An .xls file, and also any workbook that Excel has locked with a password.
const COMPOUND_FILE_START = [0xd0, 0xcf, 0x11, 0xe0];

export const startsWith = (bytes, start, from = 0) =>
  start.every((byte, at) => bytes[from + at] === byte);

export const isZip = bytes => startsWith(bytes, ZIP_START);

export const isWorkbook = bytes => isZip(bytes) || startsWith(bytes, COMPOUND_FILE_START);

/** Many programs export a web page or Excel 2003 XML, and call it .xls. */
export const isMarkupWithTable = text => /^\s*</.test(text) && /<(?:\w+:)?table[\s>]/i.test(text);
