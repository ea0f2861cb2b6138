import { SyncActions } from '../../src/actions';
import {
  selectConflicts,
  selectDeviceId,
  selectSyncPhase,
  selectSyncReport,
} from '../../src/selectors';
import { writerOf } from '../../src/sync';
import { startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice } from '../support/nodeDevice';
import { createMemoryCloud } from './memoryCloud';

const withSync = app => ({
  ...app,
  cloud: app.device.cloud,
  sync: () => app.dispatch(SyncActions.run()),
  phase: () => app.select(selectSyncPhase),
  report: () => app.select(selectSyncReport),
  conflicts: () => app.select(selectConflicts),
  relaunch: async () => withSync(await app.relaunch()),
});

/** A whole app on its own phone with its clock held, and shortcuts for sync. */
export const startSyncedApp = async (cloud, overrides) => {
  const device = createNodeDevice({ cloud, time: Date.UTC(2026, 5, 1), ...overrides });
  return withSync(await startHeadlessApp({ device }));
};

export const startPair = async () => {
  const account = new Map();
  const a = await startSyncedApp(createMemoryCloud(account));
  const b = await startSyncedApp(createMemoryCloud(account));
  return { account, a, b };
};

export const syncInTurn = async (...apps) => {
  for (const app of apps) await app.sync();
};

/** The names of this device's state files, the oldest first. */
export const filesOf = app =>
  [...app.cloud.account.keys()].filter(name => writerOf(name) === app.select(selectDeviceId));

/** Runs `during` in the middle of the next call of that name, before it takes effect. */
export const interruptNext = (cloud, name, during) => {
  const call = cloud[name];
  const waiting = [during];
  const interrupted = async (...args) => {
    await waiting.pop()?.(...args);
    return call(...args);
  };
  Object.assign(cloud, { [name]: interrupted });
};
