import { currenciesOfMark, memoizeByValue } from '../../../utilities';
import { createCellReader } from './cellReaders';
import { currenciesOfHeading, currencyOfSign } from '../columns/currencies';
import { MEASURES } from './measureCells';
import { meansNothing } from '../words';

const withUnitColumn = (read, unitIndex) => (cell, cells) =>
  read(cells[unitIndex] && /\d$/.test(cell) ? `${cell} ${cells[unitIndex]}` : cell);

/** Reads each amount in the currency that the user says its sign stands for. */
const withSignsAsked = (field, context) => {
  const readerFor = memoizeByValue(code =>
    createCellReader(field, { ...context, stated: code && [code] })
  );
  return cell => {
    const result = readerFor(undefined)(cell);
    return result.foreign ? readerFor(currencyOfSign(cell, context))(cell) : result;
  };
};

const moneyReader = (field, { index, writtenHeading }, currencyIndex, context) => {
  const { currency, titleCurrencies, width } = context;
  const readerFor = memoizeByValue(currencyCell => {
    const stated =
      currenciesOfHeading(writtenHeading, currency) ?? currenciesOfMark(currencyCell, currency);
    const read = createCellReader(field, { ...context, stated: stated ?? titleCurrencies });
    if (stated) return read;
    if (!currencyCell || meansNothing(currencyCell)) {
      return titleCurrencies ? read : withSignsAsked(field, context);
    }
    // An amount in an unknown currency must not be taken for one in the collection's.
    return cell => (read(cell).value ? { problem: 'unknownCurrency' } : read(cell));
  });
  return (cell, cells) =>
    // An unquoted 1,250 is split into two cells, which makes the row longer than its headings.
    cells[width] && /\d$/.test(cell) && /^\d{2,3}\b/.test(cells[index + 1])
      ? { problem: 'splitAmount' }
      : readerFor(cells[currencyIndex] ?? '')(cell);
};

/**
 * Returns `read(cell, cells)`: a cell reader for this column as `field`, which also uses the row's
 * unit or currency. `indexOf(key)` finds the column of another field.
 */
export const createColumnReader = (field, column, indexOf, tableContext) => {
  const context = { ...tableContext, ...column.notations[field.key] };
  if (field.kind === 'money') return moneyReader(field, column, indexOf('currency'), context);
  const read = createCellReader(field, context);
  const unitIndex = MEASURES[field.key] && indexOf(MEASURES[field.key].unitKey);
  return unitIndex === undefined ? read : withUnitColumn(read, unitIndex);
};
