import { currenciesOfMark, groupInto, splitAmount } from '../../../utilities';
import { patternOf } from '../words';

const ROWS_THAT_VOTE = 200;
const PRICES_IN = patternOf('pricesIn');

/** The currencies that "Price (€)" or "cost_eur" allows. */
export const currenciesOfHeading = (heading, ownCurrency) =>
  heading
    .split(/[\s()[\]_,/-]+/)
    .map(word => word && currenciesOfMark(word, ownCurrency))
    .find(Boolean);

/** The currencies that a line such as "All prices in euros" allows. */
export const currenciesOfTitles = (rows, ownCurrency) =>
  rows
    .flatMap(({ cells }) => cells.flatMap(cell => PRICES_IN.exec(cell)?.[1] ?? []))
    .map(mark => currenciesOfMark(mark, ownCurrency))
    .find(Boolean);

/** The currency of most of the first rows with amounts. Amounts with no sign count for `usual`. */
export const currencyOfTables = (tables, usual) => {
  const votes = [];
  tables.forEach(({ rows, columns, titleCurrencies }) => {
    const currencyIndex = columns.find(({ field }) => field?.key === 'currency')?.index;
    const moneyColumns = columns.filter(({ field }) => field?.kind === 'money');
    for (let at = 0; at < rows.length && votes.length < ROWS_THAT_VOTE; at += 1) {
      const { cells } = rows[at];
      const filled = moneyColumns.filter(({ index }) => /\d/.test(cells[index]));
      const named = filled.map(
        ({ index, heading }) =>
          splitAmount(cells[index], usual).currencies ??
          currenciesOfHeading(heading, usual) ??
          titleCurrencies
      );
      // A piece bought abroad and valued at home speaks for the collection's currency.
      const currencies =
        currenciesOfMark(cells[currencyIndex] ?? '', usual) ??
        named.find(codes => codes?.includes(usual)) ??
        named.find(Boolean);
      if (currencies && !currencies.includes(usual)) votes.push(currencies[0]);
      else if (currencies || filled.length > 0) votes.push(usual);
    }
  });
  const [winner] = [...groupInto(votes, code => code).values()].sort((a, b) => b.length - a.length);
  return winner?.[0] ?? usual;
};
