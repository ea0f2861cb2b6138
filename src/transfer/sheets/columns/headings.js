import { currenciesOfMark, foldText } from '../../../utilities';
import { FIELD_BY_KEY, headingOf, SHEET_FIELDS } from './columns';
import { isUnit } from '../cells/measureCells';
import { WORDS } from '../words';

const LONGEST_HEADING = 100;
// HomeBox starts each of its headings with HB.
const FILLER =
  /^(?:of|the|i|it|its|s|my|hb|html|optional|required|d{1,2}|m{1,2}|y{2}|y{4}|y|n|yes|(?:19|20)\d\d)$/;

export const wordsOfHeading = heading =>
  foldText(heading.slice(0, LONGEST_HEADING).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/#/g, ' number ')
    .replace(/yes ?(?:\/|or) ?no/, '')
    .replace(/\b[a-z]{1,3}\$/, '')
    .replace(/\btroy (?:oz|ounces?)/, 'ozt')
    // Without its "of", this would pass for "Made" and "Made in".
    .replace('made of', 'made from')
    .split(/[^a-z\d\u00c0-\u1fff\u3040-\uffff]+/)
    .filter(Boolean);

/** "Date of purchase", "purchase_date" and "PurchaseDate (dd/mm/yyyy)" share one key. */
export const headingKeyOf = heading => {
  const words = wordsOfHeading(heading);
  const telling = words.filter(
    word => !FILLER.test(word) && !isUnit(word) && !currenciesOfMark(word)
  );
  return (telling.length > 0 ? telling : words).sort().join(' ');
};

const keysIn = list => list?.split(', ').map(headingKeyOf) ?? [];

const LOOSE_KEYS = SHEET_FIELDS.map(field => [field, keysIn(WORDS.looseHeadings[field.key])]);

/** The fields that a heading such as "From" may mean. The rest of each row says which. */
export const looseFieldsOf = key =>
  LOOSE_KEYS.filter(([, keys]) => keys.includes(key)).map(([field]) => field);

/** "Date" and "Acquired" say when a piece came, which is a purchase unless the row shows a gift. */
export const isArrivalKey = key => keysIn(WORDS.arrivalHeadings).includes(key);

/** "Date" and "Year" may also say how old a piece is. */
export const isAgeKey = key => keysIn(WORDS.ageHeadings).includes(key);

/** The keys of the headings that propose each field outright, the likeliest first. */
export const HEADING_KEYS = new Map(
  SHEET_FIELDS.map(field => {
    const own = headingKeyOf(headingOf(field));
    const isOwnLoose = looseFieldsOf(own).includes(field);
    const keys = [...keysIn(WORDS.headings[field.key]), ...(isOwnLoose ? [] : [own])];
    return [field, [...new Set(keys)]];
  })
);

const KNOWN_KEYS = new Set(
  [...HEADING_KEYS.values(), ...LOOSE_KEYS.map(([, keys]) => keys)].flat()
);

export const isKnownHeading = cell => !!cell && KNOWN_KEYS.has(headingKeyOf(cell));

export const isNameHeading = cell =>
  !!cell && HEADING_KEYS.get(FIELD_BY_KEY.name).includes(headingKeyOf(cell));

/** The heading with the unit or currency that stands in the row below it; undefined if none does. */
export const withUnitBelow = (heading, cell) => {
  const unit = cell.replace(/^[([]|[)\]]$/g, '');
  if (!unit || unit === '-') return heading;
  return isUnit(unit) || currenciesOfMark(unit) ? `${heading} (${unit})` : undefined;
};

export const countKnownHeadings = cells => cells.filter(isKnownHeading).length;
