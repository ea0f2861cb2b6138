import { upgradeFormat1 } from './upgradeFormat1';
import { upgradeFormat2 } from './upgradeFormat2';

/** The format of the database, backups and cloud files that this version writes. */
export const CURRENT_FORMAT = 3;

/** Format 1 kept the whole record that lost, in a cloud file by itself and elsewhere as `record`. */
const fromFormat1 = contents => ({
  ...contents,
  ...upgradeFormat1({
    records: contents.records,
    conflicts: contents.conflicts.map(conflict => conflict?.record ?? conflict),
  }),
});

/** Each takes the contents of one format to the next, starting from format 1. */
const UPGRADES = [fromFormat1, upgradeFormat2];

/**
 * Turns all that a database, backup or cloud file of this `format` holds into the current format.
 * `contents` is `{ records, conflicts }`, and may have `settledIds` and a `keptUndo`. Malformed items
 * are passed on, so the caller checks the result and not the input.
 */
export const upgradeContents = (format, contents) =>
  UPGRADES.slice(format - 1).reduce((upgraded, upgrade) => upgrade(upgraded), contents);
