import { upgradeFormat1 } from './upgradeFormat1';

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

/**
 * Turns all that a database, backup or cloud file of this `format` holds into the current format.
 * `contents` is `{ records, conflicts }`, and may have `settledIds` and a `keptUndo`. Malformed items
 * are passed on, so the caller checks the result and not the input.
 */
export const upgradeContents = (format, contents) =>
  format === 1 ? fromFormat1(contents) : contents;
