import { CURRENT_FORMAT, isWellFormed, isWellFormedConflict, upgradeContents } from '../records';
import { inChunks, letScreenDrawIfDue, mapInSlices } from '../utilities';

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

const pauseAfter = line => line.length > LONG_LINE && letScreenDrawIfDue();

/**
 * Resolves to the `{ name, text }` of a state file with this content. A small file also names the
 * large file that it `continues`.
 */
export const writeStateFile = async (deviceId, content, sha256) => {
  const { records, conflicts = [], settledIds = [], continues } = content;
  const values = [
    { format: CURRENT_FORMAT },
    ...(continues ? [{ continues }] : []),
    ...Object.entries({ records, conflicts, settledIds }).flatMap(([key, list]) =>
      inChunks(list, RECORDS_PER_LINE).map(items => ({ [key]: items }))
    ),
  ];
  const lines = [];
  const hashes = [];
  for (const value of values) {
    const line = toAsciiJson(value);
    lines.push(line);
    hashes.push(sha256(line));
    await pauseAfter(line);
  }
  return { name: `state_${deviceId}_${checksumOf(hashes, sha256)}.jsonl`, text: lines.join('\n') };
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

const keepSound = (items, isSound) => mapInSlices(items, slice => slice.filter(isSound));

/**
 * Resolves to `{ problem }`, 'newer' or 'damaged', or to what the file holds. Records that are
 * malformed or of an unknown type are left out and make it `isPartial`; the file still has them.
 */
export const readStateFile = async (name, text, sha256) => {
  const [firstLine, ...lines] = text.split('\n');
  const format = parseLine(firstLine)?.format;
  if (!Number.isInteger(format) || format < 1) return { problem: 'damaged' };
  if (format > CURRENT_FORMAT) return { problem: 'newer' };

  const found = { records: [], conflicts: [], settledIds: [] };
  const hashes = [sha256(firstLine)];
  let continues;
  for (const line of lines) {
    const value = parseLine(line);
    const key = Object.keys(found).find(each => Array.isArray(value?.[each]));
    if (key) value[key].forEach(item => found[key].push(item));
    else if (isText(value?.continues)) continues = value.continues;
    else return { problem: 'damaged' };
    hashes.push(sha256(line));
    await pauseAfter(line);
  }

  if (checksumOf(hashes, sha256) !== STATE_FILE_NAME.exec(name)[2]) return { problem: 'damaged' };

  const upgraded = upgradeContents(format, found);
  const file = { continues, isPartial: false };
  for (const [key, isSound] of Object.entries(CHECKS)) {
    file[key] = await keepSound(upgraded[key], isSound);
    file.isPartial ||= file[key].length < upgraded[key].length;
  }
  return file;
};
