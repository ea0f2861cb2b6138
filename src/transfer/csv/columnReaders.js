import { currenciesOfMark, memoizeByValue } from '../../utilities';
import { createCellReader } from './cellReaders';
import { currenciesOfHeading } from './currencies';
import { MEASURES } from './measureCells';

const withUnitColumn = (read, unitIndex) => (cell, cells) =>
  read(cells[unitIndex] && /\d$/.test(cell) ? `${cell} ${cells[unitIndex]}` : cell);

const moneyReader = (field, { index, heading }, currencyIndex, context) => {
  const { currency, width } = context;
  const readerFor = memoizeByValue(currencyCell =>
    createCellReader(field, {
      ...context,
      stated: currenciesOfHeading(heading, currency) ?? currenciesOfMark(currencyCell, currency),
    })
  );
  return (cell, cells) =>
    // 1,250 without quotes falls into two cells, and pushes the row past its headings.
    cells[width] && /\d$/.test(cell) && /^\d{2,3}\b/.test(cells[index + 1])
      ? { problem: 'splitAmount' }
      : readerFor(cells[currencyIndex] ?? '')(cell);
};

/**
 * Returns `read(cell, cells)`: a cell reader for this column as `field`, which also heeds the row's
 * unit or currency. `indexOf(key)` finds the column of another field.
 */
export const createColumnReader = (field, column, indexOf, tableContext) => {
  const context = { ...tableContext, ...column.notations[field.key] };
  if (field.kind === 'money') return moneyReader(field, column, indexOf('currency'), context);
  const read = createCellReader(field, context);
  const unitIndex = MEASURES[field.key] && indexOf(MEASURES[field.key].unitKey);
  return unitIndex === undefined ? read : withUnitColumn(read, unitIndex);
};
