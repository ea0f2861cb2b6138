// Plays seeded three-device histories over the real sync code. docs/sync.md says what it checks.
const { parseArgs } = require('node:util');

require('./loadSource');
const { runHistory } = require('../test/sync/simulation/runHistory');

const USAGE = 'Usage: npm run simulate:sync -- [--histories 100] [--seed 1]';

const readOptions = () => {
  const { values } = parseArgs({
    options: {
      histories: { type: 'string', default: '100' },
      seed: { type: 'string', default: '1' },
    },
  });
  if (!/^[1-9]\d*$/.test(values.histories) || !/^\d+$/.test(values.seed)) throw new Error(USAGE);
  return { histories: Number(values.histories), firstSeed: Number(values.seed) };
};

const simulate = async () => {
  const { histories, firstSeed } = readOptions();
  const total = { changes: 0, conflicts: 0, faulty: 0 };
  for (let seed = firstSeed; seed < firstSeed + histories; seed += 1) {
    const { faults, changes, conflicts } = await runHistory(seed);
    total.changes += changes;
    total.conflicts += conflicts;
    if (faults.length > 0) {
      total.faulty += 1;
      console.log(`Seed ${seed}: ${faults.join('; ')}`);
    }
  }
  console.log(
    `${histories} histories, ${total.changes} changes, ${total.conflicts} conflict copies, ` +
      `${total.faulty} histories with faults`
  );
  if (total.faulty > 0) process.exitCode = 1;
};

simulate().catch(error => {
  console.error(error.message);
  process.exitCode = 2;
});
