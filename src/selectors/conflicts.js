import { createSelector } from '@reduxjs/toolkit';

import { isDeletionCopy, isImportedCopy, keysAwaitingAnswer, recordKeyOf } from '../records';
import { groupInto } from '../utilities';
import { selectConflicts } from './records';

/**
 * The copies to ask the user about. Deletions come first, once for each record, and the values from
 * spreadsheets come last, as there may be many of them.
 */
export const selectShownConflicts = createSelector([selectConflicts], conflicts => {
  const deletions = groupInto(conflicts.filter(isDeletionCopy), copy => recordKeyOf(copy.record));
  const others = conflicts.filter(copy => !isDeletionCopy(copy));
  return [
    ...[...deletions.values()].map(copies => copies.at(-1)),
    ...others.filter(copy => !isImportedCopy(copy)),
    ...others.filter(isImportedCopy),
  ];
});

export const selectImportedConflicts = createSelector([selectConflicts], conflicts =>
  conflicts.filter(isImportedCopy)
);

/** The keys of the deleted records that another device was editing. */
export const selectKeysAwaitingAnswer = createSelector([selectConflicts], keysAwaitingAnswer);
