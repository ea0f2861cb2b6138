import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

// Letters and marks that Unicode does not decompose, but that people type as their plain twins.
const PLAIN_TWINS = {
  ...{ '‘': "'", '’': "'", ʼ: "'", '“': '"', '”': '"', '„': '"', '–': '-', '—': '-' },
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' },
};
const HAS_PLAIN_TWIN = new RegExp(`[${Object.keys(PLAIN_TWINS).join('')}]`, 'g');

const squeezeSpaces = text => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

/** The one form in which text is compared: case, accents, spacing and curly quotes do not count. */
export const foldText = text =>
  squeezeSpaces(
    BEYOND_ASCII.test(text)
      ? text
          .normalize('NFKD')
          .toLowerCase()
          .replace(ACCENTS, '')
          .replace(INVISIBLE, '')
          .replace(HAS_PLAIN_TWIN, letter => PLAIN_TWINS[letter])
      : text.toLowerCase()
  );

/** One line as it is stored: composed, trimmed, with single spaces. */
export const tidyLine = text =>
  squeezeSpaces(BEYOND_ASCII.test(text) ? text.normalize('NFC').replace(INVISIBLE, '') : text);

/** Several lines as they are stored: composed, trimmed, with plain line ends. */
export const tidyLines = text => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/** Counts characters as people do: a family emoji is one. */
export const countCharacters = countGraphemes;

export const isLongerThan = (text, limit) => text.length > limit && countGraphemes(text) > limit;

export const clipText = (text, limit) => {
  if (!isLongerThan(text, limit)) return text;
  const characters = splitGraphemes(text);
  const kept = Array.from({ length: limit - 1 }, () => characters.next().value);
  return `${kept.join('').trimEnd()}…`;
};

/** A key that sorts "Ring 2" before "Ring 10" with a plain comparison; Intl.Collator is slow on phones. */
export const sortKeyOf = text => foldText(text).replace(/\d+/g, digits => digits.padStart(9, '0'));

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
