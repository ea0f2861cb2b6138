import { isWellFormed, isWellFormedConflict, mendFormat1Record, upgradeFormat1 } from '../records';
import { inChunks, letScreenDraw } from '../utilities';

const STATE_FORMAT = 2;

const RECORDS_PER_LINE = 200;
const LONG_LINE = 20000;
const STATE_FILE_NAME = /^state_(.+)_([0-9a-f]{20})\.jsonl$/;

/** The device whose state file this is, or undefined for any other file. */
export const writerOf = name => STATE_FILE_NAME.exec(name)?.[1];

const checksumOf = (lineHashes, sha256) => sha256(lineHashes.join('')).slice(0, 20);

// The Drive client declares a text's count of characters as its count of bytes, which is right only
// for ASCII.
const toAsciiJson = value =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );

const pauseAfter = line => line.length > LONG_LINE && letScreenDraw();

const holdsSameItems = (a, b) => a.length === b.length && a.every((item, at) => item === b[at]);

/**
 * Returns a function that turns `{ records, conflicts, settledIds }` into `{ name, read() }`.
 * It keeps its last lines, so one edit among 10,000 records writes one line anew.
 */
export const createStateWriter = (deviceId, sha256) => {
  const toLine = value => {
    const text = toAsciiJson(value);
    return { text, hash: sha256(text) };
  };
  let lastLines = [];

  return async ({ records, conflicts, settledIds }) => {
    const parts = Object.entries({ records, conflicts, settledIds }).flatMap(([key, list]) =>
      inChunks(list, RECORDS_PER_LINE).map(items => ({ key, items }))
    );

    const lines = [toLine({ format: STATE_FORMAT })];
    for (const { key, items } of parts) {
      const last = lastLines[lines.length];
      if (last?.key === key && holdsSameItems(last.items, items)) lines.push(last);
      else {
        lines.push({ key, items, ...toLine({ [key]: items }) });
        await pauseAfter(lines[lines.length - 1].text);
      }
    }
    lastLines = lines;

    const hashes = lines.map(line => line.hash);
    return {
      name: `state_${deviceId}_${checksumOf(hashes, sha256)}.jsonl`,
      read: () => lines.map(line => line.text).join('\n'),
    };
  };
};

const parseLine = line => {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
};

const isText = value => typeof value === 'string';

const CHECKS = { records: isWellFormed, conflicts: isWellFormedConflict, settledIds: isText };

/** Format 1 kept whole records as its conflict copies. */
const FORMAT_1_CHECKS = { ...CHECKS, conflicts: isWellFormed };

const readItems = (key, items, format) => {
  if (format > 1) return items.filter(CHECKS[key]);
  const mended = key === 'settledIds' ? items : items.map(mendFormat1Record);
  return mended.filter(FORMAT_1_CHECKS[key]);
};

/**
 * Resolves to `{ problem }`, 'newer' or 'damaged', or to what the file holds. Records that are
 * malformed or of an unknown type are left out and make it `isPartial`; the file still has them.
 */
export const readStateFile = async (name, text, sha256) => {
  const [firstLine, ...lines] = text.split('\n');
  const format = parseLine(firstLine)?.format;
  if (!Number.isInteger(format) || format < 1) return { problem: 'damaged' };
  if (format > STATE_FORMAT) return { problem: 'newer' };

  const found = { records: [], conflicts: [], settledIds: [] };
  const hashes = [sha256(firstLine)];
  let isPartial = false;
  for (const line of lines) {
    const value = parseLine(line);
    const key = Object.keys(found).find(each => Array.isArray(value?.[each]));
    if (!key) return { problem: 'damaged' };
    const sound = readItems(key, value[key], format);
    isPartial ||= sound.length < value[key].length;
    sound.forEach(item => found[key].push(item));
    hashes.push(sha256(line));
    await pauseAfter(line);
  }

  if (checksumOf(hashes, sha256) !== STATE_FILE_NAME.exec(name)[2]) return { problem: 'damaged' };
  return { ...found, ...(format === 1 && upgradeFormat1(found)), isPartial };
};
