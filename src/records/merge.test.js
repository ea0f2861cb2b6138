import fc from 'fast-check';

import { reconcile } from './merge';
import { asDefault, asDeleted, asPurged, stampRecord } from './stamps';

const edit = (previous, deviceId, now, fields) =>
  stampRecord({ type: 'jewelry', id: 'ring', ...previous, ...fields }, previous, { now, deviceId });

const meet = (local, ...incoming) => {
  const { records, keptConflicts } = reconcile(incoming, () => local);
  return { stored: records[0] ?? local, copies: keptConflicts.map(copy => copy.record) };
};

const first = edit(undefined, 'a', 100, { name: 'Ring' });
const onA = edit(first, 'a', 200, { name: 'Gold ring' });
const onB = edit(first, 'b', 300, { name: 'Rose ring' });

test('a record that is new here is stored', () => {
  expect(meet(undefined, first)).toEqual({ stored: first, copies: [] });
});

test('an edit replaces the version that it was made on, even from a clock that is behind', () => {
  const late = edit(onB, 'a', 5, { name: 'Red ring' });
  expect(meet(onB, late)).toEqual({ stored: late, copies: [] });
  expect(meet(late, onB)).toEqual({ stored: late, copies: [] });
});

test('of two edits made apart, the later wins and both sides keep the other', () => {
  expect(meet(onA, onB)).toEqual({ stored: onB, copies: [onA] });
  expect(meet(onB, onA)).toEqual({ stored: onB, copies: [onA] });
});

test('a tie goes to the higher device id', () => {
  const tied = edit(first, 'b', 200, { name: 'Tied' });
  expect([meet(onA, tied).stored, meet(tied, onA).stored]).toEqual([tied, tied]);
});

test('a replay gives the same conflict copy', () => {
  const { keptConflicts } = reconcile([onB], () => onA);
  expect(reconcile([onA, onA], () => onB)).toEqual({ records: [], keptConflicts });
});

test('versions that say the same leave no copy', () => {
  expect(meet(onA, edit(first, 'b', 300, { name: 'Gold ring' })).copies).toEqual([]);
  const [goneOnA, goneOnB] = [edit(asDeleted(onA), 'a', 400), edit(asDeleted(first), 'b', 500)];
  expect(meet(goneOnA, goneOnB).copies).toEqual([]);
  const added = (deviceId, addedAt) => edit(undefined, deviceId, addedAt, { addedAt });
  expect(meet(added('a', 1), added('b', 2)).copies).toEqual([]);
});

test('an edit that loses to a delete is kept, and so is a delete that loses', () => {
  const gone = edit(asDeleted(first), 'c', 250);
  expect(meet(onA, asPurged(gone))).toEqual({ stored: asPurged(gone), copies: [onA] });
  expect(meet(gone, onB)).toEqual({ stored: onB, copies: [gone] });
});

test('a purge neither spreads nor is undone, and no old copy revives the record', () => {
  const gone = edit(asDeleted(onA), 'a', 400);
  expect(meet(gone, asPurged(gone))).toEqual({ stored: gone, copies: [] });
  expect(meet(asPurged(gone), gone, onA)).toEqual({ stored: asPurged(gone), copies: [] });
});

test('a default replaces nothing and is never a conflict', () => {
  const [dollars, euros] = ['USD', 'EUR'].map(currency => asDefault({ ...first, currency }));
  expect(meet(dollars, euros)).toEqual({ stored: dollars, copies: [] });
  expect(meet(onA, euros)).toEqual({ stored: onA, copies: [] });
  expect(meet(euros, onA)).toEqual({ stored: onA, copies: [] });
});

test('in any order the same version wins, and the end of every other branch is kept', () => {
  const branches = fc.array(fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 }), {
    minLength: 1,
    maxLength: 4,
  });
  const grow = (clocks, device) =>
    clocks.reduce(
      (line, now, at) => [...line, edit(line.at(-1), `d${device}`, now, { name: [device, at] })],
      [first]
    );
  const histories = branches
    .map(all => all.map(grow))
    .chain(lines => {
      const versions = lines.flat();
      return fc.tuple(
        fc.constant(lines),
        fc.shuffledSubarray(versions, { minLength: versions.length })
      );
    });
  fc.assert(
    fc.property(histories, ([lines, shuffled]) => {
      const { stored, copies } = meet(undefined, ...shuffled);
      expect(stored).toBe(meet(undefined, ...lines.flat()).stored);
      lines.forEach(line => expect([stored, ...copies]).toContain(line.at(-1)));
    }),
    { seed: 1 }
  );
});
