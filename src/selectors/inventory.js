import { createSelector } from '@reduxjs/toolkit';

import { isPurged, LABEL_TYPES, labelKeyOf } from '../records';
import { compareAscending, compareDescending, searchWords, yearsBefore } from '../utilities';
import { selectLabels } from './labels';
import { nameKeyOf, searchTextOf, selectEntries, selectEntriesBy } from './pieceEntries';
import { selectTable } from './records';
import { selectEntriesByLastWorn } from './wear';

/** A selector of entries for each order that the list offers. */
export const PIECE_ORDERS = {
  added: selectEntries,
  name: selectEntriesBy((a, b) => compareAscending(nameKeyOf(a), nameKeyOf(b))),
  purchaseDate: selectEntriesBy((a, b) => compareDescending(a.purchaseDate, b.purchaseDate)),
  price: selectEntriesBy((a, b) => compareDescending(a.price, b.price)),
  value: selectEntriesBy((a, b) => compareDescending(a.value, b.value)),
  lastWorn: selectEntriesByLastWorn,
};

/** As a label filter: the pieces that have no label of that type. */
export const NO_LABEL = '(none)';

const STALE_APPRAISAL_YEARS = 3;

const TRAIT_TESTS = {
  gift: () => entry => entry.isGift,
  noPhoto: () => entry => !entry.piece.photos?.length,
  noAppraisal: () => entry => entry.value === undefined,
  staleAppraisal: today => {
    const limit = yearsBefore(today, STALE_APPRAISAL_YEARS);
    // "2024" is not over three years before January 2027 until all of it is.
    return ({ appraisalDate: date }) => date < limit && !limit.startsWith(date);
  },
};

export const PIECE_TRAITS = Object.keys(TRAIT_TESTS);

const labelTest = (type, id, labels) => {
  const key = labelKeyOf(type);
  const { byId } = labels[type];
  if (id === NO_LABEL) return entry => !byId.has(entry[key]);
  // A label that has been deleted no longer filters.
  const ids = byId.get(id)?.ids;
  return ids && (ids.length > 1 ? entry => ids.includes(entry[key]) : entry => entry[key] === id);
};

const wordTest = (word, labels) => {
  const ids = new Set(
    LABEL_TYPES.flatMap(type =>
      labels[type].list.flatMap(label => (label.foldedName.includes(word) ? label.ids : []))
    )
  );
  if (ids.size === 0) return entry => (entry.text || searchTextOf(entry)).includes(word);
  return entry =>
    (entry.text || searchTextOf(entry)).includes(word) ||
    ids.has(entry.categoryId) ||
    ids.has(entry.locationId) ||
    ids.has(entry.collectionId);
};

/**
 * The entries that pass every filter and hold every word of `query`, in their own text or a
 * label's name. `filters` is `{ category, location, collection, status, traits }`, all optional.
 */
export const findEntries = (entries, { query = '', filters = {}, labels, today }) =>
  [
    ...LABEL_TYPES.map(type => labelTest(type, filters[type], labels)),
    filters.status && (entry => entry.status === filters.status),
    ...(filters.traits ?? []).map(trait => TRAIT_TESTS[trait](today)),
    ...searchWords(query).map(word => wordTest(word, labels)),
  ]
    .filter(Boolean)
    .reduce((found, test) => found.filter(test), entries);

/** What was paid for all these entries, and the appraised value of those with `valuedStatus`. */
export const totalsOfEntries = (entries, valuedStatus = 'owned') => {
  let paid = 0;
  let unpriced = 0;
  let appraised = 0;
  let valued = 0;
  let unappraised = 0;
  for (let at = 0; at < entries.length; at += 1) {
    const { price, value, status } = entries[at];
    if (price === undefined) unpriced += 1;
    else paid += price;
    if (status === valuedStatus) {
      valued += 1;
      if (value === undefined) unappraised += 1;
      else appraised += value;
    }
  }
  return { count: entries.length, paid, unpriced, valued, appraised, unappraised };
};

/** How many live pieces each label holds, by its id. */
export const selectLabelCounts = createSelector(
  [selectEntries, selectLabels],
  (entries, labels) => {
    const counts = new Map();
    LABEL_TYPES.forEach(type => {
      const key = labelKeyOf(type);
      entries.forEach(entry => {
        const id = labels[type].byId.get(entry[key])?.id;
        if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
      });
    });
    return counts;
  }
);

export const selectDeletedPieces = createSelector([selectTable('jewelry')], table =>
  table.rows
    .filter(piece => piece.deleted && !isPurged(piece))
    .sort((a, b) => b.updatedAt - a.updatedAt)
);
