import { foldText } from './text';

// Currency signs and % are left in: they mean something.
const PUNCTUATION = '!"#&-/:-@[-`{-~¡§«¶·»¿،؛؟।\\u2010-\\u2027\\u2032-\\u205e、。「-】・';
// Thai to Burmese, Korean letters, Khmer, and from the symbols through Chinese and Japanese to emoji.
const UNSPACED = '\\u0e00-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u20a0-\\udfff';

const MARKS = new RegExp(`[${PUNCTUATION}]+`, 'g');
const MARKS_BETWEEN_DIGITS = new RegExp(`(\\d)[${PUNCTUATION}]+(?=\\d)`, 'g');
const LETTER_AFTER_UNSPACED = new RegExp(`([${UNSPACED}])(?=[a-z])`, 'g');
const NEEDS_MORE_THAN_FOLDING = new RegExp(`[${PUNCTUATION}${UNSPACED}]`);
const MATCHES_ANYWHERE = new RegExp(`[\\d%$£¥${UNSPACED}]`);
const PLAIN_BEFORE_STOP = /^[a-z]+[.,]$/;
const SHORTEST_PLURAL = 4;

const wordsOf = text =>
  text
    .replace(/'/g, '')
    .replace(LETTER_AFTER_UNSPACED, '$1 ')
    .replace(MARKS, ' ')
    .split(' ')
    .filter(Boolean);

/** "21-43-81", "rose-gold" and "l'amour" are found both by their parts and as one word. */
const spellOut = word => {
  if (!NEEDS_MORE_THAN_FOLDING.test(word)) return word;
  // Most are only a word before a comma or a full stop.
  if (PLAIN_BEFORE_STOP.test(word)) return word.slice(0, -1);
  const parts = wordsOf(word);
  if (parts.length > 1) parts.push(parts.join(''));
  if (/'(?!s\b)/.test(word)) parts.push(...wordsOf(word.slice(word.indexOf("'"))));
  if (word.includes('&')) parts.push('and');
  return parts.join(' ');
};

/** Text as it is searched: folded words without punctuation, each between spaces. Results can be joined. */
export const toSearchText = text => {
  const folded = foldText(text);
  const isPlain = !NEEDS_MORE_THAN_FOLDING.test(folded);
  return ` ${isPlain ? folded : folded.split(' ').map(spellOut).join(' ')} `;
};

/** The singulars that a word may be the plural of, or the plural that does not begin with it. */
const otherNumbersOf = word => {
  if (word.length < SHORTEST_PLURAL) return [];
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (!/[^s]s$/.test(word)) return [];
  const forms = [word.slice(0, -1)];
  if (word.endsWith('ies')) forms.push(`${word.slice(0, -3)}y`);
  if (/([sxzo]|[cs]h)es$/.test(word)) forms.push(word.slice(0, -2));
  return forms;
};

/**
 * A term for each word of a query. A term lists pieces of search text, any of which is a match: the
 * word as the start of another, or its singular or plural as a whole word.
 */
export const searchTermsOf = query =>
  wordsOf(foldText(query).replace(MARKS_BETWEEN_DIGITS, '$1')).map(word =>
    MATCHES_ANYWHERE.test(word)
      ? [word]
      : [` ${word}`, ...otherNumbersOf(word).map(form => ` ${form} `)]
  );

export const isWordTerm = term => term[0].startsWith(' ');

export const hasTerm = (searchText, term) => {
  for (let at = 0; at < term.length; at += 1) if (searchText.includes(term[at])) return true;
  return false;
};

/** The items whose `searchTextOf(item)` holds every word of the query, in their order. */
export const filterByQuery = (items, query, searchTextOf) =>
  searchTermsOf(query).reduce(
    (found, term) => found.filter(item => hasTerm(searchTextOf(item), term)),
    items
  );
