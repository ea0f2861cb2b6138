import { entitlementSlice } from '../billing';
import { currentLocale } from '../localization';
import {
  hasAmount,
  labelsReturning,
  readForm,
  RECORD_RULES,
  recordKeyOf,
  stampCells,
  stampRecord,
  stampSideEffect,
  undoOf,
} from '../records';
import {
  selectCanEdit,
  selectCurrency,
  selectCurrencySetting,
  selectDeviceId,
  selectRecord,
  selectTables,
} from '../selectors';
import { localDayOf, UserError } from '../utilities';
import { storeBatch } from './storeBatch';

/** The `{ before, after }` of the records that differ, and of those that change with them. */
const stampEdits = (state, edits, stamp) => {
  const changes = new Map();
  const change = (record, stampWith) => {
    const before = selectRecord(state, record.type, record.id);
    const after = stampWith(record, before, stamp);
    if (after !== before) changes.set(recordKeyOf(after), { before, after });
  };
  const afters = () => [...changes.values()].map(({ after }) => after);
  const tables = selectTables(state);

  edits.forEach(record => change(record, stampRecord));
  afters()
    .flatMap(after => RECORD_RULES[after.type].changesWith?.(after, tables) ?? [])
    .forEach(record => changes.has(recordKeyOf(record)) || change(record, stampSideEffect));
  labelsReturning(tables, afters(), [], stamp).forEach(after => {
    changes.set(recordKeyOf(after), { before: selectRecord(state, after.type, after.id), after });
  });
  return [...changes.values()];
};

/** From the first amount on, the currency is data, and must outrank another phone's default. */
const currencyFixedBy = (state, records, stamp) => {
  const setting = selectCurrencySetting(state);
  const isDefault = setting.updatedAt === 0 && !records.some(({ type }) => type === 'setting');
  return isDefault && records.some(hasAmount)
    ? [stampCells(setting, setting, ['currency'], stamp)]
    : [];
};

/**
 * Stores what she did, in one transaction, if she may edit. `plan(state)` returns a batch whose
 * `edits` are records as they should become, to be stamped, and whose `records` are stored as
 * they are. Resolves to the list of `{ before, after }` that `RecordActions.undo` takes.
 *
 * With `isImport`, new records are weak. With `keepUndo`, that object and the Undo are kept for
 * `RecordActions.undoKept`.
 */
export const commitPlan =
  (plan, { local, isImport, keepUndo, onProgress } = {}) =>
  async (dispatch, getState, { device }) => {
    let changes;
    const build = state => {
      const now = device.now();
      if (!selectCanEdit(state, now)) {
        dispatch(entitlementSlice.actions.editRefused());
        throw new UserError('common:readOnly');
      }
      const stamp = { now, deviceId: selectDeviceId(state), isImport };
      const { edits, records: unstamped = [], ...rest } = plan(state);
      changes = stampEdits(state, edits, stamp);
      const stamped = changes.map(({ after }) => after);
      const records = [...stamped, ...currencyFixedBy(state, stamped, stamp), ...unstamped];
      const undo = keepUndo && changes.length > 0 && { ...keepUndo, ...undoOf(changes) };
      const values = { ...local, ...rest.local, ...(undo && { keptUndo: undo }) };
      if (records.length + Object.keys(values).length === 0) return null;
      return { ...rest, records, local: values };
    };
    await dispatch(storeBatch(build, { onProgress }));
    return changes;
  };

/** `build(state)` returns whole records as they should become. The rest is as for `commitPlan`. */
export const commitEdits = (build, options) =>
  commitPlan(state => ({ edits: build(state) }), options);

/** What reading typed text depends on. */
export const readingContext = (device, state) => ({
  ...currentLocale(),
  currency: selectCurrency(state),
  today: localDayOf(device.now()),
  newId: device.randomId,
});

/** Reads a form, and gives its `{ problems }` or dispatches `commit(changes)`. */
export const submitForm =
  (fields, form, commit, check) =>
  async (dispatch, getState, { device }) => {
    const read = readForm(fields, form, readingContext(device, getState()));
    const problems = read.problems ?? check?.(read.changes);
    return problems ? { problems } : { changes: await dispatch(commit(read.changes)) };
  };

/**
 * Reads a form and commits what `build(state, changes)` makes of it. Resolves to `{ problems }`
 * for the form to show, or to `{ changes }` for Undo. `check(changes)` may give more problems.
 */
export const commitForm = (fields, form, build, { check, ...options } = {}) =>
  submitForm(fields, form, changes => commitEdits(state => build(state, changes), options), check);
