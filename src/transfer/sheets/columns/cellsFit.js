import { createCellReader } from '../cells/cellReaders';
import { amountsIn } from '../cells/figuresInWords';
import { isDateField } from './columns';
import { isFigure } from '../tables/findHeadings';
import { hintIn, startsWithYes } from '../questions/meaningsInWords';
import { isPieceId } from '../plan/rowIds';

const ANY_CONTEXT = { decimalMark: '.', labelIdOf: String };

const LONGEST_ROUGH_AMOUNT = 24;

/** A cell with one of these problems is still the right sort of thing for its field. */
const MINOR_PROBLEMS = [
  ...['notWholeDate', 'tooPrecise', 'tooLarge', 'tooLong', 'negative'],
  ...['shortened', 'onlyPlanned', 'mayBeKarat', 'formulaError'],
];

/** Text that is made of words. A size or a serial number may well be figures. */
const isWordy = field =>
  ['name', 'categoryId', 'gemstones'].includes(field.key) ||
  ['person', 'store', 'designer', 'appraiser', 'occasion'].includes(field.suggests);

/** "about £45", "28k" and "200-300", but not a sentence that mentions an amount. */
const isRoughAmount = (cell, currency) =>
  cell.length <= LONGEST_ROUGH_AMOUNT &&
  amountsIn(cell, currency).some(({ hasSign }) => hasSign || !/[^\d\s.,~?+k–-]/i.test(cell));

const isRightSort = (cell, { problem }, field, currency) => {
  if (isWordy(field) && isFigure(cell)) return false;
  // The user is asked about these cells, so they do not count against their column.
  if (field.key === 'status') return !isFigure(cell);
  if (field.kind === 'answer' && (startsWithYes(cell) || hintIn(cell))) return true;
  if (field.kind === 'money' && !field.topic && hintIn(cell)) return true;
  if (problem === 'notMoney' && isRoughAmount(cell, currency)) return true;
  // A mistyped date is still a date, whereas 2400 is no year.
  if (isDateField(field) && /^(?:\d{1,4}[./-]){2}\d{2,4}$/.test(cell)) return true;
  return !problem || MINOR_PROBLEMS.includes(problem);
};

const isBlank = result => Object.keys(result).length === 0;

/** Under "Amount", small whole numbers say how many. */
const holdsQuantities = ({ key, samples }) =>
  key === 'amount' && samples.every(cell => /^1?\d$/.test(cell));

/** R-001 is a name only where no column holds better ones. A few cells may be section headings. */
export const holdsCodes = ({ samples }) =>
  samples.filter(cell => /^[a-z]{1,4}[ ./#-]?\d+[a-z]?$/i.test(cell)).length * 2 > samples.length;

const shareByOrder = (column, field, context) => {
  const read = createCellReader(field, { ...ANY_CONTEXT, ...context });
  const storesNothing = ['unit', 'rowCurrency'].includes(field.kind);
  const results = column.samples
    .map(cell => [cell, read(cell)])
    .filter(([, result]) => storesNothing || !isBlank(result));
  // "No" is how people leave a cell empty, and "Yes" under "Sold on" is an answer that counts.
  const telling = results.filter(([, { answer, isAside }]) => !isAside && answer !== false);
  if (telling.length === 0)
    return field.topic || results.every(([, { isAside }]) => !isAside) ? 1 : 0;
  return (
    telling.filter(([cell, result]) => isRightSort(cell, result, field, context.currency)).length /
    telling.length
  );
};

/** How many of a column's sample cells, from 0 to 1, are the sort of value that this field holds. */
export const shareThatFits = (column, field, { today, currency, numberTexts }) => {
  if (field.key === 'id') return column.samples.some(isPieceId) ? 1 : 0;
  if (field.key === 'name' && column.key === 'name') return 1;
  if (field.kind === 'money' && holdsQuantities(column)) return 0;
  const orders = isDateField(field) ? ['DMY', 'MDY'] : ['DMY'];
  return Math.max(
    ...orders.map(dateOrder =>
      shareByOrder(column, field, { today, currency, numberTexts, dateOrder })
    )
  );
};
