import { DeletedActions, StartupActions } from '../../src/actions';
import { DAY_MS } from '../../src/utilities';

/** Lets days pass on this app's clock, and then one more between the two checks of a purge. */
export const purgeAfter = async ({ device, dispatch }, days) => {
  await dispatch(DeletedActions.purgeExpired());
  // And a second, as stamps made on a held clock run ahead of it.
  Object.assign(device, { time: device.now() + days * DAY_MS + 1000 });
  await dispatch(StartupActions.tidyUp());
  Object.assign(device, { time: device.now() + DAY_MS });
  await dispatch(StartupActions.tidyUp());
};
