import { mendRecords, storeBatch } from '../store';

/** Clears what would make a page fail again: malformed records, the draft and the list's view. */
const clearCauses = () => async dispatch => {
  await dispatch(mendRecords());
  await dispatch(storeBatch({ local: { draft: null, jewelryView: null } }, { mayDefer: true }));
};

export const RecoveryActions = { clearCauses, mendRecords };
