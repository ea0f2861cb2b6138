import { aPiece } from '../../test/support/headlessApp';
import { appraisedAt, stateWith } from '../../test/support/records';
import { albumPageOf } from '../records';
import {
  findGifts,
  GIFT_SIDES,
  groupGifts,
  selectAlbum,
  selectAnniversaries,
  selectPeople,
  selectPool,
  summarizeGifts,
  UNDATED_GIFTS,
} from '.';

const state = stateWith([
  aPiece('pearls', {
    giftFrom: 'Mémé',
    giftDate: '2008-01-14',
    giftOccasion: 'Wedding',
    ...appraisedAt(185000),
  }),
  aPiece('brooch', { giftFrom: 'meme', giftDate: '1987', giftOccasion: 'wedding' }),
  aPiece('ring', { giftFrom: 'Mémé', status: 'given', givenTo: 'Niece', ...appraisedAt(900) }),
  aPiece('studs', { giftOccasion: 'Birthday', giftDate: '2027-01-02' }),
  aPiece('cuff', { giftFrom: 'Niece', giftDate: '2008-01-03', status: 'sold' }),
  aPiece('bought', { purchasePrice: 100 }),
  aPiece('binned', { giftFrom: 'Uncle', deleted: true }),
]);
const received = GIFT_SIDES.received(state);
const piecesOf = gifts => gifts.map(gift => gift.piece.id);
const groups = grouping =>
  groupGifts(received, grouping, selectPeople(state)).map(({ name, gifts }) => [
    name || null,
    gifts.length,
  ]);

test('any gift field makes a gift, whatever its status, and a piece can be on both sides', () => {
  expect(piecesOf(received)).toEqual(['studs', 'pearls', 'cuff', 'brooch', 'ring']);
  expect(piecesOf(GIFT_SIDES.given(state))).toEqual(['ring']);
});

test('the head counts gifts and named givers, and values only what is still owned', () => {
  expect(summarizeGifts(received)).toEqual({
    count: 5,
    people: 2,
    owned: 3,
    appraised: 185000,
    unappraised: 2,
  });
});

test('spellings group as one, and the unknown come last', () => {
  expect(groups('person')).toEqual([
    ['Mémé', 3],
    ['Niece', 1],
    [null, 1],
  ]);
  expect(groups('year')).toEqual([
    ['2027', 1],
    ['2008', 2],
    ['1987', 1],
    [null, 1],
  ]);
  expect(groups('occasion')).toEqual([
    ['Wedding', 2],
    ['Birthday', 1],
    [null, 2],
  ]);
});

test('a year and a search combine', () => {
  expect(piecesOf(findGifts(received, { year: '2008', query: 'MEME' }))).toEqual(['pearls']);
});

test('the year filter can pick the undated', () => {
  expect(piecesOf(findGifts(received, { year: UNDATED_GIFTS }))).toEqual(['ring']);
});

test('a gift from several people is under each and counts once, and a kind alone makes a gift', () => {
  const shared = stateWith([
    aPiece('a', { giftFrom: 'Aunt', otherGivers: ['Uncle', 'aunt'] }),
    aPiece('b', { giftFrom: 'Aunt and Uncle' }),
    aPiece('c', { giftKind: 'gift', meantFor: 'Niece' }),
    aPiece('d', { meantFor: 'Niece', status: 'sold' }),
  ]);
  const gifts = GIFT_SIDES.received(shared);
  expect(summarizeGifts(gifts)).toMatchObject({ count: 3, people: 3 });
  expect(
    groupGifts(gifts, 'person', selectPeople(shared)).map(group => [
      group.key,
      piecesOf(group.gifts),
    ])
  ).toEqual([
    ['aunt', ['a']],
    ['aunt and uncle', ['b']],
    ['uncle', ['a']],
    ['', ['c']],
  ]);
  expect(piecesOf(GIFT_SIDES.meant(shared))).toEqual(['c']);
});

test('anniversaries are this month in earlier years, by day', () => {
  expect(piecesOf(selectAnniversaries(state))).toEqual(['cuff', 'pearls']);
});

test.each([
  ['Gift of Horace Mayer', 'Horace Mayer'],
  ['a present from the Cobbs', 'the Cobbs'],
  ['From Mom', 'Mom'],
  ['Anonymous gift', 'Anonymous'],
  ['Gift Moyo', 'Gift Moyo'],
  ['Fromm', 'Fromm'],
])('the giver "%s" reads as "%s" in a sentence', (giftFrom, name) => {
  const { title, gifts } = selectAlbum(stateWith([aPiece('pin', { giftFrom })]), {
    personKey: giftFrom.toLowerCase(),
  });
  expect([title, ...albumPageOf(gifts[0]).captionParts]).toEqual([
    `From ${name}`,
    `A gift from ${name}`,
  ]);
});

test('a piece can be lent to any person, after those who have had one before', () => {
  const box = stateWith([
    aPiece('a', { giftFrom: 'Aunt', stays: [{ id: 'a', reason: 'lent', withWhom: 'Sister' }] }),
    aPiece('b', { giftFrom: 'Aunt', meantFor: 'sister' }),
  ]);
  expect(selectPool('keeper')(box).map(({ name }) => name)).toEqual(['Sister', 'Aunt']);
});
