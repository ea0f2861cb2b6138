import fc from 'fast-check';

import { amountsIn, yearsIn } from './figuresInWords';
import { readMoneyCell } from './numberCells';

const textsIn = cell => amountsIn(cell, 'USD').map(({ text }) => text);

test.each([
  ['about £45', ['£45']],
  ['ca. 1 600,50 €', ['1 600,50€']],
  ['~18', ['18']],
  ['€200-300', ['€200', '€300']],
  ['200 to 300 kr', ['200 kr', '300 kr']],
  ['£2-3k', ['£2k', '£3k']],
  ['約3万円でした', ['3万円']],
  ['sold 2023 - Rs. 1,40,000', ['Rs.1,40,000']],
  ['Feb 2023 $25', ['$25']],
  ['200 € 2021', ['200€']],
  ['to Bob 200 on 3/4/2021', ['200']],
  ['18k chain, 45cm, bought 2019', []],
])('the amounts in "%s" are %j', (cell, texts) => {
  expect(textsIn(cell)).toEqual(texts);
});

test.each([
  ['Xmas 2015', ['2015']],
  ['1998 or 1999', ['1998', '1999']],
  ['1970s', []],
  ['31/02/2020', []],
])('the years in "%s" are %j', (cell, years) => {
  expect(yearsIn(cell)).toEqual(years);
});

test('an amount with its sign reads the same among any words and dates', () => {
  const words = fc.constantFrom('', 'about', 'ca.', 'sold 2021', '3/4/2020', 'to Ron', '(eBay)');
  const sign = fc.constantFrom('$#', '€#', '# €', 'Rs. #', '# kr', 'CAD #');
  const read = text => readMoneyCell(text, { decimalMark: '.', currency: 'USD' });
  fc.assert(
    fc.property(
      words,
      sign,
      fc.integer({ min: 1, max: 1899 }),
      words,
      (lead, form, number, end) => {
        const amount = form.replace('#', () => (number * 1.25).toLocaleString('en-US'));
        expect(textsIn(`${lead} ${amount}, ${end}`).map(read)).toEqual([read(amount)]);
      }
    ),
    { seed: 1 }
  );
});
