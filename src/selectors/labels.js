import { createSelector } from '@reduxjs/toolkit';

import { LABEL_TYPES, piecesNaming } from '../records';
import { compareAscending, compareDescending, foldText, groupInto, sortKeyOf } from '../utilities';
import { selectTable, selectTables } from './records';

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
      // Locations that were merged have been checked only as lately as the one checked least.
      lastCheckedDate: twins
        .map(twin => twin.lastCheckedDate)
        .sort(compareDescending)
        .pop(),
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

export const selectLabelNamed = (state, type, name) =>
  selectLabels(state)[type].byFoldedName.get(foldText(name));

/** The pieces that deleting a label would clear it from, with those in Recently deleted. */
export const selectPiecesWithLabel = (state, type, id) =>
  piecesNaming(selectTables(state), type, selectLabels(state)[type].byId.get(id)?.ids ?? []);
