import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { createNodeDevice } from '../support/nodeDevice';
import { bundleChild } from './childProcess';
import { afterReopening } from './contents';
import { LAUNCHES, phoneOf, PHONES, prepareInputs, repeatable } from './scenarios';

const SEED = Number(process.env.FAULT_SEED ?? 1);
// More than one statement's worth of rows.
const PIECES = 520;
// How many kills with a phone's write-ahead log, and how many with the browser's rollback journal.
const KILLS = [
  ['save', 18, 12],
  ['bulk change', 22, 12],
  ['import', 22, 12],
  ['restore', 24, 12],
  ['first launch', 22, 13],
  ['upgrade', 22, 16],
  ['repair', 22, 16],
].flatMap(([scenario, withLog, withJournal]) => [
  { scenario, count: withLog, keeps: 'log' },
  { scenario, count: withJournal, keeps: 'journal' },
]);

const inputs = fs.mkdtempSync(join(tmpdir(), 'jewelry-kills-'));
const folder = join(inputs, 'phone');
const preparedFor = (phone, hasLog) => join(inputs, `${phone} with ${hasLog ? 'log' : 'journal'}`);
let runChild;

beforeAll(async () => {
  const run = bundleChild('killedChild.js', join(inputs, 'bundle'));
  // Optimising SQLite's WebAssembly would take longer than the child lives.
  runChild = job => run(job, { flags: ['--liftoff-only'] });
  for (const hasLog of [true, false]) {
    for (const [phone, prepare] of Object.entries(PHONES)) {
      await prepare(createNodeDevice({ folder: preparedFor(phone, hasLog), hasLog }), PIECES);
    }
  }
  await prepareInputs(inputs, PIECES);
});

afterAll(() => fs.rmSync(inputs, { recursive: true }));

const resetPhone = ({ scenario, hasLog }) => {
  fs.rmSync(folder, { recursive: true, force: true });
  fs.cpSync(preparedFor(phoneOf(scenario), hasLog), folder, { recursive: true });
};

const reopen = async ({ hasLog }, phoneFolder = folder) => {
  const contents = await afterReopening(
    repeatable(createNodeDevice({ folder: phoneFolder, hasLog }))
  );
  // SQLite leaves a journal that never got its header for the next write to reuse.
  const files = fs
    .readdirSync(phoneFolder, { recursive: true })
    .filter(path => !path.endsWith('.db-journal') && path !== 'temporary');
  fs.rmSync(phoneFolder, { recursive: true });
  return { ...contents, files: files.sort() };
};

/** The last write of each kind, then seeded ones, up to `count`. */
const choosePoints = (writes, count) => {
  const edges = writes.map(kind => writes.lastIndexOf(kind)).reverse();
  const all = [...writes.keys()];
  const [seeded] = fc.sample(fc.shuffledSubarray(all, { minLength: all.length }), {
    seed: SEED,
    numRuns: 1,
  });
  return [...new Set([...edges, ...seeded])].slice(0, count);
};

test.each(KILLS)(
  '$scenario with a $keeps, killed at $count points, is wholly there or wholly absent',
  async ({ scenario, count, keeps }) => {
    const job = { scenario, folder, inputs, hasLog: keeps === 'log' };
    resetPhone(job);
    const absent = await reopen(job);
    resetPhone(job);
    const unharmed = runChild(job);
    expect(unharmed).toMatchObject({ status: 0, stderr: '' });
    const whole = await reopen(job);
    // A launch that was cut off is finished by the next, so it has only one right outcome.
    if (scenario in LAUNCHES) expect(whole).toEqual(absent);
    else expect(whole).not.toEqual(absent);

    const writes = JSON.parse(unharmed.stdout);
    const points = choosePoints(writes, count);
    const kinds = points.map(at => writes[at]);
    expect(points).toHaveLength(count);
    expect(kinds).toContain(`fsyncSync of ${keeps} in COMMIT`);
    expect(kinds).toContainEqual(expect.stringMatching(/(after|rmdir.* in) COMMIT$/));
    const spill = `writeSync of ${job.hasLog ? 'log' : 'database'} before COMMIT`;
    if (scenario !== 'first launch') expect(kinds).toContain(spill);

    // A copy of the files is what a kill leaves, so one process serves every point but its last.
    const killAt = Math.max(...points);
    resetPhone(job);
    expect(runChild({ ...job, copyAt: points, killAt }).signal).toBe('SIGKILL');
    const lastBegin = writes.findLastIndex(kind => kind.endsWith('before COMMIT'));
    const lastCommit = writes.findLastIndex(kind => kind.endsWith('in COMMIT'));
    for (const at of points) {
      const found = await reopen(job, at === killAt ? folder : `${folder}-${at}`);
      const point = `${at}: ${writes[at]}`;
      const isWhole = at > lastCommit || (at > lastBegin && isDeepStrictEqual(found, whole));
      expect({ point, ...found }).toEqual({ point, ...(isWhole ? whole : absent) });
    }
  },
  180000
);
