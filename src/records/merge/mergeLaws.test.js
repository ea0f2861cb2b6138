import fc from 'fast-check';

import { upgradeContents } from '../formats/upgradeContents';
import { isWellFormed } from '../types/recordTypes';
import { isWellFormedConflict } from './conflicts';
import { stampRecord } from './edits';
import { mergeByCell } from './merge';
import { asPurged, isPurged } from './stamps';

const PIECE = { type: 'jewelry', id: 'ring', name: 'Ring', status: 'owned' };
const STONES = ['Ruby', 'Opal'];

const merge = (a, b) => mergeByCell(a, b).record;
const orBlank = list => (list.length > 0 ? list : undefined);
const valueOf = pick => [undefined, 'a', 'b'][pick % 3];

const changeRow = (rows, pick, change) =>
  rows && orBlank(rows.flatMap((row, at) => (at === pick % rows.length ? change(row) : row)));

/** Edits that drop no value for good. Each takes the piece, a number to pick by, and a new id. */
const PLAIN_EDITS = [
  (piece, pick) => ({ notes: valueOf(pick) }),
  (piece, pick) => ({ story: valueOf(pick) }),
  (piece, pick) => ({ status: pick % 2 ? 'sold' : 'owned', soldTo: valueOf(pick) }),
  (piece, pick) => ({ deleted: pick % 2 === 0 }),
  (piece, pick) => ({ otherGivers: orBlank(['Oma', 'Opa'].slice(pick % 3)) }),
  ({ stays = [] }, pick, id) => ({ stays: [...stays, { id, reason: 'repair' }] }),
  ({ stays }, pick) => ({ stays: changeRow(stays, pick, row => ({ ...row, cost: pick })) }),
  ({ stays }, pick) => ({
    stays: changeRow(stays, pick, row => ({ ...row, note: valueOf(pick) })),
  }),
  ({ stays }, pick) => ({ stays: changeRow(stays, pick, () => []) }),
  ({ stays }) => ({ stays: stays && [...stays].reverse() }),
];

/** Edits whose result depends on what a device has already dropped, paired or joined. */
const OTHER_EDITS = [
  (piece, pick) => ({ setIds: pick % 3 ? [`set${pick % 4}`] : undefined }),
  (piece, pick) => ({
    photos: orBlank([...'xyz'].slice(pick % 4).map(id => ({ id, fileName: `${id}.jpg` }))),
  }),
  ({ photos }, pick) => ({
    photos: changeRow(photos, pick, row => ({ ...row, caption: valueOf(pick) })),
  }),
  ({ gemstones = [] }, pick, id) => ({
    gemstones: [...gemstones, { id, type: STONES[pick % 2], count: 1 }],
  }),
  ({ gemstones }, pick) => ({
    gemstones: changeRow(gemstones, pick, row => ({ ...row, type: STONES[pick % 2], count: pick })),
  }),
  ({ gemstones }, pick) => ({ gemstones: changeRow(gemstones, pick, () => []) }),
];

/** The piece as it was typed in, as format 1 edited it later, and as two sheets gave it. */
const startingVersions = hasStones => {
  const stones = (...types) => ({
    gemstones: hasStones ? types.map((type, at) => ({ id: `g${at}`, type, count: 1 })) : undefined,
  });
  const make = (deviceId, now, fields, isImport) =>
    stampRecord({ ...PIECE, ...fields }, undefined, { now, deviceId, isImport });
  const typed = make('d0', 100, {
    notes: 'typed',
    stays: [{ id: 'first', reason: 'lent' }],
    ...stones('Ruby', 'Ruby'),
  });
  const later = { ...typed, notes: undefined, updatedAt: 250, seen: { d0: 100, old: 250 } };
  const [ofFormat1] = upgradeContents(1, {
    records: [{ ...later, updatedBy: 'old', stays: undefined }],
    conflicts: [],
  }).records;
  return [
    typed,
    ofFormat1,
    make('d2', 150, { story: 'sheet', notes: 'sheet', ...stones('Ruby', 'Opal') }, true),
    make('d3', 50, { size: '6', notes: 'other sheet', ...stones('Opal') }, true),
  ];
};

const STEP = fc.record({
  at: fc.nat(3),
  from: fc.nat(9),
  now: fc.nat(500),
  edit: fc.nat(99),
  pick: fc.integer({ min: 1, max: 12 }),
});
const STEPS = fc.array(STEP, { maxLength: 30, size: 'max' });

/** Plays four devices with skewed clocks. Gives the `latest` version on each, and `all` there were. */
const play = (steps, { isPlain }) => {
  const edits = isPlain ? PLAIN_EDITS : [...PLAIN_EDITS, ...OTHER_EDITS];
  const latest = startingVersions(!isPlain);
  const all = [...latest];
  steps.forEach(({ at, from, now, edit, pick }, index) => {
    const piece = latest[at];
    if (from < latest.length) latest[at] = merge(piece, latest[from]);
    else if (!isPlain && piece.deleted && pick > 8) latest[at] = asPurged(piece);
    else {
      const current = isPurged(piece) ? PIECE : piece;
      const changed = { ...current, ...edits[edit % edits.length](current, pick, `row${index}`) };
      latest[at] = stampRecord(changed, piece, { now, deviceId: `d${at}` });
    }
    all.push(latest[at]);
  });
  return { latest, all };
};

const check = (isPlain, test) =>
  fc.assert(
    fc.property(STEPS, fc.array(fc.nat(), { minLength: 4, maxLength: 4 }), (steps, picks) => {
      const { latest, all } = play(steps, { isPlain });
      test(
        picks.map(pick => all[pick % all.length]),
        latest
      );
    }),
    { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 200) }
  );

/** Rows that were appended on different devices get their places from the order of merging. */
const withRowsSorted = record => ({
  ...record,
  stays: record.stays && [...record.stays].sort((a, b) => a.id.localeCompare(b.id)),
  otherGivers: record.otherGivers && [...record.otherGivers].sort(),
});

const byId = copies => Object.fromEntries(copies.map(copy => [copy.id, copy]));

test('merging is commutative, in its record and its copies, and both are well formed', () =>
  check(false, ([a, b]) => {
    const [one, other] = [mergeByCell(a, b), mergeByCell(b, a)];
    expect(one.record).toEqual(other.record);
    expect(byId(one.conflicts)).toEqual(byId(other.conflicts));
    expect(isWellFormed(one.record) && one.conflicts.every(isWellFormedConflict)).toBe(true);
  }));

test('merging is idempotent: a version that was merged adds no value and no copy', () =>
  check(false, ([a, b]) => {
    const merged = merge(a, b);
    [a, b, merged].forEach(version =>
      expect(mergeByCell(merged, version)).toEqual({ record: merged, conflicts: [] })
    );
  }));

test('merging is associative, and gives every cell one value and stamp in any order', () =>
  check(true, ([a, b, c, d]) => {
    const results = [
      merge(merge(merge(a, b), c), d),
      merge(a, merge(b, merge(c, d))),
      merge(merge(c, a), merge(d, b)),
      merge(merge(merge(d, a), c), b),
    ].map(withRowsSorted);
    expect(results).toEqual(Array(4).fill(results[0]));
  }));

test('devices that edit, import, erase and meet in any order end with one record', () =>
  check(false, (picked, latest) => {
    const versions = [...latest];
    [1, 2, 3, 0, 1, 2, 3, 0, 1, 2, 3].forEach(at => {
      versions[at] = merge(versions[at], versions[(at + 3) % 4]);
    });
    expect(versions).toEqual(Array(4).fill(versions[0]));
    // An old file that is read again changes nothing.
    picked.forEach(old => expect(merge(versions[0], old)).toEqual(versions[0]));
  }));
