// Plays seeded three-device histories over the real sync code. docs/sync.md says what it checks.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const { parseArgs } = require('node:util');

const USAGE = 'Usage: npm run simulate:sync -- [--histories 100] [--seed 1] [--jobs 1]';

const readOptions = () => {
  const { values } = parseArgs({
    options: {
      histories: { type: 'string', default: '100' },
      seed: { type: 'string', default: '1' },
      jobs: { type: 'string', default: '1' },
    },
  });
  const isCount = text => /^[1-9]\d*$/.test(text);
  if (!isCount(values.histories) || !isCount(values.jobs) || !/^\d+$/.test(values.seed)) {
    throw new Error(USAGE);
  }
  return Object.fromEntries(Object.entries(values).map(([key, text]) => [key, Number(text)]));
};

/** Plays every `jobs`-th history, from the `job`-th on, and sends each result to the parent. */
const playShare = async ({ histories, seed: firstSeed, jobs, job }) => {
  require('./loadSource');
  const { runHistory } = require('../test/sync/simulation/runHistory');
  for (let seed = firstSeed + job; seed < firstSeed + histories; seed += jobs) {
    const { faults, changes, conflicts } = await runHistory(seed).catch(error => ({
      faults: [error.stack],
    }));
    await new Promise(resolve => {
      process.send({ seed, faults, changes, conflicts }, resolve);
    });
  }
  process.disconnect();
};

const simulate = async () => {
  const options = readOptions();
  const total = { histories: 0, changes: 0, conflicts: 0, faulty: 0 };
  const count = ({ seed, faults, changes = 0, conflicts = 0 }) => {
    total.histories += 1;
    total.changes += changes;
    total.conflicts += conflicts;
    if (faults.length === 0) return;
    total.faulty += 1;
    console.log(`Seed ${seed}: ${faults.join('; ')}`);
  };
  // A history makes many short-lived objects, which a larger young generation frees more cheaply.
  const start = (_, job) =>
    fork(__filename, [JSON.stringify({ ...options, job })], {
      execArgv: ['--max-semi-space-size=64'],
    }).on('message', count);
  await Promise.all(Array.from({ length: options.jobs }, start).map(child => once(child, 'close')));

  console.log(
    `${total.histories} histories, ${total.changes} changes, ${total.conflicts} conflict copies, ` +
      `${total.faulty} histories with faults`
  );
  if (total.faulty > 0 || total.histories < options.histories) process.exitCode = 1;
};

(process.send ? playShare(JSON.parse(process.argv[2])) : simulate()).catch(error => {
  console.error(error.message);
  process.exit(2);
});
