import { isDeletionCopy, recordKeyOf } from '../records';
import { selectConflicts, selectSettledIds } from '../selectors';

/** The copies that say that one of these records was edited while another device deleted it. */
export const deletionCopiesOf = (state, records) => {
  const keys = new Set(records.map(recordKeyOf));
  return selectConflicts(state).filter(
    copy => isDeletionCopy(copy) && keys.has(recordKeyOf(copy.record))
  );
};

/**
 * The batch that settles conflict copies. Their ids are stored and synced, so that they leave every
 * device for good. One answer about a deletion settles all the copies of that deletion.
 */
export const settlingBatch = (state, copies) => {
  if (copies.length === 0) return {};
  const deleted = copies.filter(isDeletionCopy).map(({ record }) => record);
  const ids = [...copies, ...deletionCopiesOf(state, deleted)].map(({ id }) => id);
  return {
    droppedConflictIds: [...new Set(ids)],
    local: { settledIds: [...new Set([...selectSettledIds(state), ...ids])] },
  };
};
