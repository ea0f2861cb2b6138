import { fileNamesOf } from '../records';
import { selectConflicts, selectLocal, selectRecord } from '../selectors';
import { isStoredFileName } from '../utilities';
import { canNameFiles, LOCAL_KEYS } from './localKeys';

const NONE = [];

/**
 * A file is released when a write stops naming it. The app removes by itself only released files
 * that nothing else names, so a record that is lost or unreadable never costs its photos.
 */
export const selectReleasedFiles = state => selectLocal(state, LOCAL_KEYS.releasedFiles) ?? NONE;

/**
 * Searches the value's JSON, as each local value has its own shape and a damaged one may have any.
 */
const fileNamesInLocal = value =>
  [...JSON.stringify(value ?? null).matchAll(/"fileName":"([^"]+)"/g)]
    .map(([, name]) => name)
    .filter(isStoredFileName);

/** The local value that lists these files as released too. */
export const releasedFilesWith = (state, names) => ({
  releasedFiles: [...new Set([...selectReleasedFiles(state), ...names])],
});

/** Makes a batch also list the files that it releases, so that both are in one transaction. */
export const withReleasedFiles = (state, batch) => {
  const { records = [], droppedConflictIds = [], local = {} } = batch;
  const keys = Object.keys(local).filter(canNameFiles);
  const dropped = new Set(droppedConflictIds);
  const namesBefore = [
    ...records.flatMap(({ type, id }) => selectRecord(state, type, id) ?? []),
    ...selectConflicts(state).flatMap(({ id, record }) => (dropped.has(id) ? record : [])),
  ]
    .flatMap(fileNamesOf)
    .concat(keys.flatMap(key => fileNamesInLocal(selectLocal(state, key))));
  if (namesBefore.length === 0) return batch;

  const namesAfter = new Set([
    ...records.flatMap(fileNamesOf),
    ...keys.flatMap(key => fileNamesInLocal(local[key])),
  ]);
  const released = namesBefore.filter(name => !namesAfter.has(name));
  if (released.length === 0) return batch;
  return { ...batch, local: { ...local, ...releasedFilesWith(state, released) } };
};
