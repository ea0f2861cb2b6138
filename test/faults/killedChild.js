// Plays one scenario, and is killed at write number `killAt`. Left alive, it lists its writes.
import fs from 'node:fs';

import { startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice } from '../support/nodeDevice';
import { interceptCalls, SPILLING, SQLITE_WRITES } from './interceptCalls';
import { ACTIONS, launchFor, repeatable } from './scenarios';

const { scenario, folder, inputs, killAt, isTorn } = JSON.parse(process.argv[2]);
const writes = [];
let phase = 'outside a transaction';

const openWatched = open => async () => {
  const connection = await open();
  for (const pragma of SPILLING) await connection.execute(pragma);
  const transaction = async work => {
    phase = 'before COMMIT';
    await connection.transaction(async statements => {
      await work(statements);
      phase = 'in COMMIT';
    });
    phase = 'outside a transaction';
  };
  return { ...connection, transaction };
};

const fileOf = target => {
  const database = `${folder}/jewelry.db`;
  if (typeof target === 'string')
    return /journal|lock/.exec(target.slice(folder.length))?.[0] ?? 'file';
  return fs.fstatSync(target).ino === fs.statSync(database).ino ? 'database' : 'journal';
};

const FIRST_HALF = {
  writeSync: ([file, bytes, from, length, at]) => [file, bytes, from, Math.ceil(length / 2), at],
  writeFileSync: ([path, content]) => [path, content.slice(0, content.length / 2)],
};

const onWrite = ({ name, args, proceed }) => {
  if (writes.length === killAt) {
    if (isTorn && FIRST_HALF[name]) proceed(FIRST_HALF[name](args));
    process.kill(process.pid, 'SIGKILL');
  }
  writes.push(`${name} of ${fileOf(args[0])} ${phase}`);
  // What a killed process wrote reaches the disk anyway.
  return name === 'fsyncSync' ? undefined : proceed();
};

const play = async () => {
  const device = repeatable(createNodeDevice({ folder }));
  device.openDatabase = openWatched(device.openDatabase);
  const app = ACTIONS[scenario] && (await startHeadlessApp({ device }));
  // The driver's unlocking, by rmdirSync, is the first moment after a COMMIT.
  const calls = [...SQLITE_WRITES, 'rmdirSync', 'writeFileSync', 'renameSync'];
  const stop = interceptCalls([[fs, calls]], onWrite);
  await (app ? ACTIONS[scenario](app, inputs) : launchFor(scenario, device));
  stop();
  console.log(JSON.stringify(writes));
};

play();
