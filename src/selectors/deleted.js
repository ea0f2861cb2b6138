import { createSelector } from '@reduxjs/toolkit';

import { isKeptWhenDeleted, isPurged, RECORD_TYPES } from '../records';
import { selectTable } from './records';

// A wish that she bought became a piece; she did not delete it.
const isListed = record => record.deleted && !isPurged(record) && !record.boughtAsId;

/** The pieces, looks and wishes that she deleted and can still bring back, latest first. */
export const selectRecentlyDeleted = createSelector(
  RECORD_TYPES.filter(isKeptWhenDeleted).map(selectTable),
  (...tables) =>
    tables.flatMap(({ rows }) => rows.filter(isListed)).sort((a, b) => b.updatedAt - a.updatedAt)
);
