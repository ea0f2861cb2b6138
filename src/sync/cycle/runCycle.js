import { LOCAL_KEYS } from '../../store';
import { memoizeByObject } from '../../utilities';
import { ACCOUNT_CHANGED } from '../cloudAccount';
import { exchangePhotos } from '../photos/exchangePhotos';
import { createPhotoListing } from '../photos/photoFiles';
import { isSweepDueAt, sweepCloudPhotos } from '../photos/sweepCloudPhotos';
import { createSyncService } from '../SyncService';
import { cycleStarted, photosArrived, stateSent } from '../syncSlice';
import { guardedServices } from './guardedServices';
import { receiveState } from './receiveState';
import { noteFileAges, removeOutdatedFiles } from './removeOutdatedFiles';
import { sendState } from './sendState';

const photoListingOf = memoizeByObject(createPhotoListing);

/** Pulls, pushes, then copies photos. Resolves to a report for the status, or rejects. */
export const runCycle =
  () =>
  async (dispatch, getState, { database, device }) => {
    const guarded = guardedServices(dispatch, getState, device);
    const marker = guarded.local(LOCAL_KEYS.syncMarker);
    const service = createSyncService({ ...guarded, marker, randomId: device.randomId });
    if ((await service.status()) === 'off') return { outcome: 'off' };
    dispatch(cycleStarted());

    const received = await receiveState(service, guarded, device.appVersion);
    const { cursor, unread, currencyClash } = received;
    await noteFileAges(guarded, cursor);

    // A step that fails does not stop the next, so a full phone still sends its edits and a full
    // cloud still gives its photos.
    let failure = unread.find(file => file.error)?.error;
    const noteFailure = error => {
      if (error.key === ACCOUNT_CHANGED) throw error;
      failure = error;
    };
    const isSweepDue = isSweepDueAt(guarded.local(LOCAL_KEYS.syncSweep), device.now());
    const sent = await sendState(service, guarded, { cursor, isSweepDue }).catch(noteFailure);
    if (sent) dispatch(stateSent(sent.changeCount));
    const removed =
      sent &&
      (await removeOutdatedFiles(service, guarded, { cursor, ownNames: sent.names }).catch(
        noteFailure
      ));

    const listing = photoListingOf(database);
    if (received.hasNewFiles || !marker) listing.forget();
    const photos = await exchangePhotos(guarded, {
      listing,
      // Other devices would sweep away a photo that no file in the cloud names.
      mayUpload: !!sent,
      onArrival: () => dispatch(photosArrived()),
    });
    if (failure) throw failure;

    if (isSweepDue) {
      listing.forget();
      await sweepCloudPhotos(service, guarded, sent.names);
    }
    if (!currencyClash) await guarded.note(() => ({ lastSyncedAt: device.now() }));
    return {
      outcome: currencyClash ? 'currencyClash' : 'done',
      currencyClash,
      needsUpdate: cursor.partial.length > 0 || unread.some(file => file.problem === 'newer'),
      isFileWaiting: unread.some(
        ({ name, problem }) => problem !== 'newer' && !removed.includes(name)
      ),
      photosWaiting: photos.waiting,
      hasMore: photos.hasMore,
    };
  };
