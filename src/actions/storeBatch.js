import { createAction } from '@reduxjs/toolkit';

import { isErasedCopy, isPurged, isWellFormed, recordKeyOf } from '../records';
import {
  selectConflicts,
  selectDraft,
  selectKeptUndo,
  selectPhotoQueue,
  selectRecord,
} from '../selectors';
import { UserError } from '../utilities';
import { withReleasedFiles } from './releasedFiles';

export const batchStored = createAction('Records/stored');

/** The draft, the kept Undo and the photo queue, without what they hold of these erased records. */
const localWithout = (state, purged) => {
  const keys = new Set(purged.map(recordKeyOf));
  const [draft, undo] = [selectDraft(state), selectKeptUndo(state)];
  const isDrafted = ({ id }) => id === draft?.id || id === draft?.route?.params?.id;
  const steps = undo?.steps.filter(step => !keys.has(recordKeyOf(step)));
  const queue = selectPhotoQueue(state);
  const photos = queue.photos.filter(({ pieceId }) => !keys.has(`jewelry/${pieceId}`));
  return {
    ...(photos.length < queue.photos.length && { photoQueue: { ...queue, photos } }),
    ...(purged.some(record => record.type !== 'travelItem' && isDrafted(record)) && {
      draft: null,
    }),
    ...(steps?.length < undo?.steps.length && {
      keptUndo: steps.length > 0 ? { ...undo, steps } : null,
    }),
  };
};

/** An erased record takes its conflict copies, its draft and its Undo data with it. */
const withErasures = (state, batch) => {
  const erased = batch.records?.filter(record => record.erased || isPurged(record)) ?? [];
  if (erased.length === 0 || batch.isWipe) return batch;
  const byKey = new Map(erased.map(record => [recordKeyOf(record), record]));
  const droppedIds = [...selectConflicts(state), ...(batch.keptConflicts ?? [])]
    .filter(copy => {
      const record = byKey.get(recordKeyOf(copy.record));
      return record && isErasedCopy(copy, record);
    })
    .map(({ id }) => id);
  const hadContent = ({ type, id }) => {
    const stored = selectRecord(state, type, id);
    return !!stored && !isPurged(stored);
  };
  return {
    ...batch,
    droppedConflictIds: [...(batch.droppedConflictIds ?? []), ...droppedIds],
    local: { ...localWithout(state, erased.filter(isPurged).filter(hadContent)), ...batch.local },
  };
};

/**
 * Stores the batch that `build(state)` returns, without stamping it, then updates the store. Every
 * write goes through here, and no other runs between `build` and the update.
 */
export const storeBatch =
  (build, { onProgress } = {}) =>
  (dispatch, getState, { database }) =>
    database.exclusively(async () => {
      const built = await build(getState());
      if (!built) return built;
      if (built.records?.every(isWellFormed) === false) throw new UserError('sync:malformed');
      const batch = withReleasedFiles(getState(), withErasures(getState(), built));
      await database.commit(batch, { onProgress });
      dispatch(batchStored(batch));
      return batch;
    });

export const storeLocal = local => storeBatch(() => ({ local }));
