import { fileNamesOfAll, TOMBSTONE_MS } from '../records';
import { DAY_MS } from '../utilities';
import { listCloudPhotos } from './photoFiles';

/** A sweep may have to read every device's file again, so it is rare. */
const SWEEP_EVERY_MS = 7 * DAY_MS;

export const isSweepDue = (lastSweep, now) =>
  !lastSweep || Math.abs(now - lastSweep.at) >= SWEEP_EVERY_MS;

/**
 * Removes from the cloud the photos that no device's file has named for 30 days. `photoNames` are
 * those in use here. Resolves to what the next sweep takes as `lastSweep`.
 */
export const sweepCloudPhotos = async ({ cloud, service, photoNames, lastSweep, now }) => {
  const unnamed = await listCloudPhotos(cloud);
  photoNames.forEach(name => unnamed.delete(name));
  if (unnamed.size > 0) {
    const { files, unread } = await service.pull([]);
    // A file that cannot be read in full may name any photo.
    if (unread.length > 0 || files.some(file => file.isPartial)) unnamed.clear();
    files.forEach(({ records, conflicts }) =>
      fileNamesOfAll(records, conflicts).forEach(name => unnamed.delete(name))
    );
  }

  const unnamedSince = {};
  for (const [name, path] of unnamed) {
    const since = lastSweep?.unnamedSince[name] ?? now;
    if (now - since >= TOMBSTONE_MS) await cloud.remove(path);
    else unnamedSince[name] = since;
  }
  return { at: now, unnamedSince };
};
