import fc from 'fast-check';

import { recordsWithEveryField } from '../../../test/fixtures/everyField';
import { changedCells } from './cells';
import { stampRecord } from './edits';
import { mendRecord } from './mend';
import { mergeByCell } from './merge';
import { isWellFormed } from '../types/recordTypes';

const RECORDS = recordsWithEveryField().map(record =>
  stampRecord(record, undefined, { now: 1000, deviceId: 'phone' })
);

test('whatever value a key takes, the record is mended, and the sound version then wins with no copy', () => {
  const value = fc.oneof(fc.constant(undefined), fc.jsonValue({ maxDepth: 2 }));
  const property = fc.property(fc.constantFrom(...RECORDS), fc.nat(), value, (sound, at, bent) => {
    const keys = [...Object.keys(sound).slice(2), 'base', 'stamps', 'erased', 'papers'];
    const damaged = { ...sound, [keys[at % keys.length]]: bent };
    fc.pre(!isWellFormed(damaged));
    const { record } = mendRecord(damaged);
    expect(isWellFormed(record)).toBe(true);
    [mergeByCell(record, sound), mergeByCell(sound, record)].forEach(merged => {
      expect(changedCells(sound, merged.record)).toEqual([]);
      expect(merged.conflicts).toEqual([]);
    });
  });
  fc.assert(property, { seed: 3, numRuns: 750 });
});

test('one bad row or value costs only itself', () => {
  const sound = RECORDS.find(({ type }) => type === 'jewelry');
  const gemstones = [null, { ...sound.gemstones[0], carat: 'heavy' }];
  const { record, lostFields } = mendRecord({ ...sound, name: undefined, gemstones });
  expect(lostFields.map(({ key }) => key)).toEqual(['name', 'gemstones']);
  expect(changedCells(sound, record)).toEqual(['name', 'gemstones/gemstones-row/carat']);
  expect(record).toMatchObject({ name: 'Unnamed', gemstones: [{ count: 3, carat: undefined }] });
});
