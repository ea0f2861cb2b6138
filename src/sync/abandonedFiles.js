import { DAY_MS } from '../utilities';
import { writerOf } from './stateFile';

const ABANDONED_AFTER_MS = 30 * DAY_MS;

/**
 * Notes `since` when this device has known each of these files of other devices, and which are
 * `abandoned`. A name holds its file's checksum, so a name that stays is a file that is unchanged.
 */
export const noteUnchangedFiles = (names, knownSince, { now, deviceId }) => {
  const others = names.filter(name => writerOf(name) !== deviceId);
  const since = Object.fromEntries(
    others.map(name => [name, Math.min(knownSince?.[name] ?? now, now)])
  );
  return { since, abandoned: others.filter(name => now - since[name] >= ABANDONED_AFTER_MS) };
};
