import { fileNamesOf } from '../records';
import { selectConflicts, selectLocal, selectRecord } from '../selectors';
import { isStoredFileName } from '../utilities';

const NONE = [];

/** The files that something let go of. Only these are ever tidied away, and only if unused. */
export const selectReleasedFiles = state => selectLocal(state, 'releasedFiles') ?? NONE;

/** A draft or a queue holds its rows in a shape of its own, which after a fault may be any. */
const fileNamesInLocal = value =>
  [...JSON.stringify(value ?? null).matchAll(/"fileName":"([^"]+)"/g)]
    .map(([, name]) => name)
    .filter(isStoredFileName);

/** The `local` change that adds these names to the list. */
export const releasing = (state, names) => ({
  releasedFiles: [...new Set([...selectReleasedFiles(state), ...names])],
});

/** Adds to a batch the names that it lets go of, so that they are noted in the same transaction. */
export const withReleasedFiles = (state, batch) => {
  const { records = [], droppedConflictIds = [], local = {} } = batch;
  if (batch.isWipe) return batch;
  const dropped = new Set(droppedConflictIds);
  const namesBefore = [
    ...records.flatMap(({ type, id }) => selectRecord(state, type, id) ?? []),
    ...selectConflicts(state).flatMap(({ id, record }) => (dropped.has(id) ? record : [])),
  ]
    .flatMap(fileNamesOf)
    .concat(Object.keys(local).flatMap(key => fileNamesInLocal(selectLocal(state, key))));
  if (namesBefore.length === 0) return batch;

  const namesAfter = new Set([...records.flatMap(fileNamesOf), ...fileNamesInLocal(local)]);
  const released = namesBefore.filter(name => !namesAfter.has(name));
  if (released.length === 0) return batch;
  return { ...batch, local: { ...local, ...releasing(state, released) } };
};
