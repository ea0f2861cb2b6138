import { aPiece, startHeadlessApp } from '../../../test/support/headlessApp';
import { copyOfCell, newTravelItem } from '../../records';
import { selectShowContext } from '../../selectors';
import { describeConflict, describeDeletionConflict } from './describeConflict';

let app;

beforeEach(async () => {
  app = await startHeadlessApp();
  await app.put(aPiece('ring', { name: 'Ruby ring' }), newTravelItem('ring', 1));
});

const describeCopy = (cell, fields, type = 'jewelry') =>
  describeConflict(
    copyOfCell({ ...app.find(type, 'ring'), ...fields }, cell),
    app.select(selectShowContext)
  );

test('a copy shows one field, as it is now and as it lost', () => {
  const lineOf = (cell, fields) => {
    const { field, sides = [] } = describeCopy(cell, fields);
    return [field, ...sides.map(side => side.text)];
  };
  expect([
    lineOf('weightGrams', { weightGrams: 2.5, size: '6' }),
    lineOf('gemstones/g', { gemstones: [{ id: 'g', type: 'Ruby', count: 2 }] }),
    lineOf('status', { status: 'sold', soldAmount: 0 }),
    lineOf('deleted', { deleted: true }),
    lineOf('engraving', { engraving: 'From a newer version' }),
  ]).toEqual([
    ['Weight (g)', 'Blank', '2.5'],
    ['Gemstones', 'Removed', 'Stone: Ruby, Count: 2'],
    ['Status', 'Owned', 'Sold\nSale price, before fees: $0'],
    ['Deleted', 'No', 'Yes'],
    ['Details that only a newer version of the app can show'],
  ]);
});

test('a photo is shown, and a travel item goes by its piece’s name', () => {
  const photos = [{ id: 'p', fileName: 'a.jpg', caption: 'Hallmark' }];
  expect(describeCopy('photos/p', { photos }).sides[1]).toEqual({
    text: 'Caption: Hallmark',
    photoName: 'a.jpg',
  });
  expect(describeCopy('packed', { packed: true }, 'travelItem')).toMatchObject({
    title: 'Ruby ring',
    kind: 'Travel list',
    sides: [{ text: 'No' }, { text: 'Yes' }],
  });
});

test('a field of a row names its list and shows its row, unless that has been removed', async () => {
  const ruby = { id: 'g', type: 'Ruby', count: 2 };
  const describeCount = () =>
    describeCopy('gemstones/g/count', { gemstones: [{ ...ruby, count: 3 }] });
  expect(describeCount()).toMatchObject({ row: { text: 'Removed' }, isRowRemoved: true });
  await app.put(aPiece('ring', { gemstones: [ruby] }));
  expect(describeCount()).toMatchObject({
    field: 'Gemstones · Count',
    row: { text: 'Stone: Ruby, Count: 2' },
    sides: [{ text: '2' }, { text: '3' }],
  });
});

test('a deletion names the fields of the edit that it missed', async () => {
  const photos = [{ id: 'p', fileName: 'a.jpg' }];
  await app.put(aPiece('ring', { notes: 'New', photos, lastSeenDate: '2026-01-01' }));
  const copy = { ...copyOfCell(app.find('jewelry', 'ring'), 'notes'), cell: 'deleted' };
  await app.put({ type: 'jewelry', id: 'ring', deleted: true });
  expect(describeDeletionConflict(copy, app.find)).toMatchObject({
    fate: 'deleted',
    fields: 'Name, Notes, Photos',
  });
});
