import { FIELD_KINDS, RECORD_TYPES } from '../../../src/records';
import { runHistory } from './runHistory';

const SEEDS = Array.from({ length: 20 }, (_, at) => at + 1);

const played = [];

test.each(SEEDS)('history %i ends with nothing diverged, lost or left behind', async seed => {
  const { faults, changes, fields } = await runHistory(seed);
  expect(faults).toEqual([]);
  expect(changes).toBeGreaterThan(20);
  played.push(...fields);
});

test('those histories edit every type of record and every kind of field', () => {
  const kinds = played.flatMap(({ field, list = field }) => [field.kind, list.kind]);
  expect(new Set(played.map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));
  expect(new Set(kinds)).toEqual(new Set(Object.keys(FIELD_KINDS)));
});

test('a seed always plays the same history', async () => {
  expect(await runHistory(7)).toEqual(await runHistory(7));
});
