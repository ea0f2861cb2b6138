import { giftRowsOf } from './giftRows';

const LAYOUT = { columns: 3, lettersPerTile: 12 };

const linesOf = countByHeading =>
  giftRowsOf(
    Object.entries(countByHeading).map(([heading, length]) => ({
      key: heading,
      heading,
      gifts: Array.from({ length }),
    })),
    LAYOUT,
    () => false
  )
    .filter(({ kind }) => kind !== 'heading')
    .map(({ section, placements = [{ section }] }) =>
      placements.map(placement => placement.section.heading)
    );

test('people with few gifts share lines of three tiles, in their order', () => {
  expect(
    linesOf({ Mother: 5, Ann: 2, Bea: 2, Cy: 1, Di: 1, 'Aunt Margaret': 1, Grandmother: 1, Jo: 1 })
  ).toEqual([['Mother'], ['Ann'], ['Bea', 'Cy'], ['Di', 'Aunt Margaret', 'Grandmother'], ['Jo']]);
});

test('a long name takes the room that it needs', () => {
  const estate = 'Gift of the Estate of Margaret L. Conner';
  expect(linesOf({ Featherstonehaugh: 1, Ann: 1, [estate]: 1, Bea: 1 })).toEqual([
    ['Featherstonehaugh', 'Ann'],
    [estate],
    ['Bea'],
  ]);
});
