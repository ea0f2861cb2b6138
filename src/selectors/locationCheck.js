import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { notSeenDateOf, openStayOf } from '../records';
import { locationCheckKeyOf } from '../store/localKeys';
import { groupInto } from '../utilities';
import { findEntries } from './findEntries';
import { PIECE_ORDERS } from './inventory';
import { selectLabels } from './labels';
import { selectLocal, selectTable } from './records';

const joinChecks = weakMapMemoize((...checks) => ({
  ticks: Object.assign({}, ...checks.map(check => check?.ticks)),
  earlier: Object.assign({}, ...checks.map(check => check?.earlier)),
}));

/**
 * `{ ticks, earlier, notSeenIds }`, or undefined. By piece id, `ticks` holds the day of each tick and
 * `earlier` the dates that the tick replaced. `notSeenIds` is there once the check is finished.
 * A location that has been merged with another since goes on with the ticks of both.
 */
export const selectLocationCheck = (state, locationId) => {
  const { ids = [], lastCheckedDate } = selectLabels(state).location.byId.get(locationId) ?? {};
  const checks = ids.map(id => selectLocal(state, locationCheckKeyOf(id))).filter(Boolean);
  const isWhole = checks.length === 1 && (!checks[0].notSeenIds || lastCheckedDate);
  return checks.length === 0 || isWhole ? checks[0] : joinChecks(...checks);
};

export const selectLastChecked = (state, locationId) =>
  selectLabels(state).location.byId.get(locationId)?.lastCheckedDate;

/** How many pieces their last check did not find, by location id. */
export const selectNotSeenCounts = createSelector(
  [selectTable('jewelry'), selectLabels],
  ({ rows }, labels) => {
    const locationIdOf = piece => labels.location.byId.get(piece.locationId)?.id;
    const groups = groupInto(rows.filter(notSeenDateOf), locationIdOf);
    return new Map([...groups].map(([id, pieces]) => [id, pieces.length]));
  }
);

/** Of `entries`, those that should be in a location now, and how many of its pieces are out. */
export const expectedAt = (entries, labels, locationId) => {
  const kept = labels.location.byId.has(locationId)
    ? findEntries(entries, { filters: { location: locationId }, labels })
    : [];
  const expected = kept.filter(({ piece }) => !openStayOf(piece));
  return { expected, outCount: kept.length - expected.length };
};

export const selectExpectedAt = (state, locationId) =>
  expectedAt(PIECE_ORDERS.name(state), selectLabels(state), locationId);
