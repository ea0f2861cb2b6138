import fc from 'fast-check';

import { EMPTY_TABLE, putInTable } from '../../records';
import { hasTerm, searchTermsOf, toSearchText } from '../../utilities';
import { createWordIndex, indexBy, keepSorted } from '.';

const words = fc
  .array(
    fc.constantFrom(
      'ring',
      'rings',
      'earring',
      'ruby',
      'rubies',
      'ru',
      'ruby2',
      '1-2',
      '玉',
      '14 Kt'
    )
  )
  .map(list => list.join(' '));
const record = fc.record({
  id: fc.nat(120).map(String),
  rank: fc.nat(5),
  color: fc.constantFrom('red', 'green', '', undefined),
  people: fc.array(fc.constantFrom('Ann', 'Ben'), { maxLength: 3 }),
  text: words,
  deleted: fc.boolean(),
});
// A few saves move items, many sort again, and a reset starts from nothing.
const step = fc.oneof(
  { weight: 6, arbitrary: fc.array(record, { maxLength: 4 }) },
  fc.array(record, { minLength: 80, maxLength: 90 }),
  fc.constant('reset')
);
const byRank = (a, b) => a.rank - b.rank || a.id - b.id;
const isListed = item => item.rank > 0;

test('through any history, each version of a list answers as plain filter and sort do', () => {
  fc.assert(
    fc.property(fc.array(step), words, (steps, query) => {
      const sort = keepSorted(item => isListed(item) && item, byRank);
      const search = createWordIndex(item => item.text);
      const check = table => {
        const list = sort(table);
        const plain = table.rows.filter(item => !item.deleted && isListed(item)).sort(byRank);
        expect(list).toEqual(plain);
        ['color', 'people'].forEach(field => {
          const valuesOf = item => [].concat(item[field]);
          const groupOf = value => [value, plain.filter(item => valuesOf(item).includes(value))];
          expect(indexBy(list, field)).toEqual(new Map(plain.flatMap(valuesOf).map(groupOf)));
        });
        search.add(list.slice(0, 2), list.length);
        const reds = indexBy(list, 'color').get('red') ?? [];
        searchTermsOf(query).forEach(term => {
          const has = item => hasTerm(toSearchText(item.text), term);
          expect(search.find(list, term)).toEqual(plain.filter(has));
          expect(search.find(list, term, { candidates: reds })).toEqual(reds.filter(has));
          expect(search.find(list, term, { others: [reds] })).toEqual(
            plain.filter(item => has(item) || item.color === 'red')
          );
        });
      };
      const tables = [EMPTY_TABLE];
      steps.forEach(records => {
        tables.push(records === 'reset' ? EMPTY_TABLE : putInTable(tables.at(-1), records));
        check(tables.at(-1));
      });
      // A page out of sight still holds an earlier version.
      tables.forEach(check);
    }),
    { seed: 8 }
  );
});
