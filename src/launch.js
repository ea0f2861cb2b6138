import { configureStore } from '@reduxjs/toolkit';

import { EntitlementActions, LockActions, StartupActions } from './actions';
import { createLocalEntitlementService } from './authentication';
import { openStorage } from './database';
import { adoptLocale } from './localization';
import { reducers } from './reducers';

const defaultServices = device => ({
  entitlementService: createLocalEntitlementService(device),
  // No setting moves this clock. A phone counts from its start, a browser from the page load.
  uptime: () => globalThis.performance.now(),
});

const loadEverything = ({ dispatch }) =>
  Promise.all([
    dispatch(EntitlementActions.load()),
    dispatch(StartupActions.load()).then(() => dispatch(LockActions.load())),
  ]);

const watchPresence = ({ dispatch }, device) =>
  device.presence.subscribe(place => {
    dispatch(LockActions.noticePresence(place));
    if (place === 'foreground') dispatch(EntitlementActions.check());
  });

/**
 * Everything but the screens: opens and migrates the database, then builds and fills the store.
 * `services` joins `{ device, database }` as the extra argument of every thunk.
 */
export const launch = async (device, services = {}) => {
  adoptLocale(device.locale);
  const connection = await device.openDatabase();
  try {
    const database = await openStorage(connection);
    const store = configureStore({
      reducer: reducers,
      middleware: withDefaults =>
        withDefaults({
          thunk: { extraArgument: { ...defaultServices(device), ...services, device, database } },
          // Both checks walk every record on every action.
          immutableCheck: false,
          serializableCheck: false,
        }),
      devTools: false,
    });
    await loadEverything(store);
    const stopWatching = watchPresence(store, device);
    const close = () => {
      stopWatching();
      return database.exclusively(database.close);
    };
    return { store, close };
  } catch (error) {
    await connection.closeAsync().catch(() => {});
    throw error;
  }
};
