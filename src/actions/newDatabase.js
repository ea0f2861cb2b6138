import { asDefault, builtInCategories, currencySetting } from '../records';
import { storeWhenPossible } from './storeWhenPossible';

export const defaultRecordsFor = device =>
  [...builtInCategories(), currencySetting(device.locale.currency)].map(asDefault);

/**
 * Keeps the stored device id where phone backups do not reach. If this fails, the next launch
 * takes a new id, which is always safe.
 */
export const keepDeviceId = (device, deviceId) =>
  device.installation.writeId(deviceId).catch(() => {});

/** `storeWhenPossible` for a batch that may hold a new device id. */
export const storeWithDeviceId =
  build =>
  async (dispatch, getState, { device }) => {
    const { batch, isWritten } = (await dispatch(storeWhenPossible(build))) ?? {};
    if (isWritten && batch.local.deviceId) await keepDeviceId(device, batch.local.deviceId);
  };
