import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { translate } from '../../localization';
import { CURRENT_FORMAT, fileNamesOfAll } from '../../records';
import {
  groupInto,
  inChunks,
  isPhotoName,
  letScreenDraw,
  localDayOf,
  UserError,
} from '../../utilities';
import { stopIfCancelled } from '../stopIfCancelled';
import { BACKUP_LIMITS, FORMAT_NAME, MANIFEST_PATH, MEGABYTE } from './backupFormat';
import { createZipWriter } from './zipWriter';

// Small enough to write and to parse between two frames.
const SLICE_CHARACTERS = 128 * 1024;
const RECORDS_PER_CHECK = 1000;
// What each entry adds to the manifest and the zip's directory, at most.
const LISTING_BYTES = 500;

/** The entry of each stored file that the contents name, as `{ name, path }`. */
const fileEntriesOf = ({ records, conflicts, waitingPhotos = [] }) => {
  const papers = new Set(records.flatMap(record => record.papers ?? []).map(row => row.fileName));
  const names = [
    ...fileNamesOfAll(records, conflicts),
    ...waitingPhotos.map(photo => photo.fileName),
  ];
  return [...new Set(names)].map(name => ({
    name,
    path: `${papers.has(name) || !isPhotoName(name) ? 'papers' : 'photos'}/${name}`,
  }));
};

const checkRecordBytes = (count, limits) => {
  if (count > limits.recordBytes) {
    throw new UserError('backup:tooMuchText', { limit: limits.recordBytes / MEGABYTE });
  }
};

/** Refuses too much text before anything is written. A character takes at least one byte. */
const checkTextSize = async ({ records, conflicts }, limits) => {
  let characters = 0;
  for (const chunk of inChunks(records.concat(conflicts), RECORDS_PER_CHECK)) {
    characters += JSON.stringify(chunk).length;
    checkRecordBytes(characters, limits);
    await letScreenDraw();
  }
};

/** Writes `items` as numbered JSON lists, one item to a line. */
const writeSlices = async (add, stem, items) => {
  for (let next = 0, number = 1; next < items.length; number += 1) {
    const lines = [];
    for (let length = 0; next < items.length && length < SLICE_CHARACTERS; next += 1) {
      const line = JSON.stringify(items[next]);
      lines.push(line);
      length += line.length;
    }
    const path = `${stem}-${String(number).padStart(4, '0')}.json`;
    await add(path, utf8fromStringLoose(`[\n${lines.join(',\n')}\n]\n`));
    await letScreenDraw();
  }
};

/** Writes every record, then files off the end of `waiting` for as long as they fit. */
const writePart = async (file, contents, context) => {
  const { records, conflicts, waitingPhotos = [], waiting, manifestStart } = contents;
  const { device, limits, signal, onFile } = context;
  const zip = createZipWriter(file, manifestStart.madeAt);
  const files = {};
  const add = async (path, bytes) => {
    stopIfCancelled(signal);
    files[path] = device.hashing.sha256(bytes);
    await zip.add(path, bytes);
  };
  const hasRoomFor = bytes =>
    zip.entriesWritten() + 2 <= limits.entries &&
    zip.bytesWritten() + bytes.length + (zip.entriesWritten() + 2) * LISTING_BYTES <=
      limits.fileBytes;

  await zip.add('README.txt', utf8fromStringLoose(translate('backup:readme')));
  for (const [type, group] of groupInto(records, record => record.type)) {
    await writeSlices(add, `records/${type}`, group);
  }
  await writeSlices(add, 'conflicts/copies', conflicts);
  await writeSlices(add, 'queue/photos', waitingPhotos);
  checkRecordBytes(zip.bytesWritten(), limits);

  while (waiting.length > 0) {
    const { name, path } = waiting[waiting.length - 1];
    const bytes = await device.photos.readBytes(name);
    const isUsable = !!bytes && bytes.length <= limits.entryBytes;
    if (isUsable && !hasRoomFor(bytes)) break;
    if (isUsable) await add(path, bytes);
    waiting.pop();
    onFile(isUsable);
  }

  const manifest = { ...manifestStart, isLastPart: waiting.length === 0, files };
  await zip.add(MANIFEST_PATH, utf8fromStringLoose(JSON.stringify(manifest, null, 2)));
  await zip.finish();
};

/**
 * Writes `{ records, conflicts, waitingPhotos }` and their files, and asks the user to save the zip.
 * Files that do not fit go in further parts, each with all the records. Resolves to null if a part
 * is not saved.
 */
export const deliverBackup = async (contents, device, task) => {
  const { signal, onProgress, maySave, limits = BACKUP_LIMITS } = task;
  const madeAt = device.now();
  await checkTextSize(contents, limits);
  const waiting = fileEntriesOf(contents).reverse();
  const fileCount = waiting.length;
  let missingFiles = 0;
  const onFile = isWritten => {
    if (!isWritten) missingFiles += 1;
    onProgress?.(1 - waiting.length / fileCount);
  };

  let part = 0;
  do {
    part += 1;
    const name = `jewelry-backup-${localDayOf(madeAt)}${part > 1 ? `-part-${part}` : ''}.zip`;
    const { appVersion } = device;
    const manifestStart = {
      format: FORMAT_NAME,
      version: CURRENT_FORMAT,
      madeAt,
      appVersion,
      part,
    };
    const file = await device.files.create(name);
    try {
      await writePart(
        file,
        { ...contents, waiting, manifestStart },
        { device, limits, signal, onFile }
      );
      if (!(await maySave()) || !(await file.save('application/zip'))) return null;
    } finally {
      await file.discard();
    }
  } while (waiting.length > 0);
  return { madeAt, parts: part, missingFiles };
};
