import { createAction } from '@reduxjs/toolkit';

import { currentLocale } from '../localization';
import { hasAmount, readForm, stampRecord } from '../records';
import {
  selectCanEdit,
  selectCurrency,
  selectCurrencySetting,
  selectDeviceId,
  selectRecord,
} from '../selectors';
import { isSameValue, localDayOf, UserError } from '../utilities';

export const batchStored = createAction('Records/stored');
export const editRefused = createAction('Records/editRefused');

/**
 * Stores the batch that `build(state)` returns as it is, then updates the store. This is the door
 * for what is not an edit made here: incoming records, the purge, and this device's own values.
 * No other write runs between `build` and the update.
 */
export const storeBatch =
  (build, { onProgress } = {}) =>
  (dispatch, getState, { database, device }) =>
    database.exclusively(async () => {
      const batch = await build(getState());
      if (!batch) return batch;
      await database.commit(batch, { now: device.now(), onProgress });
      dispatch(batchStored(batch));
      return batch;
    });

export const storeLocal = local => storeBatch(() => ({ local }));

/**
 * The door for the owner's edits. `build(state)` returns the records as they should become; those
 * that differ are stamped and stored in one transaction, with `local` if given. Resolves to the
 * list of `{ before, after }` that `RecordActions.undo` takes.
 */
export const commitEdits =
  (build, { local, onProgress } = {}) =>
  async (dispatch, getState, { device }) => {
    const changes = [];
    const stampAll = state => {
      const now = device.now();
      if (!selectCanEdit(state, now)) {
        dispatch(editRefused());
        throw new UserError('common:readOnly');
      }
      const stamp = { now, deviceId: selectDeviceId(state) };
      build(state).forEach(record => {
        const before = selectRecord(state, record.type, record.id);
        if (before && isSameValue(before, record)) return;
        changes.push({ before, after: stampRecord(record, before, stamp) });
      });

      const records = changes.map(change => change.after);
      // From the first amount on, the currency is data, and must outrank another phone's default.
      const currency = selectCurrencySetting(state);
      if (currency.updatedAt === 0 && !records.some(({ type }) => type === 'setting')) {
        if (records.some(hasAmount)) records.push(stampRecord(currency, currency, stamp));
      }
      return records.length > 0 || local ? { records, local } : null;
    };
    await dispatch(storeBatch(stampAll, { onProgress }));
    return changes;
  };

/** What reading typed text depends on. */
const readingContext = (device, state) => ({
  ...currentLocale(),
  currency: selectCurrency(state),
  today: localDayOf(device.now()),
  newId: device.randomId,
});

/**
 * Reads a form and commits what `build(state, changes)` makes of it. Resolves to `{ problems }`
 * for the form to show, or to `{ changes }` for Undo.
 */
export const commitForm =
  (fields, form, build, options) =>
  async (dispatch, getState, { device }) => {
    const { changes, problems } = readForm(fields, form, readingContext(device, getState()));
    if (problems) return { problems };
    return { changes: await dispatch(commitEdits(state => build(state, changes), options)) };
  };
