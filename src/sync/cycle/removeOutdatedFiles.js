import { coversAll, fileNamesOfAll, isErasedCopy, isPurged } from '../../records';
import { selectRecord, selectSyncedFileNames } from '../../selectors';
import { LOCAL_KEYS } from '../../store';
import { DAY_MS } from '../../utilities';
import { writerOf } from '../stateFile';

const OLD_AFTER_MS = 30 * DAY_MS;

/** Whether a merged file has content or a photo that has since been erased or dropped. */
const isOutdated = ({ records, conflicts }, state) => {
  const isErased = version => {
    const record = selectRecord(state, version.type, version.id);
    if (!record || isPurged(version)) return false;
    return isPurged(record) || (!!record.erased && coversAll(record.erased, version.seen));
  };
  const isOfErased = copy => {
    const record = selectRecord(state, copy.record.type, copy.record.id);
    return !!record && isErasedCopy(copy, record);
  };
  const inUse = new Set(selectSyncedFileNames(state));
  return (
    records.some(isErased) ||
    conflicts.some(isOfErased) ||
    fileNamesOfAll(records, conflicts).some(name => !inUse.has(name))
  );
};

/**
 * Notes when each merged or unusable file of another device was first seen. A name includes its
 * file's checksum, so any change renames it.
 */
export const noteFileAges = (guarded, { whole, unusable }) => {
  const { now, deviceId } = guarded.stamp();
  const known = guarded.local(LOCAL_KEYS.syncUnchangedSince);
  const ages = whole
    .concat(unusable.map(({ name }) => name))
    .filter(name => writerOf(name) !== deviceId)
    .map(name => [name, Math.min(known?.[name] ?? now, now)]);
  return guarded.note(() => ({ syncUnchangedSince: Object.fromEntries(ages) }));
};

/**
 * Removes the files of other devices that are 30 days old and either damaged or outdated, as a
 * phone that was lost or reset never rewrites its own. `ownNames` must hold all that is merged.
 *
 * Whatever outdates a file also makes this device write its large file anew. So a file that was
 * found current is not read again until then. Resolves to the names that it removed.
 */
export const removeOutdatedFiles = async (service, guarded, { cursor, ownNames }) => {
  const [largeName] = ownNames;
  const firstSeen = guarded.local(LOCAL_KEYS.syncUnchangedSince);
  const isOld = name => guarded.stamp().now - firstSeen[name] >= OLD_AFTER_MS;
  const checked = guarded.local(LOCAL_KEYS.syncCurrentFiles);
  const wasCurrent = name => checked?.largeName === largeName && checked.names?.includes(name);

  const current = cursor.whole.filter(wasCurrent);
  const unwanted = cursor.unusable
    .filter(({ name, problem }) => problem === 'damaged' && isOld(name))
    .map(({ name }) => name);
  for (const name of cursor.whole.filter(each => isOld(each) && !wasCurrent(each))) {
    const file = await service.read(name);
    if (file.problem === 'damaged') unwanted.push(name);
    else if (!file.problem) (isOutdated(file, guarded.getState()) ? unwanted : current).push(name);
  }
  await guarded.note(() => ({
    syncCurrentFiles: current.length > 0 ? { largeName, names: current } : null,
  }));
  if (unwanted.length === 0) return [];

  // Another device may just have removed this one's file in the same way. Both must not go.
  const listed = await service.list();
  if (!ownNames.every(name => listed.includes(name))) return [];
  for (const name of unwanted) await guarded.cloud.remove(name);
  return unwanted;
};
