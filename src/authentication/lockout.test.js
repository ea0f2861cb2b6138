import fc from 'fast-check';

import { triesAt, withOneMoreTry } from './lockout';

const afterTries = count =>
  Array.from({ length: count }).reduce(withOneMoreTry, triesAt(undefined, 7000));

test('every fifth wrong try adds 30 s', () => {
  expect([4, 5, 6, 9, 10].map(count => afterTries(count).waitMs)).toEqual([0, 30000, 0, 0, 30000]);
});

test('however often the uptime starts again, the wait never ends early and never grows', () => {
  const step = fc.record({ passed: fc.nat(20000), isRestart: fc.boolean() });
  fc.assert(
    fc.property(fc.array(step), steps => {
      let tries = afterTries(5);
      let truth = 30000;
      steps.forEach(({ passed, isRestart }) => {
        const next = triesAt(tries, isRestart ? passed : tries.uptime + passed);
        truth -= passed;
        expect(next.waitMs).toBeGreaterThanOrEqual(truth);
        expect(next.waitMs).toBeLessThanOrEqual(tries.waitMs);
        tries = next;
      });
    }),
    { seed: 30 }
  );
});
