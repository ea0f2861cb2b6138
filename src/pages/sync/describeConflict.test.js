import { aPiece, startHeadlessApp } from '../../../test/support/headlessApp';
import { asDeleted, asPurged, newTravelItem } from '../../records';
import { describeConflict } from './describeConflict';

let app;

beforeEach(async () => {
  app = await startHeadlessApp();
  await app.put(aPiece('ring', { name: 'Ruby ring' }), { type: 'location', id: 's', name: 'Safe' });
});

const describeCopy = record => app.select(describeConflict, { record });
const linesOf = record =>
  describeCopy(record).differences.map(({ label, now, copy }) => [label, now?.text, copy?.text]);

test('each kind of field is put in words', () => {
  const copy = {
    ...app.find('jewelry', 'ring'),
    photos: [{ fileName: 'a.jpg', caption: 'Hallmark' }],
    locationId: 's',
    weightGrams: 2.5,
    gemstones: [{ type: 'Ruby', count: 2 }],
    giftDate: '1987-03',
    status: 'sold',
    soldAmount: 0,
    engraving: 'From a newer version',
  };
  expect(linesOf(copy)).toEqual([
    ['Photos', 'Blank', 'Caption: Hallmark'],
    ['Location', 'Blank', 'Safe'],
    ['Weight (g)', 'Blank', '2.5'],
    ['Gemstones', 'Blank', 'Stone: Ruby, Count: 2'],
    ['Gift date', 'Blank', 'Mar 1987'],
    ['Status', 'Owned', 'Sold'],
    ['Sold amount', 'Blank', '$0.00'],
    ['Details that only a newer version of the app can show', undefined, undefined],
  ]);
  expect(describeCopy(copy).differences[0].copy.photoNames).toEqual(['a.jpg']);
});

test('a delete that lost shows as just that, even once purged', () => {
  const copy = asPurged(app.find('jewelry', 'ring'));
  expect([describeCopy(copy).title, linesOf(copy)]).toEqual([
    'Ruby ring',
    [['Deleted', 'No', 'Yes']],
  ]);
});

test('an edit that lost to a delete shows the delete and the edit', async () => {
  const ring = app.find('jewelry', 'ring');
  await app.put(asDeleted(ring));
  expect(linesOf({ ...ring, size: '6' })).toEqual([
    ['Deleted', 'Yes', 'No'],
    ['Size', 'Blank', '6'],
  ]);
});

test('a travel item goes by its piece’s name', async () => {
  await app.put(newTravelItem('ring', 1));
  const copy = { ...app.find('travelItem', 'ring'), packed: true };
  expect(describeCopy(copy)).toMatchObject({ title: 'Ruby ring', kind: 'Travel list' });
  expect(linesOf(copy)).toEqual([['Packed', 'No', 'Yes']]);
});
