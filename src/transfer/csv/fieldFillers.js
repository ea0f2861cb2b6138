import { STATUS_FIELDS, STATUSES } from '../../records';
import { memoizeByValue } from '../../utilities';
import { createCellReader } from './cellReaders';
import { foreignMarkOf, markOfCurrencyCell, markOfHeading } from './currencies';
import { MEASURES } from './measureCells';

export const statusNeededBy = ({ key }) =>
  STATUSES.find(status => STATUS_FIELDS[status].some(field => field.key === key));

// Each of these wraps `read(cell, cells, piece)` in a rule that looks at the rest of the row.

const withUnitColumn = (read, unitIndex) => (cell, cells) =>
  read(cells[unitIndex] && /\d$/.test(cell) ? `${cell} ${cells[unitIndex]}` : cell);

const withMoneyChecks = (read, { index, heading }, currencyIndex, { currency, width }) => {
  const statedBy = memoizeByValue(
    cell => markOfCurrencyCell(cell ?? '') ?? markOfHeading(heading) ?? ''
  );
  return (cell, cells) => {
    const result = read(cell);
    if (result.value === undefined) return result;
    // 1,250 without quotes falls into two cells, and pushes the row past its headings.
    if (cells[width] && /^\d{2,3}\b/.test(cells[index + 1])) return { problem: 'splitAmount' };
    const mark = foreignMarkOf(result.mark, statedBy(cells[currencyIndex]), currency);
    if (!mark) return result;
    const noted = cell.includes(mark) ? cell : `${cell} ${mark}`;
    return { problem: 'otherCurrency', params: { mark, currency }, noted };
  };
};

/* eslint-disable no-param-reassign -- A piece is filled in place: a copy for each cell is too slow. */

/** A buyer says that the piece was sold, unless the Status column says otherwise. A bare 0 does not. */
const withStatusCheck = (read, status) => (cell, cells, piece) => {
  const result = read(cell, cells);
  if (result.value || (result.problem && /[1-9]/.test(cell))) piece.status ??= status;
  return result.value !== undefined && piece.status !== status
    ? { problem: 'otherStatus' }
    : result;
};

const putInStones = (piece, key, { value: values }) => {
  if (piece.gemstones?.length !== values.length) return { problem: 'noStone' };
  piece.gemstones = piece.gemstones.map((stone, at) =>
    values[at] === undefined ? stone : { ...stone, [key]: values[at] }
  );
  return undefined;
};

const putInAppraisal = (piece, key, { value }) => {
  piece.appraisals ??= [{ id: 'appraisal-1' }];
  piece.appraisals[0][key] = value;
};

const putInPiece = (piece, key, { value, unit }) => {
  piece[key] ??= value;
  // The unit that a length was written in outranks the unit column.
  if (unit) piece.lengthUnit = unit;
};

/* eslint-enable no-param-reassign */

const PUT_BY_PART = { stones: putInStones, appraisal: putInAppraisal };

/**
 * Returns `fill(cell, cells, piece)`, which stores one filled cell of this column in the piece, or
 * else returns `{ problem, params }`, with `noted` where Notes need more than the cell.
 * `indexOf(key)` finds the column of another field.
 */
export const createFieldFiller = (column, indexOf, context) => {
  const { field, notation } = column;
  const unitIndex = MEASURES[field.key] && indexOf(MEASURES[field.key].unitKey);
  const status = statusNeededBy(field);
  const put = PUT_BY_PART[field.part] ?? putInPiece;

  let read = createCellReader(column, { ...context, ...notation });
  if (unitIndex !== undefined) read = withUnitColumn(read, unitIndex);
  if (field.kind === 'money') read = withMoneyChecks(read, column, indexOf('currency'), context);
  if (status) read = withStatusCheck(read, status);

  return (cell, cells, piece) => {
    const result = read(cell, cells, piece);
    if (result.problem) return result;
    return result.value === undefined ? undefined : put(piece, field.key, result);
  };
};
