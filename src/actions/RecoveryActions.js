import { withReleasedFiles } from './releasedFiles';
import { storeWhenPossible } from './storeWhenPossible';

/** Drops what would bring a failing page back: the unsaved form, and the list's remembered view. */
const forgetOpenPages = () =>
  storeWhenPossible(state =>
    withReleasedFiles(state, { local: { draft: null, jewelryView: null } })
  );

export const RecoveryActions = { forgetOpenPages };
