import { selectDeviceId, selectLocal } from '../../selectors';
import { isSameValue } from '../../utilities';
import { storeBatch } from '../storeBatch';

/** The cloud, files and database for one cycle. Each refuses once a reset has changed the device id. */
export const guardedServices = (dispatch, getState, device) => {
  const deviceId = selectDeviceId(getState());
  const isWiped = () => selectDeviceId(getState()) !== deviceId;
  const guard =
    call =>
    async (...args) => {
      if (isWiped()) throw new Error('The device was reset');
      return call(...args);
    };
  const store = build => dispatch(storeBatch(guard(build)));
  const calls = Object.entries(device.cloud).filter(([, call]) => typeof call === 'function');

  return {
    deviceId,
    stamp: () => ({ now: device.now(), deviceId }),
    cloud: Object.fromEntries(calls.map(([name, call]) => [name, guard(call)])),
    photos: {
      ...device.photos,
      writeBytes: guard(async (name, bytes) => {
        await device.photos.writeBytes(name, bytes);
        if (isWiped()) await device.photos.remove(name);
      }),
    },
    store,
    keep: (key, value) =>
      store(state =>
        isSameValue(selectLocal(state, key), value) ? null : { local: { [key]: value } }
      ),
  };
};
