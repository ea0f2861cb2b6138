import { selectDraft } from '../selectors';
import { checkForm, DROP_DRAFT, removeUnusedFiles, storeBatch } from '../store';

const routeNameOfDraft = state => selectDraft(state)?.route?.name;

/**
 * Keeps a page's input, `{ route, values, … }`, in case the system ends the app. There is one
 * draft, and a picker opened from a form leaves the form's in place.
 */
const keep = draft =>
  storeBatch(state =>
    [undefined, draft.route?.name].includes(routeNameOfDraft(state)) ? { local: { draft } } : null
  );

/**
 * Forgets that page's draft, and removes those of the photos taken in it that nothing saved names.
 */
const close = (routeName, takenPhotoNames) => async dispatch => {
  await dispatch(storeBatch(state => (routeNameOfDraft(state) === routeName ? DROP_DRAFT : null)));
  await dispatch(removeUnusedFiles(takenPhotoNames));
};

export const DraftActions = { keep, close, read: checkForm };
