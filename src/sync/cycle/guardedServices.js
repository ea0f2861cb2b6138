import { selectDeviceId, selectLocal } from '../../selectors';
import { storeBatch } from '../../store';
import { isSameValue } from '../../utilities';

/**
 * The cloud, files and database for one cycle. Each rejects once a Reset has changed the device id,
 * so that a cycle which is still running cannot refill the erased device. Each also rejects once the
 * app has been closed.
 */
export const guardedServices = (dispatch, getState, device) => {
  const deviceId = selectDeviceId(getState());
  const wasReset = () => selectDeviceId(getState()) !== deviceId;
  const guard =
    call =>
    async (...args) => {
      if (wasReset()) throw new Error('The device was reset');
      if (getState().sync.isStopped) throw new Error('The app was closed');
      return call(...args);
    };
  const store = build => dispatch(storeBatch(guard(build)));
  // A full phone must still send its edits, so sync's own notes may wait in memory.
  const note = valuesOf => {
    const build = state => {
      const changed = Object.entries(valuesOf(state)).filter(
        ([key, value]) => !isSameValue(selectLocal(state, key), value ?? undefined)
      );
      return changed.length > 0 && { local: Object.fromEntries(changed) };
    };
    return dispatch(storeBatch(guard(build), { mayDefer: true }));
  };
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
    getState,
    sha256: device.hashing.sha256,
    local: key => selectLocal(getState(), key),
    /** Stores the local values that `valuesOf(state)` gives, where they differ. */
    note,
  };
};
