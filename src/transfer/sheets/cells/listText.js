/** Several texts in one cell stand between semicolons. A backslash escapes `;`, `×` and itself. */
export const escapeItem = text => text.replace(/[\\;×]/g, '\\$&');

export const unescapeItem = text => text.replace(/\\([\\;×])/g, '$1');

/** The items of a cell, still escaped. */
export const itemsOf = cell =>
  cell.includes(';')
    ? [...`${cell};`.matchAll(/((?:\\.|[^;])*?);/gs)].map(([, item]) => item.trim())
    : [cell];

export const writeList = texts => texts.map(escapeItem).join('; ').trim();
