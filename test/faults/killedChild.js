// Plays one scenario and lists its writes. Before each write in `copyAt` it copies the phone, as a
// kill there would leave it; at `killAt` it is killed. Every second of these writes is half done.
import fs from 'node:fs';

import { launch } from '../../src/launch';
import { startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice } from '../support/nodeDevice';
import { interceptCalls, SPILLING, SQLITE_WRITES } from './interceptCalls';
import { ACTIONS, repeatable } from './scenarios';

const { scenario, folder, inputs, hasLog, copyAt = [], killAt } = JSON.parse(process.argv[2]);
const writes = [];
let phase = 'before BEGIN';

const openWatched = open => async () => {
  const connection = await open();
  for (const pragma of SPILLING) await connection.execute(pragma);
  const transaction = async work => {
    phase = 'before COMMIT';
    await connection.transaction(async statements => {
      await work(statements);
      phase = 'in COMMIT';
    });
    phase = 'after COMMIT';
  };
  return { ...connection, transaction };
};

const SQLITE_FILES = {
  database: 'jewelry.db',
  journal: 'jewelry.db-journal',
  log: 'jewelry.db-wal',
};

const inodeOf = path => fs.statSync(path, { throwIfNoEntry: false })?.ino;

const fileOf = target => {
  const inode = typeof target === 'string' ? inodeOf(target) : fs.fstatSync(target).ino;
  const isTarget = key => !!inode && inodeOf(`${folder}/${SQLITE_FILES[key]}`) === inode;
  return Object.keys(SQLITE_FILES).find(isTarget) ?? 'another file';
};

const FIRST_HALF = {
  writeSync: ([file, bytes, from, length, at]) => [file, bytes, from, Math.ceil(length / 2), at],
  writeFileSync: ([path, content]) => [path, content.slice(0, content.length / 2)],
};

const onWrite = ({ name, args, proceed }) => {
  const at = writes.length;
  if (at === killAt || copyAt.includes(at)) {
    if (at % 2 === 1 && FIRST_HALF[name]) proceed(FIRST_HALF[name](args));
    if (at === killAt) process.kill(process.pid, 'SIGKILL');
    fs.cpSync(folder, `${folder}-${at}`, { recursive: true });
  }
  writes.push(`${name} of ${fileOf(args[0])} ${phase}`);
  // What a killed process wrote reaches the disk anyway.
  return name === 'fsyncSync' ? undefined : proceed();
};

const play = async () => {
  const device = repeatable(createNodeDevice({ folder, hasLog }));
  device.openDatabase = openWatched(device.openDatabase);
  const app = ACTIONS[scenario] && (await startHeadlessApp({ device }));
  phase = 'before BEGIN';
  // The driver unlocks by rmdirSync, which gives a point after the last write of a COMMIT.
  const calls = [...SQLITE_WRITES, 'rmdirSync', 'writeFileSync', 'renameSync'];
  const stop = interceptCalls([[fs, calls]], onWrite);
  if (app) await ACTIONS[scenario](app, inputs);
  // Closing copies the log into the database.
  await (app ?? (await launch(device))).close();
  stop();
  console.log(JSON.stringify(writes));
};

play();
