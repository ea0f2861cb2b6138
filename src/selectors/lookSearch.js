import { currentLocale, formatDate } from '../localization';
import { dayOfLook, LOOK_FIELDS, pieceIdsOf, searchTextFrom } from '../records';
import {
  hasTerm,
  isWholeDate,
  memoizeByObject,
  memoizeByValue,
  monthOf,
  readDate,
  respellingsOf,
  searchTermsOf,
  toSearchText,
} from '../utilities';

const ownTextOf = memoizeByObject(searchTextFrom(LOOK_FIELDS));
const periodTextOf = memoizeByValue(period => toSearchText(formatDate(period, 'longMonth')));

export const searchTextOfLook = memoizeByObject(look => {
  const day = dayOfLook(look);
  return ownTextOf(look) + periodTextOf(isWholeDate(day) ? monthOf(day) : day);
});
export const foldedNameOf = memoizeByObject(piece => toSearchText(piece.name ?? ''));

// A day that is typed without a year is read in a leap year, so that February 29 is a day.
const LEAP_YEAR = '2024';
const DAY_PHRASES = [
  /\d+[./-]\d+([./-]\d+)?/g,
  /[a-z]{3,}\.? \d{1,2}(?:st|nd|rd|th)?\b/gi,
  /\b\d{1,2}(?:st|nd|rd|th)? (?:of )?[a-z]{3,}/gi,
];

/**
 * The `phrase` of a query that names a day, such as "january 5", "5th of jan" or "1/5/2027", and the
 * `ending` of the dates that it means. As words, its digits would also match the 15th and 2025.
 */
const dayNamedIn = (query, today) => {
  const read = text => readDate(text, currentLocale().dateOrder, today) ?? '';
  return DAY_PHRASES.flatMap(pattern => query.match(pattern) ?? [])
    .map(phrase => {
      if (isWholeDate(read(phrase))) return { phrase, ending: read(phrase) };
      const day = read(`${phrase} ${LEAP_YEAR}`);
      return isWholeDate(day) && { phrase, ending: day.replace(LEAP_YEAR, '') };
    })
    .find(Boolean);
};

const withTerm = (looks, term, pieceTable) => {
  if (looks.length === 0) return looks;
  const named = pieceTable.rows.filter(piece => hasTerm(foldedNameOf(piece), term));
  const ids = new Set(named.map(piece => piece.id));
  const isNamed = id => ids.has(id);
  return looks.filter(
    look => hasTerm(searchTextOfLook(look), term) || pieceIdsOf(look).some(isNamed)
  );
};

/** The looks in whose own text, date or pieces' names every word of the query stands. */
export const findLooks = (looks, pieceTable, query, today) => {
  const { phrase, ending } = dayNamedIn(query, today) ?? {};
  const phraseTerms = searchTermsOf(phrase ?? '');
  const isOfDay = look =>
    dayOfLook(look).endsWith(ending) || phraseTerms.every(term => hasTerm(ownTextOf(look), term));
  return searchTermsOf(phrase ? query.replace(phrase, ' ') : query).reduce(
    (found, term) => withTerm(found, term, pieceTable),
    phrase ? looks.filter(isOfDay) : looks
  );
};

/** For a query that finds none of these looks, one that finds some once a letter is corrected. */
export const correctedLookQueryOf = (looks, pieceTable, query, today) => {
  const text = looks.map(searchTextOfLook).join('') + pieceTable.rows.map(foldedNameOf).join('');
  return respellingsOf(query, text).find(
    other => findLooks(looks, pieceTable, other, today).length > 0
  );
};
