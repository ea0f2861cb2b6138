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
const SHORTEST_RESPELLED = 4;
const MOST_RESPELLINGS = 12;
// Gold is marked 14k, 14kt or 14 karat, and in Britain 9ct or 9 carat. A query may stop within the word.
const KARATS = /\b(9|1[02458]|2[0-4]) ?-?(?:kt?|ct|[kc]arats?)\b/gi;
const TYPED_KARATS = /\b(9|1[02458]|2[0-4]) ?-?(?:kt?|ct|carats?|ka(?:r(?:a(?:ts?)?)?)?)\b/g;
const SPELLS_KARATS = /\d ?-?(?:ct|[kc]a)|\d[ -]k/i;

const withShortKarats = text => (SPELLS_KARATS.test(text) ? text.replace(KARATS, '$1k $&') : text);

/** Cuts a text into parts whose search texts together match what the whole text's does. */
export const splitAtSpaces = text => withShortKarats(text).split(' ');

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
  const folded = withShortKarats(foldText(text));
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

const wordsOfQuery = query =>
  wordsOf(foldText(query).replace(TYPED_KARATS, '$1k').replace(MARKS_BETWEEN_DIGITS, '$1'));

/**
 * A term for each word of a query. A term lists pieces of search text, any of which is a match: the
 * word as the start of another, or its singular or plural as a whole word.
 */
export const searchTermsOf = query =>
  wordsOfQuery(query).map(word =>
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

/** Finds the words that start like this one, but for one wrong, missing, extra or swapped letter. */
const nearMissesOf = word => {
  const spellings = [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      `${before}[^ ]${after}`,
      `${before}[^ ]${letter}${after}`,
      // Without its last letter, a word would find every word that merely starts like it.
      `${before}${after}(?= )`,
      ...(after ? [before + after[0] + letter + after.slice(1)] : []),
    ];
  });
  return new RegExp(` (?:${spellings.join('|')})[^ ]*`, 'g');
};

/** The query with one of its words corrected to a near miss in `searchText`, in each possible way. */
export const respellingsOf = (query, searchText) => {
  const words = wordsOfQuery(query);
  return words.flatMap((word, at) => {
    if (word.length < SHORTEST_RESPELLED || MATCHES_ANYWHERE.test(word)) return [];
    return [...new Set(searchText.match(nearMissesOf(word)))]
      .sort((a, b) => a.length - b.length)
      .slice(0, MOST_RESPELLINGS)
      .map(other => words.map((own, index) => (index === at ? other.trim() : own)).join(' '));
  });
};
