import { isSameValue, memoizeByObject } from '../utilities';
import { findEntries, searchThatShows } from './findEntries';
import { correctedQueryOf } from './searchEntries';
import { indexBy } from './sortedLists';

/** As a status filter: every piece that the user no longer has. */
export const NOT_OWNED = 'notOwned';

const NONE = [];

const notOwnedAmong = memoizeByObject(entries =>
  entries.filter(({ status }) => status !== 'owned')
);

/** Those of these entries that have `status`, or all of them where there is none. */
export const withStatusOf = (entries, status) => {
  if (!status) return entries;
  return status === NOT_OWNED
    ? notOwnedAmong(entries)
    : (indexBy(entries, 'status').get(status) ?? NONE);
};

/**
 * The `entries` that the jewelry list shows for a search. Under Owned, typed words also find pieces
 * that the user no longer has, after the rest. Without words, `notOwnedCount` says how many of those
 * the other filters leave. Where words find nothing at all, the list is that of a `correctedQuery`.
 */
export const listEntries = (all, { query, filters: { status, ...filters } }, context) => {
  const found = findEntries(all, { ...context, query, filters });
  const correctedQuery =
    found.length === 0 && query.trim() && correctedQueryOf(all, query, context.labels);
  if (correctedQuery) {
    const search = { query: correctedQuery, filters: { status, ...filters } };
    return { ...listEntries(all, search, context), correctedQuery };
  }
  const entries = withStatusOf(found, status);
  const notOwnedCount = status === 'owned' ? found.length - entries.length : 0;
  return query.trim() && notOwnedCount > 0
    ? { entries: entries.concat(notOwnedAmong(found)), notOwnedCount: 0 }
    : { entries, notOwnedCount };
};

/**
 * The search nearest to this one that shows newly `added` entries, and the `addedId` of the first that it
 * shows. The status changes only if none of them has it.
 */
export const searchThatReveals = (added, current, context) => {
  const { status, ...filters } = current.filters;
  const newStatus = withStatusOf(added, status).length > 0 ? status : added[0].status;
  const shown = withStatusOf(added, newStatus);
  const search = searchThatShows(shown, { query: current.query, filters }, context);
  const newFilters = { ...search.filters, status: newStatus };
  return {
    query: search.query,
    // Unchanged filters stay one object, so that their chips do not render again.
    filters: isSameValue(newFilters, current.filters) ? current.filters : newFilters,
    addedId: shown[0].id,
  };
};
