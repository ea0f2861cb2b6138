import { launch } from '../../src/launch';
import { selectRecord } from '../../src/selectors';
import { commitEdits } from '../../src/store';
import { createNodeDevice } from './nodeDevice';
import { subscribe } from './subscribe';

/** The whole app but its screens, subscribed, on its own phone. `services` goes to `launch`. */
export const startHeadlessApp = async ({ device = createNodeDevice(), services } = {}) => {
  const { store, close } = await launch(device, services);
  await subscribe(store);
  return {
    device,
    store,
    close,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    find: (type, id) => selectRecord(store.getState(), type, id),
    /** Saves these records as one edit, each on top of what is stored under its id. */
    put: (...records) =>
      store.dispatch(
        commitEdits(state =>
          records.map(record => ({ ...selectRecord(state, record.type, record.id), ...record }))
        )
      ),
    relaunch: async () => {
      await close();
      return startHeadlessApp({ device, services });
    },
  };
};

export const aPiece = (id, fields) => ({
  type: 'jewelry',
  id,
  name: id,
  status: 'owned',
  ...fields,
});
