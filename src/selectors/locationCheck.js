import { openStayOf } from '../records';
import { locationCheckKeyOf } from '../store/localKeys';
import { findEntries } from './findEntries';
import { PIECE_ORDERS } from './inventory';
import { selectLabels } from './labels';
import { selectLocal, selectRecord } from './records';

/**
 * `{ ticks, notSeenIds }`, or undefined. `ticks` holds the day of each tick by piece id, and
 * `notSeenIds` is there once the check is finished.
 */
export const selectLocationCheck = (state, locationId) =>
  selectLocal(state, locationCheckKeyOf(locationId));

export const selectLastChecked = (state, locationId) =>
  selectLabels(state)
    .location.byId.get(locationId)
    ?.ids.map(id => selectRecord(state, 'location', id).lastCheckedDate)
    .filter(Boolean)
    .sort()
    .pop();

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
