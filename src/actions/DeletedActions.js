import {
  asPurged,
  asUndeleted,
  countWaiting,
  fileNamesOf,
  isPurged,
  recordKeyOf,
} from '../records';
import {
  selectAllRecords,
  selectCanEdit,
  selectDeviceId,
  selectKeysAwaitingAnswer,
  selectLocal,
  selectRecord,
  selectTable,
} from '../selectors';
import {
  commitEdits,
  deletionCopiesOf,
  LOCAL_KEYS,
  removeReleasedFiles,
  selectReleasedFiles,
  settlingBatch,
  storeBatch,
} from '../store';
import { isSameValue, UserError } from '../utilities';

const isAwaitingErasure = record => record.deleted && !isPurged(record);

/** A record that another device was editing stays until the user has said what should happen to it. */
const mayBeErasedUnasked = state => {
  const disputed = selectKeysAwaitingAnswer(state);
  return record => isAwaitingErasure(record) && !disputed.has(recordKeyOf(record));
};

/** Those of these records that are still deleted and not yet erased, as they are stored now. */
const stillDeleted = (state, records) =>
  records.map(({ type, id }) => selectRecord(state, type, id)).filter(isAwaitingErasure);

/** Takes records, each given as `{ type, id }`, out of Recently deleted. */
const bringBack = records =>
  commitEdits(state => ({
    edits: stillDeleted(state, records).map(asUndeleted),
    ...settlingBatch(state, deletionCopiesOf(state, records)),
  }));

/** Counts the time that deleted records have waited, and erases those that have waited enough. */
const purgeExpired =
  () =>
  (dispatch, getState, { device }) =>
    dispatch(
      storeBatch(state => {
        const before = selectLocal(state, LOCAL_KEYS.purgeClock);
        const waiting = selectAllRecords(state).filter(mayBeErasedUnasked(state));
        const stamp = { now: device.now(), deviceId: selectDeviceId(state) };
        const { clock, expired } = countWaiting(before, waiting, stamp);
        if (expired.length === 0 && isSameValue(before, clock)) return null;
        return { records: expired.map(asPurged), local: { purgeClock: clock } };
      })
    );

/**
 * Adds the wishes that these pieces were bought from, which keep a hidden copy of photo and notes.
 */
const withTheirWishes = (state, records) => {
  const ids = new Set(records.map(({ id }) => id));
  const wishes = selectTable('wishItem')(state).rows.filter(wish => ids.has(wish.boughtAsId));
  return records.concat(wishes.filter(mayBeErasedUnasked(state)));
};

/**
 * Erases these deleted records for good, with their files. One that came back meanwhile is spared.
 */
const eraseNow =
  records =>
  async (dispatch, getState, { device }) => {
    if (!selectCanEdit(getState(), device.now())) throw new UserError('common:readOnly');
    const releasedBefore = new Set(selectReleasedFiles(getState()));
    await dispatch(
      storeBatch(state => ({
        records: withTheirWishes(state, stillDeleted(state, records)).map(asPurged),
      }))
    );
    // Files that other edits released stay until the next launch, for their Undo.
    const own = new Set(records.flatMap(fileNamesOf));
    const isOwn = name => own.has(name) || !releasedBefore.has(name);
    await dispatch(removeReleasedFiles(selectReleasedFiles(getState()).filter(isOwn)));
    // A backup or an export that was handed over leaves a copy, which holds the erased text too.
    await device.files.clearTemporary();
  };

export const DeletedActions = { bringBack, eraseNow, purgeExpired };
