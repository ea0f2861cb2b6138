import currency from 'currency.js';

/** Hundredths as plain text with a dot: 123450 is "1234.50". */
export const hundredthsToText = hundredths => currency(hundredths, { fromCents: true }).toString();

/** Adds the amounts that are known, and counts those that are not. */
export const totalOf = (items, amountOf) => {
  let total = 0;
  let unknown = 0;
  items.forEach(item => {
    const amount = amountOf(item);
    if (amount === undefined) unknown += 1;
    else total += amount;
  });
  return { total, unknown };
};
