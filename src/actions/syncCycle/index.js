import { createAction } from '@reduxjs/toolkit';

import {
  selectAllRecords,
  selectChangeCount,
  selectConflicts,
  selectDeviceId,
  selectLocal,
  selectSettledIds,
  selectSyncedPhotoNames,
  selectToday,
} from '../../selectors';
import {
  ACCOUNT_CHANGED,
  createPhotoExchange,
  createStateWriter,
  createSyncService,
  isSweepDue,
  sweepCloudPhotos,
} from '../../sync';
import { memoizeByObject } from '../../utilities';
import { openDoors } from './doors';
import { storeFile } from './storeFile';

export const cycleStarted = createAction('Sync/started');
export const stateSent = createAction('Sync/stateSent');

/** Says that photo files were added, so that placeholders look again. */
export const photosArrived = createAction('Sync/photosArrived');

const memoryOf = memoizeByObject(() => ({}));

/** What saves work from one cycle to the next. It lasts a day, for one device id and account. */
const recall = (state, { database, device }) => {
  const memory = memoryOf(database);
  const key = [selectDeviceId(state), selectLocal(state, 'syncMarker'), selectToday(state)].join();
  if (memory.key !== key) {
    memory.key = key;
    memory.writeState = createStateWriter(selectDeviceId(state), device.hashing.sha256);
    memory.exchangePhotos = createPhotoExchange(device.hashing.sha256);
  }
  return memory;
};

/** The names of the files that are stored. Another version of the app may read more in them. */
const cursorIn = (state, appVersion) => {
  const cursor = selectLocal(state, 'syncCursor');
  return cursor?.appVersion === appVersion ? cursor : { appVersion, whole: [], partial: [] };
};

const receive = async (service, doors, cursor) => {
  const { marker, known, files, unread } = await service.pull([...cursor.whole, ...cursor.partial]);
  await doors.keep('syncMarker', marker);

  const whole = cursor.whole.filter(name => known.includes(name));
  const partial = cursor.partial.filter(name => known.includes(name));
  for (const file of files) {
    await storeFile(file, doors.store);
    (file.isPartial ? partial : whole).push(file.name);
  }
  const next = { ...cursor, whole, partial };
  await doors.keep('syncCursor', next);
  return { cursor: next, unread, hasNewRecords: files.length > 0 };
};

/** Sends the state as it is at this moment. An edit made meanwhile still counts as unsent. */
const send = (service, doors, cursor) => async (dispatch, getState) => {
  const state = getState();
  const name = await service.push(selectAllRecords(state), {
    conflicts: selectConflicts(state),
    settledIds: selectSettledIds(state),
  });
  await doors.keep('syncCursor', { ...cursor, whole: [...new Set([...cursor.whole, name])] });
  dispatch(stateSent(selectChangeCount(state)));
};

/** Pulls, pushes, then copies photos. Resolves to a report for the status, or rejects. */
export const runCycle = () => async (dispatch, getState, extra) => {
  const { device } = extra;
  const doors = openDoors(dispatch, getState, device);
  const { cloud, deviceId } = doors;
  const local = key => selectLocal(getState(), key);
  const photoNames = () => selectSyncedPhotoNames(getState());
  const service = createSyncService({
    cloud,
    deviceId,
    marker: local('syncMarker'),
    writeState: content => recall(getState(), extra).writeState(content),
    sha256: device.hashing.sha256,
    randomId: device.randomId,
  });
  if ((await service.status()) === 'off') return { outcome: 'off' };
  dispatch(cycleStarted());

  const since = cursorIn(getState(), device.appVersion);
  const { cursor, unread, hasNewRecords } = await receive(service, doors, since);
  // A failure is held back, so that photos still come from a cloud too full to take our file.
  let failure = unread.find(file => file.error)?.error;
  await dispatch(send(service, doors, cursor)).catch(error => {
    if (error.key === ACCOUNT_CHANGED) throw error;
    failure = error;
  });
  const photos = await recall(getState(), extra).exchangePhotos(photoNames(), {
    cloud,
    photos: doors.photos,
    hasNewRecords,
    unfinished: local('syncUnfinishedPhotos') ?? [],
    keepUnfinished: names => doors.keep('syncUnfinishedPhotos', names),
    onArrival: () => dispatch(photosArrived()),
  });
  if (failure) throw failure;

  const now = device.now();
  const lastSweep = local('syncSweep');
  if (isSweepDue(lastSweep, now)) {
    const sweep = { cloud, service, photoNames: photoNames(), lastSweep, now };
    await doors.keep('syncSweep', await sweepCloudPhotos(sweep));
  }
  await doors.keep('lastSyncedAt', now);
  return {
    outcome: 'done',
    needsUpdate: cursor.partial.length > 0 || unread.some(file => file.problem === 'newer'),
    isFileWaiting: unread.some(file => file.problem !== 'newer'),
    photosWaiting: photos.waiting,
    hasMore: photos.hasMore,
  };
};
