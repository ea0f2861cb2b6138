import { Inflate, strFromU8 } from 'fflate';

import { BACKUP_LIMITS, refusal } from './backupFormat';
import { DIRECTORY_ROW, END_RECORD, LOCAL_HEADER, viewOf } from './zipLayout';

const LONGEST_COMMENT = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
// Deflate expands up to a thousandfold, so this bounds what a false size can cost.
const INFLATE_STEP = 16 * 1024;

const readExactly = async (file, offset, length) => {
  const bytes = offset + length <= file.size && (await file.read(offset, length));
  if (bytes.length !== length) throw refusal('damaged');
  return bytes;
};

const findEndRecord = async file => {
  const length = Math.min(file.size, END_RECORD.length + LONGEST_COMMENT);
  const tail = await readExactly(file, file.size - length, length);
  const view = viewOf(tail);
  for (let at = length - END_RECORD.length; at >= 0; at -= 1) {
    // A photo's bytes can match the signature by chance, so the lengths must fit the file too.
    const offset = view.getUint32(at + END_RECORD.directoryOffset, true);
    const size = view.getUint32(at + END_RECORD.directorySize, true);
    const isEnd =
      view.getUint32(at, true) === END_RECORD.signature &&
      at + END_RECORD.length + view.getUint16(at + END_RECORD.commentLength, true) <= length &&
      (offset === SEE_ZIP64 || offset + size <= file.size - length + at);
    if (isEnd) return viewOf(tail.subarray(at));
  }
  const isZip = strFromU8(await file.read(0, 2), true) === 'PK';
  throw refusal(isZip || file.size === 0 ? 'cutShort' : 'foreign');
};

/**
 * Lists a zip's entries from the directory at its end. fflate can only walk a whole file from its
 * start, guessing where entries end, and cannot tell that one was cut short.
 */
export const readZipDirectory = async file => {
  const end = await findEndRecord(file);
  const size = end.getUint32(END_RECORD.directorySize, true);
  const offset = end.getUint32(END_RECORD.directoryOffset, true);
  if (offset === SEE_ZIP64) throw refusal('repacked');
  if (size > BACKUP_LIMITS.entryBytes) throw refusal('foreign');
  const directory = await readExactly(file, offset, size);

  const entries = [];
  for (let at = 0; at < size;) {
    const row = viewOf(directory.subarray(at));
    if (
      row.byteLength < DIRECTORY_ROW.length ||
      row.getUint32(0, true) !== DIRECTORY_ROW.signature
    ) {
      throw refusal('damaged');
    }
    const short = field => row.getUint16(DIRECTORY_ROW[field], true);
    const long = field => row.getUint32(DIRECTORY_ROW[field], true);
    const nameAt = at + DIRECTORY_ROW.length;
    entries.push({
      // A backup's names are ASCII. Some Windows tools write backslashes.
      path: strFromU8(directory.subarray(nameAt, nameAt + short('nameLength')), true).replace(
        /\\/g,
        '/'
      ),
      isEncrypted: short('flags') % 2 === 1,
      method: short('method'),
      packedSize: long('packedSize'),
      size: long('size'),
      offset: long('offset'),
    });
    at = nameAt + short('nameLength') + short('extraLength') + short('commentLength');
  }
  return entries;
};

export const isReadableEntry = ({ isEncrypted, method, size, packedSize, offset }) =>
  !isEncrypted &&
  [STORED, DEFLATED].includes(method) &&
  ![size, packedSize, offset].includes(SEE_ZIP64);

const inflateTo = (size, packed) => {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate(chunk => {
    // Throws as soon as there is more than the directory declared.
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      inflater.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch {
    throw refusal('damaged');
  }
  return bytes.subarray(0, filled);
};

/** One entry's bytes. The caller has checked its sizes against the limits. */
export const readZipEntry = async (file, { method, size, packedSize, offset }) => {
  const header = viewOf(await readExactly(file, offset, LOCAL_HEADER.length));
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) throw refusal('damaged');
  const skipped =
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  const packed = await readExactly(file, offset + LOCAL_HEADER.length + skipped, packedSize);
  const bytes = method === STORED ? packed : inflateTo(size, packed);
  if (bytes.length !== size) throw refusal('damaged');
  return bytes;
};
