import { createSelector } from '@reduxjs/toolkit';

import { isPurged, LABEL_TYPES, labelKeyOf } from '../records';
import { compareAscending, compareDescending, searchWords, yearsBefore } from '../utilities';
import { indexBy } from './indexedLists';
import { selectLabels } from './labels';
import { nameKeyOf, selectEntries, selectEntriesBy } from './pieceEntries';
import { selectTable } from './records';
import { selectEntriesByLastWorn } from './wear';
import { withWord } from './withWord';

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

/** A label filter as a key of an entry and the values that pass. */
const labelChoice = (type, id, labels, entries) => {
  const key = labelKeyOf(type);
  const { byId } = labels[type];
  const values =
    id === NO_LABEL
      ? [...indexBy(entries, key).keys()].filter(other => !byId.has(other))
      : byId.get(id)?.ids;
  // A label that has been deleted no longer filters.
  return values && { key, values };
};

/** Starts from the smallest group that an index has ready, and tests only its entries. */
const withChoices = (entries, choices) => {
  const readyFor = ({ key, values }) =>
    values.length === 1 ? (indexBy(entries, key).get(values[0]) ?? []) : undefined;
  return choices
    .map(choice => ({ ...choice, ready: readyFor(choice) }))
    .sort((a, b) => (a.ready ?? entries).length - (b.ready ?? entries).length)
    .reduce(
      (found, { key, values, ready }) =>
        found === entries && ready ? ready : found.filter(entry => values.includes(entry[key])),
      entries
    );
};

/**
 * The entries that pass every filter and hold every word of `query`, in their own text or a
 * label's name. `filters` is `{ category, location, collection, status, traits }`, all optional.
 */
export const findEntries = (entries, { query = '', filters = {}, labels, today }) => {
  const choices = [
    ...LABEL_TYPES.map(type => labelChoice(type, filters[type], labels, entries)),
    filters.status && { key: 'status', values: [filters.status] },
  ].filter(Boolean);
  const filtered = (filters.traits ?? []).reduce(
    (found, trait) => found.filter(TRAIT_TESTS[trait](today)),
    withChoices(entries, choices)
  );
  // The longest word is the likeliest to leave few entries for the others.
  return searchWords(query)
    .sort((a, b) => b.length - a.length)
    .reduce((found, word) => withWord(found, word, labels), filtered);
};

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
    LABEL_TYPES.forEach(type =>
      indexBy(entries, labelKeyOf(type)).forEach((group, twinId) => {
        const id = labels[type].byId.get(twinId)?.id;
        if (id) counts.set(id, (counts.get(id) ?? 0) + group.length);
      })
    );
    return counts;
  }
);

export const selectDeletedPieces = createSelector([selectTable('jewelry')], table =>
  table.rows
    .filter(piece => piece.deleted && !isPurged(piece))
    .sort((a, b) => b.updatedAt - a.updatedAt)
);
