import { openAsync } from '@op-engineering/op-sqlite';

import { UserError } from '../utilities';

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
  return openAsync({ name: 'jewelry.sqlite' });
};
