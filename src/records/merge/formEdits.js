import { pickKeys } from '../../utilities';
import { FIELD_KINDS, isSameInFields } from '../fields/fieldKinds';
import {
  changedCells,
  changedParts,
  describeCell,
  isReordered,
  keysOfBoth,
  partsOfRow,
  rowsByKey,
  valueOfCell,
  withCells,
} from './cells';
import { copyOfCell, differsInSubstance } from './conflicts';

/** The cells of one list that the user wrote: rows added or removed, fields edited, and a new order. */
const cellsWrittenInList = (current, list, { values, opened }, changes) => {
  const [stored, before, typed, read] = [current, opened, values, changes].map(source =>
    rowsByKey(list, source[list.key])
  );
  const addedMeanwhile = [...stored].filter(([key]) => !before.has(key));
  const cellsWrittenInRow = key => {
    const [name, row] = [`${list.key}/${key}`, read.get(key)];
    if (row === undefined) return [[name, row]];
    if (!before.has(key)) {
      // A second tap on Save gives the same new rows other ids, so they are compared by content.
      const isRepeat = ([, other]) => list.fields && isSameInFields(list.fields, other, row);
      return addedMeanwhile.some(isRepeat) ? [] : [[name, row]];
    }
    const edited = changedParts(list, before.get(key), typed.get(key));
    // A row that was removed meanwhile returns whole if the user edited it.
    if (!stored.has(key)) return edited.length > 0 ? [[name, row]] : [];
    return edited.map(part => [`${name}/${part}`, partsOfRow(list, row).get(part)]);
  };
  const order = [...read.keys()];
  return [
    ...keysOfBoth(before, read).flatMap(cellsWrittenInRow),
    ...(isReordered([...before.keys()], order) ? [[list.key, order]] : []),
  ];
};

/**
 * The stored record with only what the user changed in a form, however long ago that opened. `form` is
 * `{ values, opened }`, and `changes` is what `readForm` made of it.
 */
export const withFormChanges = (current, fields, form, changes) => {
  const lists = fields.filter(({ key, kind }) => FIELD_KINDS[kind].isList && key in changes);
  const written = lists.flatMap(field => cellsWrittenInList(current, field, form, changes));
  const keys = lists.map(({ key }) => key);
  return { ...current, ...changes, ...pickKeys(withCells(current, written), keys) };
};

/**
 * Conflict copies of the values that saving a form replaces though the form never showed them. `shownNow`
 * is what the form would open with now.
 */
export const copiesOfDisplaced = (current, saved, { opened, shownNow }, find) => {
  const { type } = current;
  const wasShown = { type, ...pickKeys(opened, Object.keys(shownNow)) };
  const names = changedCells(wasShown, { type, ...shownNow }).map(name => {
    // If the form removes a row that was edited meanwhile, the whole row is kept.
    const { rowName } = describeCell(type, name);
    return rowName && !valueOfCell(saved, rowName) ? rowName : name;
  });
  return [...new Set(names)]
    .filter(name =>
      differsInSubstance(type, name, valueOfCell(current, name), valueOfCell(saved, name), find)
    )
    .map(name => copyOfCell(current, name));
};
