// Tries one case of limitCases.js, and prints its outcome, its time and the peak of memory.
import { UserError } from '../../src/utilities';
import { startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice } from '../support/nodeDevice';
import { LIMIT_CASES } from './limitCases';

const { name, folder } = JSON.parse(process.argv[2]);

const keyOfRefusal = error => {
  if (error instanceof UserError) return error.key;
  throw error;
};

const tryCase = async () => {
  const [, , layOut] = LIMIT_CASES.find(([each]) => each === name);
  const work = await layOut(await startHeadlessApp({ device: createNodeDevice({ folder }) }));
  const start = performance.now();
  const outcome = await work().catch(keyOfRefusal);
  const seconds = (performance.now() - start) / 1000;
  const megabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(JSON.stringify({ outcome, seconds, megabytes }));
};

tryCase();
