import { currenciesOfMark, currencyMarksOf, groupInto } from '../../utilities';

export const currencyMarkOf = text => currencyMarksOf(text).find(mark => currenciesOfMark(mark));

const ROWS_THAT_VOTE = 200;

/** Whether an amount with this sign or code, or with none, can be in that currency. */
const canMean = (mark, currency) => !mark || currenciesOfMark(mark).includes(currency);

/** The sign or code of an amount that is not in `currency`. `stated` is its row's or heading's. */
export const foreignMarkOf = (mark, stated, currency) => {
  if (mark && !canMean(mark, currency)) return mark;
  // "$" under a Currency of CAD is not a US dollar.
  if (mark && !(stated && canMean(mark, stated))) return undefined;
  return canMean(stated, currency) ? undefined : stated;
};

/** The sign or code in a Currency cell. */
export const markOfCurrencyCell = cell => currenciesOfMark(cell) && cell.toUpperCase();

/** The sign or code in "Price (€)" or "cost_eur". */
export const markOfHeading = heading =>
  heading.split(/[\s()[\]_,/-]+/).find(word => currenciesOfMark(word));

/** The currency of most of the sheet's first rows. Amounts with no sign count for `usual`. */
export const currencyOfSheet = (rows, columns, usual) => {
  const currencyIndex = columns.find(({ field }) => field?.key === 'currency')?.index;
  const moneyColumns = columns.filter(({ field }) => field?.kind === 'money');
  const votes = [];
  for (let at = 0; at < rows.length && votes.length < ROWS_THAT_VOTE; at += 1) {
    const cells = rows[at];
    const filled = moneyColumns.filter(({ index }) => /\d/.test(cells[index]));
    const mark =
      markOfCurrencyCell(cells[currencyIndex] ?? '') ??
      filled
        .map(({ index, heading }) => currencyMarkOf(cells[index]) ?? markOfHeading(heading))
        .find(Boolean);
    if (mark || filled.length > 0)
      votes.push(canMean(mark, usual) ? usual : currenciesOfMark(mark)[0]);
  }
  const [winner] = [...groupInto(votes, code => code).values()].sort((a, b) => b.length - a.length);
  return winner && /^[A-Z]{3}$/.test(winner[0]) ? winner[0] : usual;
};
