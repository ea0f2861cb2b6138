import { isSameValue, pickKeys } from '../../utilities';
import { cellsOf, changedCells, isReordered, withCells } from './cells';
import { copyOfCell, differsInSubstance } from './conflicts';
import { FIELD_KINDS, isSameInFields } from '../fields/fieldKinds';

/** The rows of one list that the user added, edited or removed, and its order if that changed. */
const cellsWrittenInList = (current, { key, fields }, { values, opened }, changes) => {
  const [stored, before, typed, read] = [current, opened, values, changes].map(source =>
    cellsOf({ type: current.type, [key]: source[key] })
  );
  const addedMeanwhile = [...stored].filter(([name]) => name !== key && !before.has(name));
  const isWritten = name => {
    if (name === key) return isReordered(before.get(key), read.get(key));
    // A second tap on Save gives the same new rows other ids, so they are compared by content.
    const isRepeat = ([, row]) => fields && isSameInFields(fields, row, read.get(name));
    if (!before.has(name)) return !addedMeanwhile.some(isRepeat);
    return !read.has(name) || !isSameValue(typed.get(name), before.get(name));
  };
  return [...new Set([...before.keys(), ...read.keys()])]
    .filter(isWritten)
    .map(name => [name, read.get(name)]);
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
  const changedMeanwhile = changedCells(wasShown, { type, ...shownNow });
  if (changedMeanwhile.length === 0) return [];
  const [was, now] = [cellsOf(current), cellsOf(saved)];
  return changedMeanwhile
    .filter(name => differsInSubstance(type, name, was.get(name), now.get(name), find))
    .map(name => copyOfCell(current, name));
};
