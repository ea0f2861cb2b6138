import { conflictCopyOf, isWellFormed } from '../records';
import { inChunks, letScreenDraw } from '../utilities';

const STATE_FORMAT = 1;

const RECORDS_PER_LINE = 200;
const LONG_LINE = 20000;
const STATE_FILE_NAME = /^state_(.+)_([0-9a-f]{20})\.jsonl$/;

/** The device whose state file this is, or undefined for any other file. */
export const writerOf = name => STATE_FILE_NAME.exec(name)?.[1];

const checksumOf = (lineHashes, sha256) => sha256(lineHashes.join('')).slice(0, 20);

// The Drive client sends a count of characters as the count of bytes.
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
    const parts = Object.entries({
      records,
      conflicts: conflicts.map(conflict => conflict.record),
      settledIds,
    }).flatMap(([key, list]) => inChunks(list, RECORDS_PER_LINE).map(items => ({ key, items })));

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

/**
 * Resolves to `{ problem }`, 'newer' or 'damaged', or to what the file holds. Records that this
 * version cannot vouch for are left out and make it `isPartial`; they stay in their writer's file.
 */
export const readStateFile = async (name, text, sha256) => {
  const found = { records: [], conflicts: [], settledIds: [] };
  const hashes = [];
  let isPartial = false;

  for (let start = 0; start <= text.length;) {
    const lineBreak = text.indexOf('\n', start);
    const line = text.slice(start, lineBreak < 0 ? undefined : lineBreak);
    const value = parseLine(line);
    if (start === 0) {
      if (Number.isInteger(value?.format) && value.format > STATE_FORMAT)
        return { problem: 'newer' };
      if (value?.format !== STATE_FORMAT) return { problem: 'damaged' };
    } else {
      const key = Object.keys(found).find(each => Array.isArray(value?.[each]));
      if (!key) return { problem: 'damaged' };
      const sound = value[key].filter(key === 'settledIds' ? isText : isWellFormed);
      isPartial ||= sound.length < value[key].length;
      sound.forEach(item => found[key].push(item));
    }
    hashes.push(sha256(line));
    start += line.length + 1;
    await pauseAfter(line);
  }

  if (checksumOf(hashes, sha256) !== STATE_FILE_NAME.exec(name)[2]) return { problem: 'damaged' };
  return { ...found, conflicts: found.conflicts.map(conflictCopyOf), isPartial };
};
