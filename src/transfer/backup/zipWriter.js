import { zipSync } from 'fflate';

import { DIRECTORY_ROW, END_RECORD, viewOf } from './zipLayout';

// Zip dates run from 1980 to 2099, and a wrong clock must not prevent a backup.
const withinZipDates = instant => Math.min(Math.max(instant, Date.UTC(1981, 0)), Date.UTC(2098, 0));

/**
 * Appends uncompressed entries to `file`, holding one at a time. fflate's own stream puts each
 * size after its data, which Java's and other streaming readers refuse for such entries. So fflate
 * packs each as an archive of its own, and their directories are joined at the end.
 */
export const createZipWriter = (file, madeAt) => {
  const rows = [];
  let offset = 0;

  const add = async (path, bytes) => {
    const single = zipSync({ [path]: bytes }, { level: 0, mtime: withinZipDates(madeAt) });
    const endAt = single.length - END_RECORD.length;
    const rowAt = viewOf(single).getUint32(endAt + END_RECORD.directoryOffset, true);
    const row = single.slice(rowAt, endAt);
    viewOf(row).setUint32(DIRECTORY_ROW.offset, offset, true);
    rows.push(row);
    offset += rowAt;
    await file.append(single.subarray(0, rowAt));
  };

  const finish = async () => {
    const endAt = rows.reduce((sum, row) => sum + row.length, 0);
    const directory = new Uint8Array(endAt + END_RECORD.length);
    let at = 0;
    rows.forEach(row => {
      directory.set(row, at);
      at += row.length;
    });
    const end = viewOf(directory.subarray(endAt));
    end.setUint32(0, END_RECORD.signature, true);
    end.setUint16(END_RECORD.entriesOnDisk, rows.length, true);
    end.setUint16(END_RECORD.entries, rows.length, true);
    end.setUint32(END_RECORD.directorySize, endAt, true);
    end.setUint32(END_RECORD.directoryOffset, offset, true);
    await file.append(directory);
  };

  return { add, finish, bytesWritten: () => offset, entriesWritten: () => rows.length };
};
