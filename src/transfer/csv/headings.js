import { translate } from '../../localization';
import { currenciesOfMark, foldText } from '../../utilities';
import { headingOf, SHEET_FIELDS } from './columns';
import { markOfHeading } from './currencies';
import { isUnit } from './measureCells';

const LONGEST_HEADING = 100;
const FILLER = /^(?:of|the|html|optional|required|d{1,2}|m{1,2}|y{2}|y{4})$/;

export const wordsOfHeading = heading =>
  foldText(heading.slice(0, LONGEST_HEADING).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/#/g, ' number ')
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

const WORDS = translate('csv:words', { returnObjects: true });
const keysIn = list => list?.split(', ').map(headingKeyOf) ?? [];

/** Headings such as "Occasion", which mean this field only beside another of its group. */
export const looseKeysOf = field => keysIn(WORDS.looseHeadings[field.key]);

/** "Date" and "Acquired" say when a piece came, but not whether it was bought. */
export const isArrivalHeading = heading =>
  keysIn(WORDS.arrivalHeadings).includes(headingKeyOf(heading));

/** The keys of the headings that can mean each field, the likeliest first. */
export const HEADING_KEYS = new Map(
  SHEET_FIELDS.map(field => [
    field,
    [...new Set([...keysIn(WORDS.headings[field.key]), headingKeyOf(headingOf(field))])],
  ])
);

const KNOWN_KEYS = new Set([...HEADING_KEYS.values()].flat());

/** The heading with the unit or currency that stands in the row below it; undefined if none does. */
export const withUnitBelow = (heading, cell) => {
  const unit = cell.replace(/^[([]|[)\]]$/g, '');
  if (!unit || unit === '-') return heading;
  return isUnit(unit) || markOfHeading(unit) === unit ? `${heading} (${unit})` : undefined;
};

export const countKnownHeadings = cells =>
  cells.filter(cell => cell && KNOWN_KEYS.has(headingKeyOf(cell))).length;
