import { selectDeviceId, selectLocal } from '../../selectors';
import { storeBatch } from '../../store';
import { isSameValue } from '../../utilities';

/**
 * The cloud, files and database for one cycle. Each rejects once a Reset has changed the device id,
 * so that a cycle which is still running cannot refill the erased device.
 */
export const guardedServices = (dispatch, getState, device) => {
  const deviceId = selectDeviceId(getState());
  const wasReset = () => selectDeviceId(getState()) !== deviceId;
  const guard =
    call =>
    async (...args) => {
      if (wasReset()) throw new Error('The device was reset');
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
        if (wasReset()) await device.photos.remove(name);
      }),
    },
    store,
    storeIfChanged: (key, value) =>
      store(state =>
        isSameValue(selectLocal(state, key), value) ? null : { local: { [key]: value } }
      ),
  };
};
