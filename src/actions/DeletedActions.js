import { asPurged, countWaiting, fileNamesOf, isPurged } from '../records';
import {
  selectAllRecords,
  selectCanEdit,
  selectLocal,
  selectRecord,
  selectTable,
} from '../selectors';
import { isSameValue, UserError } from '../utilities';
import { commitEdits } from './commitEdits';
import { storeBatch } from './storeBatch';
import { selectReleasedFiles } from './releasedFiles';
import { removeReleasedFiles } from './removeUnusedPhotos';

const isWaiting = record => record.deleted && !isPurged(record);

/** Those of these records that are still deleted and not yet erased, as they are stored now. */
const stillWaiting = (state, records) =>
  records.map(({ type, id }) => selectRecord(state, type, id)).filter(isWaiting);

const bringBack = records =>
  commitEdits(state => stillWaiting(state, records).map(record => ({ ...record, deleted: false })));

/** Counts the time that deleted records have waited, and erases those that have waited enough. */
const purgeExpired =
  () =>
  (dispatch, getState, { device }) =>
    dispatch(
      storeBatch(state => {
        const before = selectLocal(state, 'purgeClock');
        const waiting = selectAllRecords(state).filter(isWaiting);
        const { clock, expired } = countWaiting(before, waiting, device.now());
        if (expired.length === 0 && isSameValue(before, clock)) return null;
        return { records: expired.map(asPurged), local: { purgeClock: clock } };
      })
    );

/** With the wishes that these pieces fulfilled, which hold the same photo and notes out of sight. */
const withTheirWishes = (state, records) => {
  const ids = new Set(records.map(({ id }) => id));
  const wishes = selectTable('wishItem')(state).rows.filter(wish => ids.has(wish.boughtAsId));
  return records.concat(wishes.filter(isWaiting));
};

/** Erases these deleted records for good, with their files. One that came back meanwhile is spared. */
const eraseNow =
  records =>
  async (dispatch, getState, { device }) => {
    if (!selectCanEdit(getState(), device.now())) throw new UserError('common:readOnly');
    const releasedBefore = new Set(selectReleasedFiles(getState()));
    await dispatch(
      storeBatch(state => ({
        records: withTheirWishes(state, stillWaiting(state, records)).map(asPurged),
      }))
    );
    // Files that other edits let go of stay until the next launch, for their Undo.
    const own = new Set(records.flatMap(fileNamesOf));
    const isOwn = name => own.has(name) || !releasedBefore.has(name);
    await dispatch(removeReleasedFiles(selectReleasedFiles(getState()).filter(isOwn)));
  };

export const DeletedActions = { bringBack, eraseNow, purgeExpired };
