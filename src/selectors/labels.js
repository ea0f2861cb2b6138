import { createSelector } from '@reduxjs/toolkit';

import { LABEL_TYPES } from '../records';
import { compareAscending, foldText, groupInto, sortKeyOf } from '../utilities';
import { selectTable } from './records';

const oldestFirst = (a, b) => a.createdAt - b.createdAt || compareAscending(a.id, b.id);

/**
 * Labels whose names fold alike act as one, under the oldest's id and spelling: two devices can
 * each create "Safe". `list` holds each `{ id, name, foldedName, ids }` by name, `byId` finds it
 * from the id of any twin, and `byFoldedName` from `foldText(name)`.
 */
const indexLabels = table => {
  const live = table.rows.filter(label => !label.deleted).sort(oldestFirst);
  const list = [...groupInto(live, label => foldText(label.name))]
    .map(([foldedName, twins]) => ({
      id: twins[0].id,
      name: twins[0].name,
      foldedName,
      sortKey: sortKeyOf(foldedName),
      ids: twins.map(twin => twin.id),
    }))
    .sort((a, b) => compareAscending(a.sortKey, b.sortKey));
  return {
    list,
    byId: new Map(list.flatMap(label => label.ids.map(id => [id, label]))),
    byFoldedName: new Map(list.map(label => [label.foldedName, label])),
  };
};

/** `{ category, location, collection }`, each indexed as above. */
export const selectLabels = createSelector(
  LABEL_TYPES.map(type => createSelector([selectTable(type)], indexLabels)),
  (...indexes) => Object.fromEntries(LABEL_TYPES.map((type, at) => [type, indexes[at]]))
);
