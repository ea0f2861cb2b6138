import { createAction } from '@reduxjs/toolkit';

import {
  asDefault,
  asPurged,
  builtInCategories,
  currencySetting,
  isPurged,
  TOMBSTONE_MS,
} from '../records';
import { selectRecord, selectToday } from '../selectors';
import { localDayOf } from '../utilities';
import { batchStored, storeBatch } from './commitEdits';
import { removeUnusedPhotos } from './removeUnusedPhotos';

export const dayChanged = createAction('Calendar/dayChanged');

const noticeDay =
  () =>
  (dispatch, getState, { device }) => {
    const today = localDayOf(device.now());
    if (today !== selectToday(getState())) dispatch(dayChanged(today));
  };

const defaultsFor = device =>
  [...builtInCategories(), currencySetting(device.locale.currency)].map(asDefault);

/** A new id is always safe, so failing to keep it must not stop the launch. */
const newDeviceId = async device => {
  const deviceId = device.randomId();
  await device.installation.writeId(deviceId).catch(() => {});
  return deviceId;
};

/**
 * Fills the store from the database and adds the defaults. The device id is also kept where
 * phone backups do not reach: if the two differ, this database is a copy and needs its own id.
 */
const load =
  () =>
  async (dispatch, getState, { database, device }) => {
    const [{ records, conflicts, local }, keptId] = await Promise.all([
      database.readAll(),
      device.installation.readId().catch(() => null),
    ]);
    dispatch(batchStored({ isWipe: true, records, keptConflicts: conflicts, local }));
    dispatch(noticeDay());
    await dispatch(
      storeBatch(async state => {
        const defaults = defaultsFor(device).filter(
          ({ type, id }) => !selectRecord(state, type, id)
        );
        if (keptId !== local.deviceId) {
          return { records: defaults, local: { deviceId: await newDeviceId(device) } };
        }
        return defaults.length > 0 ? { records: defaults } : null;
      })
    );
  };

const purgeTombstones =
  () =>
  (dispatch, getState, { database, device }) =>
    dispatch(
      storeBatch(async state => {
        const expired = await database.tombstonesStoredBefore(device.now() - TOMBSTONE_MS);
        const records = expired
          .map(({ type, id }) => selectRecord(state, type, id))
          .filter(record => !isPurged(record))
          .map(asPurged);
        return records.length > 0 ? { records } : null;
      })
    );

/** Clears what has expired or was left behind. Only files that predate this call can go. */
const tidyUp =
  () =>
  async (dispatch, getState, { device }) => {
    const [storedNames] = await Promise.all([device.photos.list(), device.files.clearTemporary()]);
    await dispatch(purgeTombstones());
    await dispatch(removeUnusedPhotos(storedNames));
  };

/** Leaves this device as new, but for the `local` values given. No tombstone is written. */
const wipe =
  (local = {}) =>
  async (dispatch, getState, { device }) => {
    await dispatch(
      storeBatch(async () => ({
        isWipe: true,
        records: defaultsFor(device),
        local: { ...local, deviceId: await newDeviceId(device) },
      }))
    );
    await dispatch(tidyUp());
  };

export const StartupActions = { load, noticeDay, purgeTombstones, tidyUp, wipe };
