import { fileNamesOfAll, TOMBSTONE_MS } from '../../records';
import { selectSyncedFileNames } from '../../selectors';
import { LOCAL_KEYS } from '../../store';
import { DAY_MS } from '../../utilities';
import { listCloudPhotos } from './photoFiles';

/** A sweep may have to read every other device's files again, so it is rare. */
const SWEEP_EVERY_MS = 7 * DAY_MS;

export const isSweepDueAt = (lastSweep, now) =>
  !lastSweep || Math.abs(now - lastSweep.at) >= SWEEP_EVERY_MS;

/** Removes from the cloud the photos that no device's file has named for 30 days. */
export const sweepCloudPhotos = async (service, guarded, ownNames) => {
  const { now } = guarded.stamp();
  const unnamed = await listCloudPhotos(guarded.cloud);
  if (unnamed.size > 0) {
    selectSyncedFileNames(guarded.getState()).forEach(name => unnamed.delete(name));
  }
  if (unnamed.size > 0) {
    const { files, unread } = await service.pull(ownNames);
    // A file that cannot be read in full may name any photo.
    if (unread.length > 0 || files.some(file => file.isPartial)) unnamed.clear();
    files.forEach(({ records, conflicts }) =>
      fileNamesOfAll(records, conflicts).forEach(name => unnamed.delete(name))
    );
  }

  const earlier = guarded.local(LOCAL_KEYS.syncSweep)?.unnamedSince;
  const unnamedSince = {};
  for (const [name, paths] of unnamed) {
    const since = Math.min(earlier?.[name] ?? now, now);
    if (now - since < TOMBSTONE_MS) unnamedSince[name] = since;
    else for (const path of paths) await guarded.cloud.remove(path);
  }
  await guarded.note(() => ({ syncSweep: { at: now, unnamedSince } }));
};
