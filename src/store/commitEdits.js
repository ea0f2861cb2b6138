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
import { forEachSlice, UserError } from '../utilities';
import { storeBatch } from './storeBatch';
import { todayOn } from './today';

/** Stamps the edits, and the records that change with them. Gives each as `{ before, after }`. */
const stampEdits = async (state, edits, stamp) => {
  const changes = new Map();
  const change = (record, stampWith) => {
    const before = selectRecord(state, record.type, record.id);
    const after = stampWith(record, before, stamp);
    if (after !== before) changes.set(recordKeyOf(after), { before, after });
  };
  const afters = () => [...changes.values()].map(({ after }) => after);
  const tables = selectTables(state);

  await forEachSlice(edits, slice => slice.forEach(record => change(record, stampRecord)));
  afters()
    .flatMap(after => RECORD_RULES[after.type].changesWith?.(after, tables) ?? [])
    .forEach(record => changes.has(recordKeyOf(record)) || change(record, stampSideEffect));
  labelsReturning(tables, afters(), [], stamp).forEach(after => {
    changes.set(recordKeyOf(after), { before: selectRecord(state, after.type, after.id), after });
  });
  return [...changes.values()];
};

/**
 * Stamps the default currency when the first amount is saved. That amount depends on it, so from
 * then on it must win over another device's default.
 */
const currencyFixedBy = (state, records, stamp) => {
  const setting = selectCurrencySetting(state);
  const isDefault = setting.updatedAt === 0 && !records.some(({ id }) => id === setting.id);
  return isDefault && records.some(hasAmount)
    ? [stampCells(setting, setting, ['currency'], stamp)]
    : [];
};

/**
 * Stamps and stores the user's edits in one transaction, if the entitlement allows editing.
 * Resolves to the list of `{ before, after }` that `RecordActions.undo` takes.
 *
 * `build(state, { now, today, newId })` returns whole records as they should become. To store more
 * in the same transaction, it returns a batch for `storeBatch` with those records as its `edits`.
 *
 * `local` holds local values to store as well. With `isImport`, new records get weak stamps. With
 * `keepUndo`, that object and the Undo are stored for `RecordActions.undoKept`. `isIndirect` says that
 * the user was not looking at these records, so the edits do not contest a deletion made elsewhere.
 */
export const commitEdits =
  (build, { local, isImport, isIndirect, keepUndo, onProgress } = {}) =>
  async (dispatch, getState, { device }) => {
    let changes;
    const buildBatch = async state => {
      const now = device.now();
      if (!selectCanEdit(state, now)) {
        dispatch(entitlementSlice.actions.editRefused());
        throw new UserError('common:readOnly');
      }
      const stamp = { now, deviceId: selectDeviceId(state), isImport, isIndirect };
      const built = build(state, { now, today: todayOn(device), newId: device.randomId });
      const {
        edits,
        records: unstamped = [],
        ...rest
      } = Array.isArray(built) ? { edits: built } : built;
      changes = await stampEdits(state, edits, stamp);
      const stamped = changes.map(({ after }) => after);
      const records = [...stamped, ...currencyFixedBy(state, stamped, stamp), ...unstamped];
      const undo = keepUndo && changes.length > 0 && { ...keepUndo, ...undoOf(changes) };
      const values = { ...local, ...rest.local, ...(undo && { keptUndo: undo }) };
      if (records.length + Object.keys(values).length === 0) return null;
      return { ...rest, records, local: values };
    };
    await dispatch(storeBatch(buildBatch, { onProgress }));
    return changes;
  };

/**
 * What saving a form would read from it, by this device's locale, currency and day: `{ changes }` or
 * `{ problems }`. `check(changes)` may give more problems. It stores nothing.
 */
export const checkForm =
  (fields, form, check) =>
  (dispatch, getState, { device }) => {
    const read = readForm(fields, form, {
      ...currentLocale(),
      currency: selectCurrency(getState()),
      today: todayOn(device),
      newId: device.randomId,
    });
    const problems = read.problems ?? check?.(read.changes);
    return problems ? { problems } : read;
  };

/**
 * Reads a form, and gives `commitEdits` what `build(state, changes, context)` makes of it. Resolves
 * to `{ problems }` for the form to show, or to `{ changes }` for Undo. `check` is that of
 * `checkForm`.
 */
export const commitForm =
  (fields, form, build, { check, ...options } = {}) =>
  async dispatch => {
    const read = dispatch(checkForm(fields, form, check));
    if (read.problems) return read;
    const buildEdits = (state, context) => build(state, read.changes, context);
    return { changes: await dispatch(commitEdits(buildEdits, options)) };
  };
