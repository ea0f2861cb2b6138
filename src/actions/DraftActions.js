import { selectDraft } from '../selectors';
import { storeBatch, storeLocal } from './commitEdits';
import { removeUnusedPhotos } from './removeUnusedPhotos';
import { DROP_DRAFT } from './saveForm';

/** Keeps an open form, `{ route, id, values, opened }`, in case the system ends the app. */
const keep = draft => storeLocal({ draft });

/** Forgets the form, and removes those of the photos taken in it that nothing saved names. */
const close = takenPhotoNames => async dispatch => {
  await dispatch(storeBatch(state => (selectDraft(state) ? DROP_DRAFT : null)));
  await dispatch(removeUnusedPhotos(takenPhotoNames));
};

export const DraftActions = { keep, close };
