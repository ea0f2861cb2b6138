import { configureStore } from '@reduxjs/toolkit';

import { EntitlementActions, LockActions, StartupActions } from './actions';
import { createLocalEntitlementService } from './billing';
import { openStorage } from './database';
import { createErrorLog, logFailedActions } from './errorLog';
import { adoptLocale } from './localization';
import { reducers } from './reducers';

const defaultServices = device => ({
  entitlementService: createLocalEntitlementService(device),
  // No setting moves this clock. A phone counts from its start, a browser from the page load.
  uptime: () => globalThis.performance.now(),
});

const loadEverything = ({ dispatch }, contents) =>
  Promise.all([
    dispatch(EntitlementActions.load()),
    dispatch(StartupActions.load(contents)).then(() => dispatch(LockActions.load())),
  ]);

const watchPresence = ({ dispatch }, device) =>
  device.presence.subscribe(place => {
    dispatch(LockActions.noticePresence(place));
    if (place === 'foreground') dispatch(EntitlementActions.check());
  });

/**
 * Everything but the screens: opens and migrates the database, then builds and fills the store.
 * `services` joins `{ device, database }` as the extra argument of every thunk.
 * `isGivenUp` sets aside a database that will not open.
 */
export const launch = async (device, services = {}, { isGivenUp } = {}) => {
  adoptLocale(device.locale);
  const { errorLog = createErrorLog(device) } = services;
  const { database, contents } = await openStorage(device, { isGivenUp });
  try {
    const extraArgument = { ...defaultServices(device), ...services, device, database, errorLog };
    const store = configureStore({
      reducer: reducers,
      middleware: withDefaults =>
        withDefaults({
          thunk: { extraArgument },
          // Both checks walk every record on every action.
          immutableCheck: false,
          serializableCheck: false,
        }).prepend(logFailedActions(errorLog)),
      devTools: false,
    });
    await loadEverything(store, contents);
    const stopWatching = watchPresence(store, device);
    const close = () => {
      stopWatching();
      return database.exclusively(database.close);
    };
    return { store, close };
  } catch (error) {
    await database.close().catch(() => {});
    throw error;
  }
};
