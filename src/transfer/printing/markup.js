import { i18n } from '../../localization';

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Marks HTML that this app wrote. A record cannot forge the mark, as JSON holds no symbols. */
const TRUSTED = Symbol('trusted');

const trusted = html => ({ [TRUSTED]: html });

const toHtml = value => {
  if (value === undefined || value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(toHtml).join('');
  return value[TRUSTED] ?? String(value).replace(/[&<>"']/g, character => ESCAPES[character]);
};

/** A template tag that escapes every value except other markup, so that typed text stays text. */
export const markup = (strings, ...values) =>
  trusted(strings.map((string, at) => string + toHtml(values[at])).join(''));

/** Each part keeps its own direction, so that an Arabic store name cannot reorder a price. */
export const isolatedParts = parts =>
  markup`${parts.filter(Boolean).map((part, at) => markup`${at > 0 && ' · '}<bdi>${part}</bdi>`)}`;

export const jpegImage = (jpeg, description) =>
  markup`<img alt="${description}" src="data:image/jpeg;base64,${trusted(jpeg)}">`;

/** A whole page of HTML that runs and loads nothing. */
export const htmlPage = ({ title, style, body }) =>
  toHtml(markup`<!doctype html>
<html lang="${i18n.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title><style>${trusted(style)}</style></head>
<body>${body}</body></html>`);
