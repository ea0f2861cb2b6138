const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Marks HTML that this app wrote. A record cannot forge the mark, as JSON holds no symbols. */
const TRUSTED = Symbol('trusted');

export const trusted = html => ({ [TRUSTED]: html });

export const toHtml = value => {
  if (value === undefined || value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(toHtml).join('');
  return value[TRUSTED] ?? String(value).replace(/[&<>"']/g, character => ESCAPES[character]);
};

/** A template tag that escapes every value but other markup, so that typed text stays text. */
export const markup = (strings, ...values) =>
  trusted(strings.map((string, at) => string + toHtml(values[at])).join(''));
