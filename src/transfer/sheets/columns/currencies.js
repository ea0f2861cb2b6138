import { currenciesOfMark, currencyMarksOf, groupInto, splitAmount } from '../../../utilities';
import { patternOf } from '../words';

const ROWS_THAT_VOTE = 200;
const MOST_CURRENCIES_OFFERED = 8;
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

/** The currency that an amount's sign names. The user is asked about one that several share. */
export const currencyOfSign = (cell, { currency, questions }) => {
  const { currencies } = splitAmount(cell, currency);
  if (currencies?.includes(currency)) return currency;
  // Outside their own countries, the other pounds are written with their letters.
  if (!(currencies?.length > 1) || currencies[0] === 'GBP') return currencies?.[0];
  const sign = currencyMarksOf(cell).join(' ');
  const options = currencies.slice(0, MOST_CURRENCIES_OFFERED);
  const id = `sign/${sign}`;
  return questions.ask({
    id,
    kind: 'sign',
    heading: sign,
    cells: [cell],
    options,
    harmless: options[0],
  });
};

/** The currency of most of the first rows with amounts. Amounts with no sign count for `usual`. */
export const currencyOfTables = (tables, context) => {
  const usual = context.currency;
  const votes = [];
  tables.forEach(({ rows, columns, titleCurrencies }) => {
    const currencyIndex = columns.find(({ field }) => field?.key === 'currency')?.index;
    const moneyColumns = columns.filter(({ field }) => field?.kind === 'money');
    for (let at = 0; at < rows.length && votes.length < ROWS_THAT_VOTE; at += 1) {
      const { cells } = rows[at];
      const filled = moneyColumns.filter(({ index }) => /\d/.test(cells[index]));
      const named = filled.map(({ index, writtenHeading }) => {
        const stated = currenciesOfHeading(writtenHeading, usual) ?? titleCurrencies;
        if (stated || cells[currencyIndex])
          return splitAmount(cells[index], usual).currencies ?? stated;
        const code = currencyOfSign(cells[index], context);
        return code && [code];
      });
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
