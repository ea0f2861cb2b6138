import { readForm } from '../records';
import { selectDraft } from '../selectors';
import { DROP_DRAFT, readingContext, removeUnusedFiles, storeBatch } from '../store';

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

/** What saving a form would read from it, as `readForm` gives that. It stores nothing. */
const read =
  (fields, form) =>
  (dispatch, getState, { device }) =>
    readForm(fields, form, readingContext(device, getState()));

export const DraftActions = { keep, close, read };
