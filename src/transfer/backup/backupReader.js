import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { isWellFormed, recordKeyOf } from '../../records';
import { letScreenDraw } from '../../utilities';
import { stopIfCancelled } from '../stopIfCancelled';
import {
  BACKUP_LIMITS,
  folderOf,
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  MEGABYTE,
  photoPathOf,
  refusal,
} from './backupFormat';
import { isReadableEntry, readZipDirectory, readZipEntry } from './zipReader';

const LEAVES_ITS_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
// A backup that was unzipped and zipped again usually sits inside one folder.
const MANIFEST_IN_ANY_FOLDER = /^((?:\.\/)?(?:[^/]+\/)?)backup\.json$/;

const IS_SOUND = {
  records: isWellFormed,
  conflicts: conflict => typeof conflict?.id === 'string' && isWellFormed(conflict.record),
};

const parseJson = bytes => {
  try {
    return JSON.parse(utf8toStringLoose(bytes));
  } catch {
    return undefined;
  }
};

const checkTotalSize = (entries, limit) => {
  const total = entries.reduce((sum, entry) => sum + Math.max(entry.size, entry.packedSize), 0);
  if (total > limit) throw refusal('tooLarge', { limit: limit / MEGABYTE });
};

const checkEntry = entry => {
  if (!entry) throw refusal('damaged');
  if (!isReadableEntry(entry)) throw refusal('repacked');
  checkTotalSize([entry], BACKUP_LIMITS.entryBytes);
  return entry;
};

/** The entries of the backup's own folder, by their path within it. */
const listEntries = async file => {
  const entries = await readZipDirectory(file);
  if (entries.some(({ path }) => LEAVES_ITS_FOLDER.test(path))) throw refusal('unsafePath');
  const roots = entries.flatMap(({ path }) => MANIFEST_IN_ANY_FOLDER.exec(path)?.[1] ?? []);
  if (roots.length !== 1) throw refusal('foreign');
  const inside = entries.filter(({ path }) => path.startsWith(roots[0]));
  return new Map(inside.map(entry => [entry.path.slice(roots[0].length), entry]));
};

const readManifest = async (file, entries) => {
  const bytes = await readZipEntry(file, checkEntry(entries.get(MANIFEST_PATH)));
  const manifest = parseJson(bytes);
  if (manifest === undefined) throw refusal('damaged');
  if (manifest?.format !== FORMAT_NAME) throw refusal('foreign');
  if (manifest.version > FORMAT_VERSION) throw refusal('newer');
  const isSound =
    manifest.version === FORMAT_VERSION &&
    Number.isInteger(manifest.madeAt) &&
    !Number.isNaN(new Date(manifest.madeAt).getTime()) &&
    Number.isInteger(manifest.part) &&
    !!manifest.files &&
    typeof manifest.files === 'object';
  if (!isSound) throw refusal('damaged');
  return manifest;
};

/** The entries that the manifest lists, each with its `folder` and `sha256`, within the limits. */
const listedEntries = (manifest, entries) => {
  const listed = new Map(
    Object.entries(manifest.files).map(([path, sha256]) => {
      const folder = folderOf(path);
      if (!folder) throw refusal('unsafePath');
      return [path, { ...checkEntry(entries.get(path)), folder, sha256 }];
    })
  );
  // The manifest has no checksum of its own, and must not lose a list of records unnoticed.
  const isUnlisted = path => folderOf(path) in IS_SOUND && !listed.has(path);
  if ([...entries.keys()].some(isUnlisted)) throw refusal('damaged');
  const all = [...listed.values()];
  checkTotalSize(all, BACKUP_LIMITS.fileBytes);
  checkTotalSize(
    all.filter(({ folder }) => folder !== 'photos'),
    BACKUP_LIMITS.recordBytes
  );
  return listed;
};

/**
 * Checks a picked file from end to end, and gives its records and conflict copies. Photos stay in
 * the file, so `readPhoto` works until that is closed. Any fault rejects with the reason.
 */
export const openBackup = async (file, hashing, { signal, onProgress } = {}) => {
  const entries = await listEntries(file);
  const manifest = await readManifest(file, entries);
  const listed = listedEntries(manifest, entries);
  const readChecked = async entry => {
    const bytes = await readZipEntry(file, entry);
    if (hashing.sha256(bytes) !== entry.sha256) throw refusal('damaged');
    return bytes;
  };

  const found = { records: [], conflicts: [], photos: [] };
  let checked = 0;
  for (const entry of listed.values()) {
    stopIfCancelled(signal);
    const bytes = await readChecked(entry);
    if (entry.folder === 'photos') found.photos.push(entry);
    else {
      const items = parseJson(bytes);
      if (!Array.isArray(items) || !items.every(IS_SOUND[entry.folder])) throw refusal('badRecord');
      items.forEach(item => found[entry.folder].push(item));
      await letScreenDraw();
    }
    checked += 1;
    onProgress?.(checked / listed.size);
  }
  const { records, conflicts, photos } = found;
  if (new Set(records.map(recordKeyOf)).size < records.length) throw refusal('badRecord');

  return {
    madeAt: manifest.madeAt,
    part: manifest.part > 1 || manifest.isLastPart === false ? manifest.part : undefined,
    records,
    conflicts,
    photoCount: photos.length,
    hasPhoto: name => listed.has(photoPathOf(name)),
    readPhoto: name => readChecked(listed.get(photoPathOf(name))),
  };
};
