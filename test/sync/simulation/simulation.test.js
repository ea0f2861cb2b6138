import { runHistory } from './runHistory';

const SEEDS = Array.from({ length: 15 }, (_, at) => at + 1);

test.each(SEEDS)('history %i ends with nothing diverged, lost or displaced', async seed => {
  const { faults, changes } = await runHistory(seed);
  expect(faults).toEqual([]);
  expect(changes).toBeGreaterThan(10);
});

test('a seed always plays the same history', async () => {
  expect(await runHistory(7)).toEqual(await runHistory(7));
});
