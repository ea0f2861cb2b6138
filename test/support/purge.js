import { DeletedActions, StartupActions } from '../../src/actions';
import { DAY_MS } from '../../src/utilities';

/** Lets up to 100 days pass on this app's clock, with the two launches' tidying that a purge takes. */
export const purgeAfter = async ({ device, dispatch }, days) => {
  await dispatch(DeletedActions.purgeExpired());
  // And a second, as stamps made on a held clock run ahead of it.
  Object.assign(device, { time: device.now() + days * DAY_MS + 1000 });
  await dispatch(StartupActions.tidyUp());
  await dispatch(StartupActions.tidyUp());
};
