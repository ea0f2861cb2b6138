import {
  selectAllRecords,
  selectChangeCount,
  selectConflicts,
  selectDeviceId,
  selectLocal,
  selectSettledIds,
  selectSyncedFileNames,
  selectToday,
} from '../../selectors';
import { LOCAL_KEYS } from '../../store';
import { memoizeByObject } from '../../utilities';
import { noteUnchangedFiles } from '../abandonedFiles';
import { ACCOUNT_CHANGED } from '../cloudAccount';
import { createPhotoExchange } from '../photoExchange';
import { isSweepDue, sweepCloudPhotos } from '../photoSweep';
import { createStateWriter } from '../stateFile';
import { createSyncService } from '../SyncService';
import { cycleStarted, photosArrived, stateSent } from '../syncSlice';
import { guardedServices } from './guardedServices';
import { mergeStateFile } from './mergeStateFile';

const cachesOf = memoizeByObject(() => ({}));

/**
 * The caches that cycles share. They start afresh each day, and with a new device id or account.
 */
const cachesFor = (state, { database, device }) => {
  const caches = cachesOf(database);
  const key = [
    selectDeviceId(state),
    selectLocal(state, LOCAL_KEYS.syncMarker),
    selectToday(state),
  ].join();
  if (caches.key !== key) {
    caches.key = key;
    caches.writeState = createStateWriter(selectDeviceId(state), device.hashing.sha256);
    caches.exchangePhotos = createPhotoExchange(device.hashing.sha256);
  }
  return caches;
};

/**
 * The names of the cloud files that are already merged, `whole` or `partial`. After an update of
 * the app all are read again, as the new version may understand records that the old one skipped.
 */
const cursorIn = (state, appVersion) => {
  const cursor = selectLocal(state, LOCAL_KEYS.syncCursor);
  return cursor?.appVersion === appVersion ? cursor : { appVersion, whole: [], partial: [] };
};

const receive = async (service, guarded, cursor) => {
  const { marker, known, files, unread } = await service.pull([...cursor.whole, ...cursor.partial]);
  await guarded.storeIfChanged(LOCAL_KEYS.syncMarker, marker);

  const whole = cursor.whole.filter(name => known.includes(name));
  const partial = cursor.partial.filter(name => known.includes(name));
  let currencyClash;
  for (const file of files) {
    const { clash } = await mergeStateFile(file, guarded);
    // A file in another currency waits, and is read again once the user has chosen one.
    if (clash) currencyClash ??= clash;
    else (file.isPartial ? partial : whole).push(file.name);
  }
  const next = { ...cursor, whole, partial };
  await guarded.storeIfChanged(LOCAL_KEYS.syncCursor, next);
  return { cursor: next, unread, currencyClash, hasNewRecords: files.length > 0 };
};

/** Sends the state as it is at this moment. An edit made meanwhile still counts as unsent. */
const send = (service, guarded, cursor) => async (dispatch, getState) => {
  const state = getState();
  const name = await service.push(selectAllRecords(state), {
    conflicts: selectConflicts(state),
    settledIds: selectSettledIds(state),
  });
  await guarded.storeIfChanged(LOCAL_KEYS.syncCursor, {
    ...cursor,
    whole: [...new Set([...cursor.whole, name])],
  });
  dispatch(stateSent(selectChangeCount(state)));

  // This device's file now has all that the merged files have. One that has long been unchanged
  // is removed, as it would otherwise keep erased records in the cloud for ever.
  const { since, abandoned } = noteUnchangedFiles(
    cursor.whole,
    selectLocal(state, LOCAL_KEYS.syncUnchangedSince),
    guarded.stamp()
  );
  await guarded.storeIfChanged(LOCAL_KEYS.syncUnchangedSince, since);
  await service.removeMerged(abandoned, name);
};

/** Pulls, pushes, then copies photos. Resolves to a report for the status, or rejects. */
export const runCycle = () => async (dispatch, getState, extra) => {
  const { device } = extra;
  const guarded = guardedServices(dispatch, getState, device);
  const { cloud, deviceId } = guarded;
  const local = key => selectLocal(getState(), key);
  const photoNames = () => selectSyncedFileNames(getState());
  const service = createSyncService({
    cloud,
    deviceId,
    marker: local(LOCAL_KEYS.syncMarker),
    writeState: content => cachesFor(getState(), extra).writeState(content),
    sha256: device.hashing.sha256,
    randomId: device.randomId,
  });
  if ((await service.status()) === 'off') return { outcome: 'off' };
  dispatch(cycleStarted());

  const since = cursorIn(getState(), device.appVersion);
  const { cursor, unread, currencyClash, hasNewRecords } = await receive(service, guarded, since);
  // A failure is thrown only after the photos, so that they still download from a full cloud.
  let failure = unread.find(file => file.error)?.error;
  await dispatch(send(service, guarded, cursor)).catch(error => {
    if (error.key === ACCOUNT_CHANGED) throw error;
    failure = error;
  });
  const photos = await cachesFor(getState(), extra).exchangePhotos(photoNames(), {
    cloud,
    photos: guarded.photos,
    hasNewRecords,
    lastComplete: local(LOCAL_KEYS.syncCompletePhotos),
    keepComplete: checksum => guarded.storeIfChanged(LOCAL_KEYS.syncCompletePhotos, checksum),
    unfinished: local(LOCAL_KEYS.syncUnfinishedPhotos) ?? [],
    keepUnfinished: names => guarded.storeIfChanged(LOCAL_KEYS.syncUnfinishedPhotos, names),
    onArrival: () => dispatch(photosArrived()),
  });
  if (failure) throw failure;

  const now = device.now();
  const lastSweep = local(LOCAL_KEYS.syncSweep);
  if (isSweepDue(lastSweep, now)) {
    const sweep = { cloud, service, photoNames: photoNames(), lastSweep, now };
    await guarded.storeIfChanged(LOCAL_KEYS.syncSweep, await sweepCloudPhotos(sweep));
    // Without this checksum, the next launch checks that the cloud still has every photo.
    if (lastSweep) await guarded.storeIfChanged(LOCAL_KEYS.syncCompletePhotos, null);
  }
  if (!currencyClash) await guarded.storeIfChanged(LOCAL_KEYS.lastSyncedAt, now);
  return {
    outcome: currencyClash ? 'currencyClash' : 'done',
    currencyClash,
    needsUpdate: cursor.partial.length > 0 || unread.some(file => file.problem === 'newer'),
    isFileWaiting: unread.some(file => file.problem !== 'newer'),
    photosWaiting: photos.waiting,
    hasMore: photos.hasMore,
  };
};
