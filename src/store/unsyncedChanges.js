import { CURRENCY_SETTING_ID, fileNamesOf, isPurged, recordKeyOf } from '../records';
import { selectConflicts, selectLocal, selectRecord, selectSettledIds } from '../selectors';
import { isSameValue } from '../utilities';
import { LOCAL_KEYS } from './localKeys';

// Each write notes what it changed, in its own transaction, so that sync need not search the
// collection. Without a note sync looks at everything, so dropping one is always safe.

/** A longer note is dropped, as every save would have to store it again. */
const LONGEST_NOTE = 500;

export const NO_CHANGES = { recordKeys: [], conflictIds: [], settledIds: [] };

const areLists = note => Object.keys(NO_CHANGES).every(key => Array.isArray(note?.[key]));

/**
 * What has changed since this device's large cloud file was written, with `hasDroppedFile` if a
 * record has stopped naming a photo or a paper. It is undefined if that file must be written anew.
 */
export const selectSyncChanges = state => {
  const changes = selectLocal(state, LOCAL_KEYS.syncChanges);
  return areLists(changes) ? changes : undefined;
};

/** The files that may be missing here or in the cloud. It is undefined if any may be. */
export const selectUncheckedFiles = state => {
  const names = selectLocal(state, LOCAL_KEYS.syncUncheckedFiles);
  return Array.isArray(names) ? names : undefined;
};

export const uncheckedFilesNote = names => (names.length > LONGEST_NOTE ? null : names);

const union = (list, added) => [...new Set([...list, ...added])];

const lacking = (names, others) => {
  const known = new Set(others);
  return names.filter(name => !known.has(name));
};

/** An erasure must leave the large file, and all amounts in that file depend on the currency. */
const outdatesLargeFile = (before, after) =>
  !!before &&
  ((after.type === 'setting' && after.id === CURRENCY_SETTING_ID) ||
    (!isPurged(before) && (isPurged(after) || !isSameValue(before.erased, after.erased))));

const changesAfter = (state, changes, batch, hasDroppedFile) => {
  const { records = [], keptConflicts = [], local } = batch;
  if (records.some(after => outdatesLargeFile(selectRecord(state, after.type, after.id), after))) {
    return null;
  }
  const settledIds = local?.settledIds ? lacking(local.settledIds, selectSettledIds(state)) : [];
  const copyIds = keptConflicts.map(({ id }) => id);
  const lists = {
    recordKeys: union(changes.recordKeys, records.map(recordKeyOf)),
    conflictIds: union(changes.conflictIds, copyIds),
    settledIds: union(changes.settledIds, settledIds),
  };
  if (Object.values(lists).some(list => list.length > LONGEST_NOTE)) return null;
  return { ...changes, ...lists, ...(hasDroppedFile && { hasDroppedFile }) };
};

const fileNamesAround = (state, { records = [], keptConflicts = [], droppedConflictIds = [] }) => {
  const dropped = new Set(droppedConflictIds);
  const copies = dropped.size > 0 ? selectConflicts(state).filter(({ id }) => dropped.has(id)) : [];
  const stored = records.flatMap(({ type, id }) => selectRecord(state, type, id) ?? []);
  const namesIn = (list, conflicts) =>
    list.concat(conflicts.map(({ record }) => record)).flatMap(fileNamesOf);
  return { before: namesIn(stored, copies), after: namesIn(records, keptConflicts) };
};

/** Makes a batch also note what it gives sync to do. */
export const withUnsyncedChanges = (state, batch) => {
  const [changes, unchecked] = [selectSyncChanges(state), selectUncheckedFiles(state)];
  if (batch.replacesEverything || (!changes && !unchecked)) return batch;

  const notes = { syncChanges: null, syncUncheckedFiles: null };
  if (!(batch.records?.length > LONGEST_NOTE)) {
    const { before, after } = fileNamesAround(state, batch);
    const hasDroppedFile = lacking(before, after).length > 0;
    notes.syncChanges = changes ? changesAfter(state, changes, batch, hasDroppedFile) : null;
    notes.syncUncheckedFiles = unchecked
      ? uncheckedFilesNote(union(unchecked, lacking(after, before)))
      : null;
  }
  const changed = Object.entries(notes).filter(
    ([key, note]) => !isSameValue(note ?? undefined, selectLocal(state, key))
  );
  if (changed.length === 0) return batch;
  return { ...batch, local: { ...Object.fromEntries(changed), ...batch.local } };
};
