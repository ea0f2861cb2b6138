import fc from 'fast-check';

import { filterByQuery, toSearchText } from './search';

const finds = (query, text) => filterByQuery([text], query, toSearchText).length === 1;

test.each([
  ['diamonds', 'Diamond'],
  ['diamond', 'Two diamonds'],
  ['ring', 'Gold rings'],
  ['rings', 'Gold ring'],
  ['rubies', 'Ruby'],
  ['ruby', 'Rubies'],
  ['brooches', 'A brooch.'],
  ['omas', "Oma's"],
  ['Oma’s', 'From Oma'],
  ['Nana’s', "Nana's"],
  ["Marie's", 'Marie'],
  ['EMERAUDE', 'Émeraude'],
  ['ruby, cartier', 'Cartier ruby ring'],
  ['tiffany and co', 'Tiffany & Co.'],
  ['tiffany & co.', 'Tiffany and Co'],
  ['4381', '21-43-81'],
  ['21/43/81', '21-43-81'],
  ['sn1234', 'SN-1234'],
  ['sn-1234', 'SN1234'],
  ['amour', 'L’Amour'],
  ['obrien', "O'Brien"],
  ['gold', 'Rose-gold'],
  ['safe', 'In the (safe)'],
  ['%', '92.5% silver'],
  ['指輪', '祖母の真珠の指輪'],
  ['cartier', '指輪Cartier'],
  ['แหวน', 'กล่องแหวนทอง'],
  ['💍', 'Mine💍'],
  ['кольц', 'Золотое кольцо'],
  [' , ', 'Anything'],
])('%s finds %s', (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ['ring', 'Pearl earrings'],
  ['rings', 'Pearl earring'],
  ['bras', 'Bracelet'],
  ['ros', 'Rope chain'],
  ['rubies', 'Rubellite'],
  ['s', "Oma's"],
  ['%', 'Gold ring'],
  ['ruby cartier', 'Ruby ring'],
  ['льцо', 'Кольцо'],
])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));

test('any text is found by itself and by whatever is typed on the way to it', () => {
  const keys = fc.array(fc.constantFrom(..."aesyi  12-.,'’&%é/(指💍", 'ies', "'s"));
  fc.assert(
    fc.property(keys, keys, (typed, rest) => finds(typed.join(''), [...typed, ...rest].join(''))),
    { seed: 7, numRuns: 3000 }
  );
});
