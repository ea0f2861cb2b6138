import { cellsOf, changedCells, DELETED_CELL, describeCell, stampOfCell } from './cells';
import { baseOf, DEFAULT_STAMP, isPurged, isWeak, latestStampOf, WEAK } from './stamps';

/** Copying all but a few keys is slow, so it is done only for a record that has them. */
const withoutCellStamps = ({ base, stamps, erased, ...content }) => content;

/** Stamps a record later than its previous version, even if the clock has been set back. */
const withLatestStamp = (record, previous, { now, deviceId }) => {
  const updatedAt = previous ? Math.max(now, previous.updatedAt + 1) : now;
  const content =
    record.base || record.stamps || record.erased ? withoutCellStamps(record) : record;
  return {
    ...content,
    createdAt: previous?.createdAt ?? record.createdAt ?? now,
    updatedAt,
    updatedBy: deviceId,
    seen: { ...previous?.seen, [deviceId]: updatedAt },
    deleted: record.deleted === true,
    ...(previous?.erased && { erased: previous.erased }),
  };
};

/** Marks these cells of `record` as written on this device. `stamp` is `{ now, deviceId }`. */
export const stampCells = (record, previous, names, stamp) => {
  const next = withLatestStamp(record, previous, stamp);
  const written = names.map(name => [name, latestStampOf(next)]);
  const stamps = { ...previous.stamps, ...Object.fromEntries(written) };
  return { ...next, base: baseOf(previous), stamps };
};

const stampCreation = (record, previous, stamp) => {
  const next = withLatestStamp(record, previous, stamp);
  if (!stamp.isImport) return next;
  const latest = latestStampOf(next);
  // An import's weak stamp loses to any deletion, so importing over one needs an ordinary stamp.
  const revival = previous?.stamps && { stamps: { [DELETED_CELL]: latest } };
  return { ...next, base: [...latest, WEAK], ...revival };
};

/**
 * The lists to which a removed row has been added again. Their order is stamped too, or another
 * device's order would put the row back in its old place.
 */
const listsWithReturningRows = (previous, names) =>
  names.flatMap(name => {
    const { fields, isRow } = describeCell(previous.type, name);
    if (!isRow || !previous.stamps?.[name]) return [];
    return cellsOf(previous, [fields[0].key]).has(name) ? [] : fields[0].key;
  });

export const isCreation = previous => !previous || isPurged(previous);

/**
 * Marks a change made on this device, from the record as it should become and as it is stored.
 * Gives `previous` itself if nothing differs. With `stamp.isImport`, a new record gets a weak
 * stamp, which loses to every ordinary edit.
 */
export const stampRecord = (record, previous, stamp) => {
  if (isCreation(previous)) {
    return previous && record.deleted ? previous : stampCreation(record, previous, stamp);
  }
  const names = changedCells(previous, record);
  if (names.length === 0) return previous;
  return stampCells(record, previous, names.concat(listsWithReturningRows(previous, names)), stamp);
};

/**
 * Stamps a record that changes only because another did, such as a piece whose location is deleted.
 * A field that this clears keeps its old stamp, so the blank replaces that one value on every device,
 * and loses to any newer value.
 */
export const stampSideEffect = (record, previous, stamp) => {
  const next = stampRecord(record, previous, stamp);
  const kept = changedCells(previous, record)
    .filter(name => name !== DELETED_CELL)
    .map(name => {
      const earlier = stampOfCell(previous, name, cellsOf(previous).get(name));
      // Under a weak stamp a blank would lose to the imported value.
      return [name, isWeak(earlier) ? DEFAULT_STAMP : earlier];
    });
  return kept.length > 0
    ? { ...next, stamps: { ...next.stamps, ...Object.fromEntries(kept) } }
    : next;
};
