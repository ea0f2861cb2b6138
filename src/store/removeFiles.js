import { createAction } from '@reduxjs/toolkit';

import { fileNamesOf } from '../records';
import { selectFileNamesInUse } from '../selectors';
import { releasedFilesWith, selectReleasedFiles } from './releasedFiles';
import { storeBatch } from './storeBatch';

export const undoFilesHeld = createAction('Files/heldForUndo');

const fileNamesDroppedBy = ({ before, after }) =>
  before ? fileNamesOf(before).filter(name => !fileNamesOf(after).includes(name)) : [];

/**
 * Keeps the files that undoing these changes would put back, in place of those kept before. The
 * same picture has the same file everywhere, so discarding it on another page would remove it.
 */
export const holdFilesForUndo = changes => (dispatch, getState) => {
  const names = changes.flatMap(fileNamesDroppedBy);
  if (names.length > 0 || getState().undoFiles.length > 0) dispatch(undoFilesHeld(names));
};

const isNeeded = (state, name) =>
  selectFileNamesInUse(state).has(name) || state.undoFiles.includes(name);

/**
 * Removes each of these files that is unused. It checks one at a time, as a save may come between.
 */
export const removeUnusedFiles =
  names =>
  async (dispatch, getState, { device }) => {
    for (const name of names) {
      if (!isNeeded(getState(), name)) await device.photos.remove(name);
    }
  };

/**
 * Removes these released files if they are unused, and takes off the list every file that is gone
 * or in use. One that is in use is released again when the last record stops naming it.
 */
export const removeReleasedFiles =
  names =>
  async (dispatch, getState, { device }) => {
    if (names.length === 0) return;
    await dispatch(removeUnusedFiles(names));
    await dispatch(
      storeBatch(async state => {
        const stored = new Set(await device.photos.list());
        const isLeft = name => stored.has(name) && !selectFileNamesInUse(state).has(name);
        return { local: { releasedFiles: selectReleasedFiles(state).filter(isLeft) } };
      })
    );
  };

/**
 * Stores a picture for a record that is still to be written, and resolves to its file name. The
 * file is released first, so that the next launch removes it if the app is ended before then.
 */
export const addReleasedPicture =
  bytes =>
  (dispatch, getState, { device }) =>
    device.photos.addPicture(bytes, {
      beforeStoring: name =>
        dispatch(storeBatch(state => ({ local: releasedFilesWith(state, [name]) }))),
    });
