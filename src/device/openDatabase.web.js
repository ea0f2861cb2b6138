import { openAsync } from '@op-engineering/op-sqlite';

import { UserError } from '../utilities';

const LIVE = 'jewelry.sqlite';
const DAMAGED = 'damaged.sqlite';

// After a reload, the page that went before may hold the lock for a moment longer.
const RELOAD_GRACE_MS = 2000;

let isOnlyTab = false;

/** Takes a lock that is released only when this page goes away. */
const becomeOnlyTab = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('jewelry-database', { signal: AbortSignal.timeout(RELOAD_GRACE_MS) }, () => {
        isOnlyTab = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new UserError('device:secondTab')));
  });

export const openDatabase = async () => {
  if (!window.isSecureContext) throw new UserError('device:insecureAddress');
  if (!isOnlyTab) await becomeOnlyTab();
  // Not awaited: Firefox asks the owner, who may never answer.
  navigator.storage.persist();
  return openAsync({ name: LIVE });
};

/** Only SQLite's worker can reach its files. web/sqlite.js gives it these functions. */
const inWorker = async (call, names) => {
  const connection = await openAsync({ name: ':files:' });
  try {
    return (await connection.execute(`SELECT ${call} AS answer`, names)).rows[0].answer;
  } finally {
    await connection.closeAsync();
  }
};

export const damagedDatabase = {
  setAside: () => inWorker('move_file(?, ?)', [LIVE, DAMAGED]),
  exists: async () => !!(await inWorker('has_file(?)', [DAMAGED])),
  open: () => openAsync({ name: DAMAGED }),
  readBytes: () => inWorker('read_file(?)', [DAMAGED]),
  remove: () => inWorker('remove_file(?)', [DAMAGED]),
};
