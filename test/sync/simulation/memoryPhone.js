import { Database } from 'node-sqlite3-wasm';

import { connectionOver } from '../../support/nodeDevice';

const storeIn = map => ({
  read: async key => map.get(key) ?? null,
  write: async (key, value) => map.set(key, value),
  remove: async key => map.delete(key),
});

/**
 * The parts of a Node device that a history uses most, kept in memory: real SQLite, which outlives
 * each launch until `discard()`, the photos, the flags and the device id.
 */
export const createMemoryParts = () => {
  const database = new Database(':memory:');
  const statements = new Map();
  const all = (sql, params) => {
    if (!/^\s*(INSERT|DELETE|BEGIN|COMMIT)/.test(sql)) return database.all(sql, params);
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql).all(params);
  };
  const unbackedUp = storeIn(new Map());
  const files = new Map();
  const { read, write, remove } = storeIn(files);
  return {
    files,
    overrides: {
      openSqlite: () => connectionOver({ all, close: () => {} }),
      flags: storeIn(new Map()),
      installation: {
        readId: () => unbackedUp.read('id'),
        writeId: id => unbackedUp.write('id', id),
      },
    },
    photos: { list: async () => [...files.keys()], readBytes: read, writeBytes: write, remove },
    discard: () => {
      statements.forEach(statement => statement.finalize());
      database.close();
    },
  };
};
