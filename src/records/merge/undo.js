import { groupInto, isStoredFileName, memoizeByValue } from '../../utilities';
import { changedCells, describeCell, valueOfCell, withCells } from './cells';
import { highestStampIn } from './cellStamps';
import { isCreation } from './edits';
import { LABEL_TYPES } from '../types/label';
import { hasAmount, idsInUse, RECORD_RULES } from '../types/recordTypes';
import { CURRENCY_SETTING_ID } from '../types/setting';
import { asDeleted, compareTimes, erasedUpTo, isPurged } from './stamps';
import { findInTable, putInTables } from '../table';

const stepOf = ({ before, after }) => {
  const step = { type: after.type, id: after.id, at: after.updatedAt };
  if (isCreation(before)) return step;
  const names = changedCells(before, after);
  const lists = names.flatMap(name => {
    const { list, isRow } = describeCell(after.type, name);
    return isRow ? list.key : [];
  });
  const asItWas = name => ({ name, value: valueOfCell(before, name) });
  return {
    ...step,
    cells: names.map(name => ({ ...asItWas(name), stamp: highestStampIn(after, name) })),
    // So that a removed row returns to its place.
    orders: [...new Set(lists)].map(asItWas),
  };
};

/** All that Undo needs of the `{ before, after }` of one commit, small enough to store. */
export const undoOf = changes => ({
  deviceId: changes[0]?.after.updatedBy,
  steps: changes.map(stepOf),
});

/** The files that an Undo would put back, such as a photo that an import replaced. */
export const fileNamesInUndo = ({ steps }) =>
  steps
    .flatMap(({ cells = [] }) => cells)
    .flatMap(({ value }) => (value && typeof value === 'object' ? Object.values(value) : value))
    .filter(isStoredFileName);

/** Writes back the cells that nobody has written since. */
const revertEdit = (current, { at, cells, orders }) => {
  const untouched = cells.filter(
    ({ name, stamp }) => stamp && compareTimes(highestStampIn(current, name), stamp) === 0
  );
  if (untouched.length === 0) return current;
  const notReordered = orders.filter(({ name }) => !(current.stamps?.[name]?.[0] > at));
  const written = [...untouched, ...notReordered].map(({ name, value }) => [name, value]);
  return withCells(current, written);
};

/**
 * A record that another still names is spared, so types are undone before the types that they name:
 * looks before pieces, and pieces before labels.
 */
const UNDO_ORDER = ['look', 'travelItem', 'wishItem', 'jewelry', ...LABEL_TYPES, 'setting'];

const undoSteps = (tables, type, steps, deviceId) => {
  const usedIds = memoizeByValue(() => idsInUse(tables, type));
  const plan = { edits: [], erasures: [] };
  steps.forEach(step => {
    const current = findInTable(tables[type], step.id);
    if (!current || isPurged(current)) return;
    if (step.cells) {
      const reverted = revertEdit(current, step);
      const removesLabel = reverted.deleted && LABEL_TYPES.includes(type);
      if (!removesLabel || !usedIds().has(step.id)) plan.edits.push(reverted);
    } else if (RECORD_RULES[type].isUndoneByDeleting) {
      plan.edits.push(asDeleted(current));
    } else if (!usedIds().has(step.id)) {
      plan.erasures.push(erasedUpTo(current, { [deviceId]: step.at }));
    }
  });
  return plan;
};

const hasAnyAmount = tables => Object.values(tables).some(({ rows }) => rows.some(hasAmount));

/**
 * What taking back one commit stores: `edits` to stamp, and `erasures` to store as they are.
 * A record that it made is spared if it has been edited since, or if another still names it.
 */
export const planUndo = (storedTables, { deviceId, steps }) => {
  const stepsByType = groupInto(steps, step => step.type);
  let tables = storedTables;
  const plans = UNDO_ORDER.filter(type => stepsByType.has(type)).flatMap(type => {
    // The currency that an import set is kept if any amount remains, as undoing it would relabel that.
    const isKept = ({ id }) =>
      type === 'setting' &&
      id === CURRENCY_SETTING_ID &&
      steps.some(step => !step.cells) &&
      hasAnyAmount(tables);
    const plan = undoSteps(
      tables,
      type,
      stepsByType.get(type).filter(step => !isKept(step)),
      deviceId
    );
    tables = putInTables(tables, plan.edits.concat(plan.erasures));
    return plan;
  });
  return {
    edits: plans.flatMap(plan => plan.edits),
    erasures: plans.flatMap(plan => plan.erasures),
  };
};
