import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import {
  CURRENT_FORMAT,
  isPortablePhoto,
  isWellFormed,
  isWellFormedConflict,
  recordKeyOf,
  upgradeContents,
} from '../../records';
import { letScreenDraw, forEachSlice } from '../../utilities';
import { stopIfCancelled } from '../stopIfCancelled';
import {
  BACKUP_LIMITS,
  FILE_FOLDERS,
  folderOf,
  FORMAT_NAME,
  MANIFEST_PATH,
  MEGABYTE,
  refusal,
} from './backupFormat';
import { isReadableEntry, readZipDirectory, readZipEntry } from './zipReader';

const LEAVES_ITS_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
// A backup that was unzipped and zipped again usually sits inside one folder.
const MANIFEST_IN_ANY_FOLDER = /^((?:\.\/)?(?:[^/]+\/)?)backup\.json$/;

const LIST_FOLDERS = ['records', 'conflicts', 'queue'];

const checkEach = (items, isSound) =>
  forEachSlice(items, slice => {
    if (!slice.every(isSound)) throw refusal('badRecord');
  });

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
  if (manifest.version > CURRENT_FORMAT) throw refusal('newer');
  const isSound =
    Number.isInteger(manifest.version) &&
    manifest.version >= 1 &&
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
  // The manifest has no checksum, so a list of records that it leaves out is taken as damage.
  const isUnlisted = path => LIST_FOLDERS.includes(folderOf(path)) && !listed.has(path);
  if ([...entries.keys()].some(isUnlisted)) throw refusal('damaged');
  const all = [...listed.values()];
  checkTotalSize(all, BACKUP_LIMITS.fileBytes);
  checkTotalSize(
    all.filter(({ folder }) => LIST_FOLDERS.includes(folder)),
    BACKUP_LIMITS.recordBytes
  );
  return listed;
};

/**
 * Checks a picked file from end to end, and gives its records, conflict copies and waiting photos. Photos and
 * papers stay in the file, so `readFile` works only while it is open. Any fault rejects
 * with the reason.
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

  const found = { records: [], conflicts: [], queue: [] };
  const storedFiles = new Map();
  let checked = 0;
  for (const [path, entry] of listed) {
    stopIfCancelled(signal);
    const bytes = await readChecked(entry);
    if (FILE_FOLDERS.includes(entry.folder)) storedFiles.set(path.split('/')[1], entry);
    else {
      const items = parseJson(bytes);
      if (!Array.isArray(items)) throw refusal('badRecord');
      items.forEach(item => found[entry.folder].push(item));
      await letScreenDraw();
    }
    checked += 1;
    onProgress?.(checked / listed.size);
  }
  const { records, conflicts } = upgradeContents(manifest.version, found);
  await checkEach(records, isWellFormed);
  await checkEach(conflicts, isWellFormedConflict);
  await checkEach(found.queue, isPortablePhoto);
  const keys = new Set();
  await forEachSlice(records, slice => slice.forEach(record => keys.add(recordKeyOf(record))));
  if (keys.size < records.length) throw refusal('badRecord');

  return {
    madeAt: manifest.madeAt,
    part: manifest.part > 1 || manifest.isLastPart === false ? manifest.part : undefined,
    records,
    conflicts,
    waitingPhotos: found.queue,
    fileNames: [...storedFiles.keys()],
    folderOfFile: name => storedFiles.get(name)?.folder,
    readFile: name => readChecked(storedFiles.get(name)),
  };
};
