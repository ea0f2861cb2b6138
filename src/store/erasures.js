import { isErasedCopy, isPurged, recordKeyOf } from '../records';
import {
  selectConflicts,
  selectDraft,
  selectKeptUndo,
  selectPhotoQueue,
  selectRecord,
} from '../selectors';

/**
 * The changes that clear these erased records from the draft, the kept Undo and the photo queue.
 */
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

/** Makes a batch that erases a record also remove that record's conflict copies, draft and Undo. */
export const withErasures = (state, batch) => {
  const erased = batch.records?.filter(record => record.erased || isPurged(record)) ?? [];
  if (erased.length === 0) return batch;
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
