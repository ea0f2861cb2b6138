import { recordKeyOf } from '../../records';
import {
  selectAllRecords,
  selectChangeCount,
  selectConflicts,
  selectCurrencySetting,
  selectRecord,
  selectSettledIds,
} from '../../selectors';
import { LOCAL_KEYS, NO_CHANGES, selectSyncChanges } from '../../store';
import { writerOf } from '../stateFile';

/**
 * The changed records, and what is needed to merge them without the large file: the currency of
 * their amounts, and the record of each conflict copy.
 */
const smallContentOf = (state, { recordKeys, conflictIds, settledIds }) => {
  const ids = new Set(conflictIds);
  const conflicts = ids.size > 0 ? selectConflicts(state).filter(({ id }) => ids.has(id)) : [];
  const needed = [selectCurrencySetting(state), ...conflicts.map(({ record }) => record)];
  const keys = new Set([...needed.map(recordKeyOf), ...recordKeys]);
  const records = [...keys].flatMap(key => selectRecord(state, ...key.split('/')) ?? []);
  return { records, conflicts, settledIds };
};

/**
 * Sends what has changed since the large file. Resolves to null if that is due to be written anew,
 * which it also is once the small files sent after it would add up to its own size. That keeps the
 * bytes of many saves near their least.
 */
const sendSmallFile = async (service, guarded, { cursor, isSweepDue }) => {
  const state = guarded.getState();
  const large = guarded.local(LOCAL_KEYS.syncLargeFile);
  const changes = selectSyncChanges(state);
  const isLargeCurrent =
    large?.appVersion === cursor.appVersion &&
    cursor.whole.includes(large.name) &&
    writerOf(large.name) === guarded.deviceId;
  // A photo cannot leave the cloud while the large file still names it.
  if (!isLargeCurrent || !changes || (changes.hasDroppedFile && isSweepDue)) return null;
  if (Object.keys(NO_CHANGES).every(key => changes[key].length === 0)) {
    return { state, names: [large.name], large };
  }

  const { records, ...content } = smallContentOf(state, changes);
  const { name, bytesLeft } = large;
  const small = await service.push(records, { ...content, continues: name, mostBytes: bytesLeft });
  if (!small) return null;
  const spent = small.wasSent ? small.size : 0;
  return { state, names: [name, small.name], large: { ...large, bytesLeft: bytesLeft - spent } };
};

const sendLargeFile = async (service, guarded, { cursor }) => {
  let state;
  // The note starts again at the very state that is sent, so it misses no edit made meanwhile.
  await guarded.note(current => {
    state = current;
    return { syncChanges: NO_CHANGES, syncLargeFile: null };
  });
  const { name, size } = await service.push(selectAllRecords(state), {
    conflicts: selectConflicts(state),
    settledIds: selectSettledIds(state),
  });
  return { state, names: [name], large: { name, bytesLeft: size, appVersion: cursor.appVersion } };
};

/**
 * Makes this device's files hold its state as it is at this moment, and then removes its earlier
 * ones. Resolves to their `names`, the large one first, and to the `changeCount` that they hold.
 */
export const sendState = async (service, guarded, options) => {
  const { state, names, large } =
    (await sendSmallFile(service, guarded, options)) ??
    (await sendLargeFile(service, guarded, options));

  const { cursor } = options;
  await guarded.note(() => ({
    syncLargeFile: large,
    syncCursor: { ...cursor, whole: [...new Set([...cursor.whole, ...names])] },
  }));
  const damaged = cursor.unusable.filter(({ problem }) => problem === 'damaged');
  for (const name of cursor.whole.concat(damaged.map(file => file.name))) {
    if (writerOf(name) === guarded.deviceId && !names.includes(name)) {
      await guarded.cloud.remove(name);
    }
  }
  return { names, changeCount: selectChangeCount(state) };
};
