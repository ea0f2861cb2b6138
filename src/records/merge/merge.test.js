import { stampRecord } from './edits';
import { mergeByCell, reconcile } from './merge';
import { undeletedFrom, withoutDeletion } from './restoring';
import { asDefault, asPurged, erasedUpTo, isPurged } from './stamps';

const PIECE = { type: 'jewelry', id: 'ring', name: 'Ring', status: 'owned' };

const edit = (previous, deviceId, now, fields, isImport) =>
  stampRecord({ ...PIECE, ...previous, ...fields }, previous, { now, deviceId, isImport });

const rows = (...ids) => ids.map(id => ({ id, fileName: `${id}.jpg` }));

/** Merges both ways round, which must agree. Gives the record, and what each copy holds. */
const meet = (a, b, find) => {
  const { record, conflicts } = mergeByCell(a, b, find);
  const other = mergeByCell(b, a, find);
  expect(other.record).toEqual(record);
  expect(other.conflicts).toEqual(expect.arrayContaining(conflicts));
  const copies = conflicts.map(({ record: { type, id, deleted, ...cell } }) => cell);
  return { record, copies };
};

const first = edit(undefined, 'a', 100, { photos: rows('x', 'y') });
const onA = edit(first, 'a', 200, { name: 'Gold ring' });
const onB = edit(first, 'b', 300, { name: 'Rose ring' });

test('a record carries a stamp only for each cell that has been edited', () => {
  expect(first).not.toHaveProperty('base');
  expect(onA).toMatchObject({ base: [100, 'a'], stamps: { name: [200, 'a'] } });
  expect(edit(onA, 'a', 900, {})).toBe(onA);
});

test('an edit replaces the value that it was made on, even from a clock that is behind', () => {
  const late = edit(onB, 'a', 5, { name: 'Red ring' });
  expect(meet(onB, late)).toEqual({ record: late, copies: [] });
  expect(reconcile([onB, first], () => late)).toEqual({ records: [], keptConflicts: [] });
});

test('of two edits to one field the later wins, a tie goes by device, and the other is kept', () => {
  expect(meet(onA, onB)).toMatchObject({
    record: { name: 'Rose ring' },
    copies: [{ name: 'Gold ring' }],
  });
  expect(meet(onA, edit(first, 'b', 200, { name: 'Tied' })).record.name).toBe('Tied');
});

test('a sale is one cell, and so are a length and an amount with their units', () => {
  const here = { status: 'sold', soldAmount: 5, lengthValue: 18, purchasePrice: 9 };
  const purchasePriceForeign = { currency: 'EUR', amount: 7 };
  const there = { status: 'given', givenTo: 'Ann', lengthUnit: 'cm', purchasePriceForeign };
  const { record, copies } = meet(edit(first, 'a', 200, here), edit(first, 'b', 300, there));
  expect(record).toMatchObject(there);
  expect([record.soldAmount, record.lengthValue, record.purchasePrice]).toEqual(Array(3).fill());
  expect(copies).toHaveLength(3);
  expect(copies).toContainEqual({ status: 'sold', soldAmount: 5 });
});

test('rows merge one by one, and adding one does not undo a new order', () => {
  const photosAfter = (mine, theirs) => {
    const { record, copies } = meet(
      edit(first, 'a', 200, { photos: rows(...mine) }),
      edit(first, 'b', 300, { photos: rows(...theirs) })
    );
    expect(copies).toEqual([]);
    return record.photos.map(({ id }) => id).join('');
  };
  expect(photosAfter('yx', 'xyqp')).toBe('yxqp');
  expect(photosAfter('ya', 'xyb')).toBe('yab');
  expect(photosAfter('axy', 'byx')).toBe('byxa');
});

test('rows without an id, or with the same one, are all kept', () => {
  const ruby = { type: 'Ruby', count: 1 };
  const gemstones = [ruby, ruby, { ...ruby, id: 'g' }, { ...ruby, id: 'g' }];
  const start = edit(undefined, 'a', 100, { gemstones });
  const { record } = meet(
    edit(start, 'a', 200, { size: '6' }),
    edit(start, 'b', 300, { notes: 'N' })
  );
  expect(record.gemstones).toMatchObject(Array(4).fill(ruby));
});

test('equal values, bookkeeping and labels of one name leave no copy', () => {
  const side = (deviceId, now, lastSeenDate) =>
    edit(first, deviceId, now, { size: '6', lastSeenDate, locationId: deviceId });
  const find = (type, id) => ({ name: id === 'a' ? 'Safe' : 'SAFE' });
  expect(meet(side('a', 200, '2026-01-01'), side('b', 300, '2026-02-02'), find).copies).toEqual([]);
});

test('a delete and an edit both stand, and erasing takes only what it has seen', () => {
  const binned = edit(onA, 'a', 400, { deleted: true });
  expect(meet(asPurged(binned), binned).record).toEqual(asPurged(binned));
  expect(meet(asPurged(binned), onA).record).toEqual(asPurged(binned));
  expect(mergeByCell(asPurged(binned), edit(first, 'b', 900, { size: '6' }))).toMatchObject({
    record: { deleted: true, size: '6' },
    conflicts: [{ cell: 'deleted', stamp: [900, 'b'], record: { deleted: false } }],
  });
});

test('an import fills only what was never written, and leaves a copy of each value that loses', () => {
  const imported = edit(undefined, 'b', 900, { notes: 'Old', story: 'Old', size: '6' }, true);
  const cleared = edit(edit(onA, 'a', 300, { story: 'New' }), 'a', 400, { story: undefined });
  const { record, copies } = meet(cleared, imported);
  expect([record.name, record.photos, record.notes, record.story, copies]).toEqual([
    'Gold ring',
    first.photos,
    'Old',
    undefined,
    [{ name: 'Ring' }, { story: 'Old' }],
  ]);
  const later = edit(undefined, 'c', 950, { designer: 'Cartier', size: '7' }, true);
  expect(meet(imported, later).record).toMatchObject({ designer: 'Cartier', size: '6' });

  const undone = erasedUpTo(imported, { b: 900 });
  expect([isPurged(undone), meet(undone, onA).record.deleted]).toEqual([true, false]);
});

test('a restore deletes nothing, and brings an erased piece back for good', () => {
  const binned = edit(edit(first, 'b', 300, { size: '6' }), 'b', 400, { deleted: true });
  expect(meet(onA, withoutDeletion(binned, onA)).record).toMatchObject({
    deleted: false,
    size: '6',
  });
  const back = undeletedFrom(first, asPurged(binned), { now: 5, deviceId: 'c' });
  expect(meet(back, asPurged(binned)).record).toMatchObject({ deleted: false, name: 'Ring' });
});

test('under one stamp, a value beats a blank and a second value is kept as a copy', () => {
  const bent = { ...onA, name: 'Gold rinf', photos: undefined };
  const { record, copies } = meet(onA, edit(bent, 'a', 900, { size: '6' }));
  expect([record.photos, record.size]).toEqual([first.photos, '6']);
  expect([record.name, ...copies.map(({ name }) => name)].sort()).toEqual([
    'Gold rinf',
    'Gold ring',
  ]);
});

test('adding and removing a row on an imported piece takes away no row of another device', () => {
  const [here, there] = ['a', 'b'].map(deviceId => edit(undefined, deviceId, 100, {}, true));
  const appraisal = id => [{ id, appraisedValue: 5 }];
  const added = edit(here, 'a', 300, { appraisals: appraisal('mine') });
  const removed = edit(added, 'a', 400, { appraisals: undefined });
  expect(meet(removed, edit(there, 'b', 200, { appraisals: appraisal('theirs') }))).toMatchObject({
    record: { appraisals: appraisal('theirs') },
    copies: [],
  });
});

test('a default replaces nothing and is never a conflict', () => {
  const [dollars, euros] = ['USD', 'EUR'].map(currency =>
    asDefault({ type: 'setting', id: 'currency', currency })
  );
  expect(mergeByCell(dollars, euros)).toEqual({ record: dollars, conflicts: [] });
  expect(mergeByCell(euros, dollars)).toEqual({ record: euros, conflicts: [] });
});
