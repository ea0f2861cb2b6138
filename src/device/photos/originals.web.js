import { toHex } from '@exodus/bytes/hex.js';

import { createQueue } from '../../utilities';
import { indexedDb } from './indexedDb.web';
import { photoNameOf } from './photoRules';

const STORE = 'waiting';
const { change, query } = indexedDb('originals', [STORE]);

// A `File` only points at the user's own file, and does not outlive the page. So one that is still
// waiting to become a photo is also copied, behind the scenes, and the copy goes once it is one.
const files = new Map();
const waiting = new Set();
const inTurn = createQueue();

// Without room for the copy, the queue says after a reload which photos to choose again.
const edit = work => inTurn(() => change('relaxed', work)).catch(() => {});

const find = async name =>
  files.get(name) ?? (await query(STORE, store => store.get(name))) ?? null;

const noteStored = name => {
  waiting.delete(name);
  edit(store => store.delete(name));
};

/** Pictures as they were picked, each under the name of its photo, for storing and for cropping. */
export const originals = {
  /** Resolves to the picture's `fileName`, and whether it `wasKept` already. */
  keep: async (file, options) => {
    const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
    const name = photoNameOf(toHex(new Uint8Array(digest)), options);
    const wasKept = !!(await find(name));
    files.set(name, file);
    waiting.add(name);
    edit(store => waiting.has(name) && store.put(file, name));
    return { fileName: name, wasKept };
  },
  find,
  list: async () => [...files.keys(), ...(await query(STORE, store => store.getAllKeys()))],
  rename: async (name, newName) => {
    files.set(newName, files.get(name));
    files.delete(name);
  },
  noteStored,
  release: async name => {
    files.delete(name);
    noteStored(name);
  },
};
