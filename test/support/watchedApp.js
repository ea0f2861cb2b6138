import { launch } from '../../src/launch';
import { commitEdits } from '../../src/store';
import { createNodeDevice } from './nodeDevice';

const settle = () =>
  new Promise(resolve => {
    setImmediate(resolve);
  });

/**
 * The app without its screens and without a subscription, on a phone whose two clocks the test
 * holds: `device.time` is the wall clock and `device.uptime` the one that no setting moves.
 */
export const startWatchedApp = async ({ device = createNodeDevice(), services } = {}) => {
  let onPresence;
  Object.assign(device, {
    time: device.time ?? Date.UTC(2026, 2, 1, 12),
    uptime: device.uptime ?? 500000,
    presence: {
      ...device.presence,
      subscribe: listener => {
        onPresence = listener;
        return () => {};
      },
    },
  });
  const { store, close } = await launch(device, { uptime: () => device.uptime, ...services });
  await settle();

  const pass = milliseconds =>
    Object.assign(device, {
      time: device.time + milliseconds,
      uptime: device.uptime + milliseconds,
    });
  return {
    device,
    store,
    settle,
    pass,
    dispatch: store.dispatch,
    select: selector => selector(store.getState()),
    put: record => store.dispatch(commitEdits(() => [record])),
    /** Leaves the app and comes back. `clockMove` is what is done to the wall clock meanwhile. */
    stayAway: (milliseconds, clockMove = 0) => {
      onPresence('background');
      pass(milliseconds);
      Object.assign(device, { time: device.time + clockMove });
      onPresence('foreground');
      return settle();
    },
    relaunch: async otherServices => {
      await close();
      return startWatchedApp({ device, services: otherServices });
    },
  };
};
