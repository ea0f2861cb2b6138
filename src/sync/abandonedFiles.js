import { DAY_MS } from '../utilities';
import { writerOf } from './stateFile';

const ABANDONED_AFTER_MS = 30 * DAY_MS;

/**
 * Gives `since`, when each of these files of other devices was first seen, and the `abandoned`
 * ones, which have not changed for 30 days. A name includes its file's checksum, so any change
 * renames it.
 */
export const noteUnchangedFiles = (names, knownSince, { now, deviceId }) => {
  const others = names.filter(name => writerOf(name) !== deviceId);
  const since = Object.fromEntries(
    others.map(name => [name, Math.min(knownSince?.[name] ?? now, now)])
  );
  return { since, abandoned: others.filter(name => now - since[name] >= ABANDONED_AFTER_MS) };
};
