import { decodeHTMLStrict } from 'entities/decode';

const HAS_MARKUP = /<\/(?:p|div|span|li|ul|ol|b|i|em|strong|a|h\d|td)>|<br ?\/?>/i;
const LINE_BREAK = /<(?:br|\/p|\/div|\/li|\/h\d|\/tr)\b[^<>]*>/gi;

/** Text that came through a web page says `Tiffany &amp; Co.` An `&` by itself stays. */
const withoutEntities = text => (text.includes('&') ? decodeHTMLStrict(text) : text);

const withoutTags = html =>
  html
    .replace(LINE_BREAK, '\n')
    .replace(/<li\b[^<>]*>/gi, '• ')
    .replace(/<\/?[a-z][^<>]*>/gi, '');

/** Shops export descriptions as HTML. Text without closing tags, such as "<3", keeps its brackets. */
export const withoutHtml = text =>
  text.includes('<') && HAS_MARKUP.test(text)
    ? withoutEntities(withoutTags(text))
        .split(/[\n\u2028]/)
        .map(line => line.trim())
        .filter(Boolean)
        .join('\n')
    : withoutEntities(text);
