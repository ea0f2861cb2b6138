import { configureStore } from '@reduxjs/toolkit';

import { EntitlementActions, LockActions, StartupActions, SyncActions } from './actions';
import { createLocalEntitlementService } from './billing';
import { openStorage } from './database';
import { createErrorLog, logFailedActions } from './errorLog';
import { adoptLocale } from './localization';
import { reducers } from './reducers';
import { selectHasPassword } from './selectors';

const defaultServices = device => ({
  entitlementService: createLocalEntitlementService(device),
  // No setting moves this clock. A phone counts from its start, a browser from the page load.
  uptime: () => globalThis.performance.now(),
});

export const createStore = extraArgument =>
  configureStore({
    reducer: reducers,
    middleware: withDefaults =>
      withDefaults({
        thunk: { extraArgument },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(logFailedActions(extraArgument.errorLog)),
    devTools: false,
  });

const fillStore = async (store, onFirstPage) => {
  const { dispatch, getState } = store;
  const [hasFirstPage] = await Promise.all([
    onFirstPage && dispatch(StartupActions.loadFirstPage()),
    dispatch(EntitlementActions.load()),
  ]);
  if (hasFirstPage) await dispatch(LockActions.load());
  const hadPassword = selectHasPassword(getState());
  await dispatch(StartupActions.load({ before: () => hasFirstPage && onFirstPage(store) }));
  const isLockLoaded = hasFirstPage && hadPassword === selectHasPassword(getState());
  if (!isLockLoaded) await dispatch(LockActions.load());
};

const watchPresence = ({ dispatch }, device) =>
  device.presence.subscribe(place => {
    dispatch(LockActions.noticePresence(place));
    if (place === 'foreground') dispatch(EntitlementActions.check());
  });

/**
 * Everything but the screens: builds the store, and resolves once the database has filled it.
 * `services` joins `{ device, database }` as the extra argument of every thunk.
 * `isGivenUp` sets aside a database that will not open.
 * `onFirstPage(store)` is awaited before the rest is read, if the list's first page can be had alone.
 */
export const launch = async (device, services = {}, { isGivenUp, onFirstPage } = {}) => {
  adoptLocale(device.locale);
  const { errorLog = createErrorLog(device) } = services;
  const database = openStorage(device, { isGivenUp });
  const store = createStore({
    ...defaultServices(device),
    ...services,
    device,
    database,
    errorLog,
  });
  const stopWatching = watchPresence(store, device);
  let closing;
  const close = () => {
    closing ??= database.exclusively(database.close);
    stopWatching();
    store.dispatch(SyncActions.stop());
    return closing;
  };
  try {
    await fillStore(store, onFirstPage);
    return { store, close };
  } catch (error) {
    await close().catch(() => {});
    throw error;
  }
};
