// Tries each stated limit in a capped process of its own. An argument picks cases by name.
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

require('../../dev_scripts/loadSource');
const { bundleChild } = require('./childProcess');
const { LIMIT_CASES } = require('./limitCases');

const CAPS = { flags: ['--max-old-space-size=768'], timeout: 180000 };
// Buffers and SQLite live outside the heap that the flag caps.
const MOST_MEGABYTES = 2000;
const REFUSAL_SECONDS = 3;

const isRefusal = outcome => /^\w+(:|$)/.test(outcome);

const judge = ({ status, signal, stdout, stderr }, expected) => {
  if (status !== 0) return { text: `ended with ${signal ?? stderr}` };
  const { outcome, seconds, megabytes } = JSON.parse(stdout);
  const isQuick = !isRefusal(outcome) || seconds < REFUSAL_SECONDS;
  return {
    isPassed: outcome === expected && isQuick && megabytes < MOST_MEGABYTES,
    text: `${outcome} (${seconds.toFixed(2)} s, ${megabytes} MB)`,
  };
};

const cases = LIMIT_CASES.filter(([name]) => name.includes(process.argv[2] ?? ''));
if (cases.length === 0) throw new Error(`No case has "${process.argv[2]}" in its name.`);

const scratch = fs.mkdtempSync(join(tmpdir(), 'jewelry-limits-'));
const runChild = bundleChild('cappedChild.js', join(scratch, 'bundle'));
for (const [name, expected] of cases) {
  const folder = join(scratch, 'phone');
  const { isPassed, text } = judge(runChild({ name, folder }, CAPS), expected);
  fs.rmSync(folder, { recursive: true, force: true });
  console.log(`${isPassed ? 'ok    ' : 'FAILED'} ${name}: ${text}`);
  if (!isPassed) process.exitCode = 1;
}
fs.rmSync(scratch, { recursive: true });
