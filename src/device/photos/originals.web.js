import { createQueue } from '../../utilities';
import { indexedDb } from './indexedDb.web';

const STORE = 'waiting';
const { change, query } = indexedDb('originals', [STORE]);

// A `File` only points at her own file, and does not outlive the page. So one that is still
// waiting to become a photo is also copied, behind the scenes, and the copy goes once it is one.
const files = new Map();
const waiting = new Set();
const inTurn = createQueue();

// Without room for the copy, the queue says after a reload which photos to choose again.
const edit = work => inTurn(() => change('relaxed', work)).catch(() => {});

const noteStored = name => {
  waiting.delete(name);
  edit(store => store.delete(name));
};

/** Pictures as they were picked, each under the name of its photo, for storing and for cropping. */
export const originals = {
  keep: (name, file) => {
    files.set(name, file);
    waiting.add(name);
    edit(store => waiting.has(name) && store.put(file, name));
  },
  find: async name => files.get(name) ?? (await query(STORE, store => store.get(name))) ?? null,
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
