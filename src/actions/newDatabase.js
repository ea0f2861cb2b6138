import { asDefault, builtInCategories, currencySetting } from '../records';

export const defaultRecordsFor = device =>
  [...builtInCategories(), currencySetting(device.locale.currency)].map(asDefault);

/**
 * Keeps the stored device id where phone backups do not reach. If this fails, the next launch
 * takes a new id, which is always safe.
 */
export const keepDeviceId = (device, deviceId) =>
  device.installation.writeId(deviceId).catch(() => {});
