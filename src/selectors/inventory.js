import { createSelector } from '@reduxjs/toolkit';

import { LABEL_TYPES, labelKeyOf } from '../records';
import { LOCAL_KEYS } from '../store/localKeys';
import { compareAscending, compareDescending } from '../utilities';
import { selectLabels } from './labels';
import { nameKeyOf, selectEntries, selectEntriesBy } from './pieceEntries';
import { selectLocal } from './records';
import { indexBy } from './sortedLists';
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

const FIRST_VIEW = { order: 'added', isGrid: false, status: 'owned' };

/** How the user last left the jewelry list on this device. A `status` of null is any status. */
export const selectJewelryView = createSelector(
  [state => selectLocal(state, LOCAL_KEYS.jewelryView)],
  stored => ({ ...FIRST_VIEW, ...stored })
);

/**
 * What was paid for all these entries, and the appraised value of those with `valuedStatus`. Both
 * sums are in the collection's currency, and the counts beside them say what each leaves out.
 */
export const totalsOfEntries = (entries, valuedStatus = 'owned') => {
  const count = entries.length;
  let paid = 0;
  let unpriced = 0;
  let foreignPrices = 0;
  let valued = 0;
  let appraised = 0;
  let unappraised = 0;
  let foreignValues = 0;
  for (let at = 0; at < count; at += 1) {
    const entry = entries[at];
    const { price, status, value } = entry;
    if (price !== undefined) paid += price;
    else if (entry.isPriceForeign) foreignPrices += 1;
    else unpriced += 1;
    if (status === valuedStatus) {
      valued += 1;
      if (value !== undefined) appraised += value;
      else if (entry.isValueForeign) foreignValues += 1;
      else unappraised += 1;
    }
  }
  return { count, paid, unpriced, foreignPrices, valued, appraised, unappraised, foreignValues };
};

/** How many of these entries each label holds, by its id. A location holds only owned pieces. */
export const countLabels = (entries, labels) => {
  const counts = new Map();
  LABEL_TYPES.forEach(type =>
    indexBy(entries, labelKeyOf(type)).forEach((group, twinId) => {
      const id = labels[type].byId.get(twinId)?.id;
      if (id) counts.set(id, (counts.get(id) ?? 0) + group.length);
    })
  );
  return counts;
};

export const selectLabelCounts = createSelector([selectEntries, selectLabels], countLabels);
