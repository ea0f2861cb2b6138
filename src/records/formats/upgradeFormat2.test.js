import { mergeByCell } from '../merge/merge';
import { hashOfText } from './hashOfText';
import { upgradeFormat2 } from './upgradeFormat2';

const version = (updatedAt, content) => ({
  type: 'jewelry',
  id: 'ring',
  createdAt: 1,
  updatedAt,
  updatedBy: 'phone',
  seen: { phone: updatedAt },
  deleted: false,
  name: 'Ring',
  status: 'owned',
  ...content,
});

const upgrade = (...records) => upgradeFormat2({ records, conflicts: [] }).records;

/** Merges two versions of format 2 that were upgraded apart. */
const meet = (a, b) => mergeByCell(upgrade(a)[0], upgrade(b)[0]);

const MERGED = {
  base: [1, 'phone'],
  seen: { phone: 9, tablet: 5 },
  stamps: { size: [9, 'phone'] },
};

test('the hash in stored names is the released one', () => {
  expect(['GBP', 'Opa'].map(hashOfText)).toEqual(['070h0s619egui8', '0b1pt5g020326z']);
});

test('a record that was never edited, and a malformed one, are passed on as they are', () => {
  const records = [version(1), version(9, { name: 5 }), null];
  expect(upgrade(...records)).toEqual(records);
});

test('settled ids lose the names in them, and still settle their copies', () => {
  const settledIds = ['look/gala/5/tablet/people/Opa', 'jewelry/ring/5/tablet'];
  expect(upgradeFormat2({ records: [], conflicts: [], settledIds }).settledIds).toEqual([
    'look/gala/5/tablet/people/0b1pt5g020326z',
    'jewelry/ring/5/tablet',
  ]);
});

test('a location that was cleared and then merged is not refilled by an older version', () => {
  const { record, conflicts } = meet(version(9, MERGED), version(1, { locationId: 'Safe' }));
  expect([record.locationId, conflicts]).toEqual([undefined, []]);
});

test('an imported row that was merged away does not double the real one', () => {
  const ruby = { type: 'Ruby', count: 1 };
  const imported = version(5, {
    ...{ updatedBy: 'tablet', seen: { tablet: 5 }, base: [5, 'tablet', 'weak'] },
    gemstones: [{ ...ruby, id: 'stone-1' }],
  });
  const real = version(9, { ...MERGED, gemstones: [{ ...ruby, id: 'real' }] });
  expect(meet(real, imported).record.gemstones).toEqual(real.gemstones);
});

test('a record that was made again after its erasure stays live', () => {
  const { name, status, ...erased } = version(5, {
    deleted: true,
    erased: { phone: 5 },
    stamps: { deleted: [5, 'phone'] },
  });
  expect(meet(version(9, { erased: { phone: 5 } }), erased).record.deleted).toBe(false);
});

test('a mended record gives way to the sound one, with no copy', () => {
  const mended = version(1, { name: 'Unnamed', base: [1, 'zz', 'weak'] });
  expect(meet(mended, version(1))).toMatchObject({ record: { name: 'Ring' }, conflicts: [] });
});

test('a set is named by its lowest id, under the latest stamp of each piece’s links', () => {
  const stamps = { 'goesWithIds/b': [4, 'phone'], 'goesWithIds/a': [7, 'phone'] };
  const pieces = upgrade(
    version(7, { id: 'c', goesWithIds: ['b', 'a'], base: [1, 'phone'], stamps }),
    version(1, { id: 'b', goesWithIds: ['c', 'left'] }),
    version(1, { id: 'a' }),
    version(7, { id: 'left', base: [1, 'phone'], stamps })
  );
  expect(pieces.map(piece => [piece.setIds, piece.stamps])).toEqual([
    [['a'], { setIds: [7, 'phone'] }],
    [['a'], undefined],
    [['a'], undefined],
    [undefined, { setIds: [7, 'phone'] }],
  ]);
});
