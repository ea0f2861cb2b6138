import { configureStore } from '@reduxjs/toolkit';

import { StartupActions } from './actions';
import { openStorage } from './database';
import { adoptLocale } from './localization';
import { reducers } from './reducers';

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
          thunk: { extraArgument: { ...services, device, database } },
          // Both checks walk every record on every action.
          immutableCheck: false,
          serializableCheck: false,
        }),
      devTools: false,
    });
    await store.dispatch(StartupActions.load());
    return { store, close: () => database.exclusively(database.close) };
  } catch (error) {
    await connection.closeAsync().catch(() => {});
    throw error;
  }
};
