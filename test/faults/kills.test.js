import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { createNodeDevice } from '../support/nodeDevice';
import { bundleChild } from './childProcess';
import { afterReopening } from './contents';
import { LAUNCHES, prepareCollection, prepareInputs } from './scenarios';

const SEED = Number(process.env.FAULT_SEED ?? 1);
// More than one statement's worth of rows.
const PIECES = 520;
const KILLS = [
  ['save', 30],
  ['bulk change', 40],
  ['import', 35],
  ['restore', 45],
  ['first launch', 25],
  ['upgrade', 25],
];

const inputs = fs.mkdtempSync(join(tmpdir(), 'jewelry-kills-'));
const [prepared, folder] = ['prepared', 'phone'].map(name => join(inputs, name));
let runChild;

beforeAll(async () => {
  const run = bundleChild('killedChild.js', join(inputs, 'bundle'));
  // Optimising SQLite's WebAssembly would take longer than the child lives.
  runChild = job => run(job, { flags: ['--liftoff-only'] });
  await prepareCollection(createNodeDevice({ folder: prepared }), PIECES);
  await prepareInputs(inputs, PIECES);
});

afterAll(() => fs.rmSync(inputs, { recursive: true }));

const resetPhone = scenario => {
  fs.rmSync(folder, { recursive: true, force: true });
  if (!LAUNCHES[scenario]?.isNewInstall) fs.cpSync(prepared, folder, { recursive: true });
};

const reopen = async scenario => {
  const contents = await afterReopening(scenario, createNodeDevice({ folder, time: 0 }));
  // SQLite leaves a journal that never got its header for the next write to reuse.
  const files = fs
    .readdirSync(folder, { recursive: true })
    .filter(path => path !== 'jewelry.db-journal');
  return { ...contents, files: files.sort() };
};

/** The first and the last write of each kind, then seeded ones, up to `count`. */
const choosePoints = (writes, count) => {
  const edges = writes.flatMap(kind => [writes.indexOf(kind), writes.lastIndexOf(kind)]);
  const all = [...writes.keys()];
  const [seeded] = fc.sample(fc.shuffledSubarray(all, { minLength: all.length }), {
    seed: SEED,
    numRuns: 1,
  });
  return [...new Set([...edges, ...seeded])].slice(0, count);
};

test.each(KILLS)(
  '%s, killed at %i points, is wholly there or wholly absent',
  async (scenario, count) => {
    resetPhone(scenario);
    const absent = await reopen(scenario);
    resetPhone(scenario);
    const unharmed = runChild({ scenario, folder, inputs });
    expect(unharmed).toMatchObject({ status: 0, stderr: '' });
    const whole = await reopen(scenario);

    const writes = JSON.parse(unharmed.stdout);
    const points = choosePoints(writes, count);
    const kinds = points.map(at => writes[at]);
    expect(points).toHaveLength(count);
    expect(kinds).toContain('unlinkSync of journal in COMMIT');
    if (scenario !== 'first launch') expect(kinds).toContain('writeSync of database before COMMIT');

    const outcomes = new Set();
    for (const [turn, killAt] of points.entries()) {
      resetPhone(scenario);
      const killed = runChild({ scenario, folder, inputs, killAt, isTorn: turn % 2 === 1 });
      expect(killed.signal).toBe('SIGKILL');
      const found = await reopen(scenario);
      // A commit is the removal of its journal. A launch that was cut off is finished by the next.
      const isCommitted = killAt > writes.indexOf('unlinkSync of journal in COMMIT');
      const point = `${killAt}: ${writes[killAt]}`;
      expect({ point, ...found }).toEqual({ point, ...(isCommitted ? whole : absent) });
      outcomes.add(isCommitted);
    }
    expect(outcomes.size).toBe(2);
    expect(isDeepStrictEqual(absent, whole)).toBe(scenario in LAUNCHES);
  },
  180000
);
