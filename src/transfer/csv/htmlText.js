const HAS_MARKUP = /<\/(?:p|div|span|li|ul|ol|b|i|em|strong|a|h\d|td)>|<br ?\/?>/i;
const LINE_BREAK = /<(?:br|\/p|\/div|\/li|\/h\d|\/tr)\b[^<>]*>/gi;
const ENTITIES = new Map(
  Object.entries({
    ...{ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' },
    ...{ lsquo: '‘', rsquo: '’', ldquo: '“', rdquo: '”', ndash: '–', mdash: '—' },
  })
);

const characterOf = (entity, name) => {
  const code = name[0] === '#' ? Number(`0${name.slice(1)}`) : 0;
  return code > 31 && code <= 0x10ffff
    ? String.fromCodePoint(code)
    : (ENTITIES.get(name) ?? entity);
};

/** Shops export descriptions as HTML. Text without closing tags, such as "<3", stays as it is. */
export const withoutHtml = text =>
  HAS_MARKUP.test(text)
    ? text
        .replace(LINE_BREAK, '\n')
        .replace(/<li\b[^<>]*>/gi, '• ')
        .replace(/<\/?[a-z][^<>]*>/gi, '')
        .replace(/&(#?\w{1,8});/g, characterOf)
        .split(/[\n\u2028]/)
        .map(line => line.trim())
        .filter(Boolean)
        .join('\n')
    : text;
