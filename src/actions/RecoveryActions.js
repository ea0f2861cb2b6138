import { withReleasedFiles } from './releasedFiles';
import { mendRecords } from './repairs';
import { storeWhenPossible } from './storeWhenPossible';

/** Clears what would make a page fail again: malformed records, the draft and the list's view. */
const clearCauses = () => async dispatch => {
  await dispatch(mendRecords());
  const local = { draft: null, jewelryView: null };
  await dispatch(storeWhenPossible(state => withReleasedFiles(state, { local })));
};

export const RecoveryActions = { clearCauses, mendRecords };
