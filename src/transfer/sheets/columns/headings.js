import { currenciesOfMark } from '../../../utilities';
import { FIELD_BY_KEY, headingOf, SHEET_FIELDS } from './columns';
import { headingKeyOf } from './headingKeys';
import { isUnit } from '../cells/measureCells';
import { WORDS } from '../words';

const keysIn = list => list?.split(', ').map(headingKeyOf) ?? [];

const LOOSE_KEYS = SHEET_FIELDS.map(field => [field, keysIn(WORDS.looseHeadings[field.key])]);

export const looseKeysOf = field => LOOSE_KEYS.find(([other]) => other === field)[1];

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
