import { createSelector } from '@reduxjs/toolkit';

import { deletedAtOf, isKeptWhenDeleted, isPurged, RECORD_TYPES } from '../records';
import { selectTable } from './records';

// A wish that was bought is stored as deleted, but it became a piece and is not listed.
const isListed = record => record.deleted && !isPurged(record) && !record.boughtAsId;

/** The pieces, looks and wishes that were deleted and can still be brought back, latest first. */
export const selectRecentlyDeleted = createSelector(
  RECORD_TYPES.filter(isKeptWhenDeleted).map(selectTable),
  (...tables) =>
    tables
      .flatMap(({ rows }) => rows.filter(isListed))
      .sort((a, b) => deletedAtOf(b) - deletedAtOf(a))
);
