import { selectDamage, selectPhotoNamesInUse } from '../selectors';
import { localDayOf } from '../utilities';
import { storeLocal } from './storeBatch';
import { removeUnusedPhotos } from './removeUnusedPhotos';
import { storeWhenPossible } from './storeWhenPossible';
import { waitUntilUnlocked } from './waitUntilUnlocked';

/** What is still kept: `{ hasFile, photoCount }`, counting the photos that no record names. */
const findKept =
  () =>
  async (dispatch, getState, { device }) => {
    const names = await device.photos.list();
    const used = selectPhotoNamesInUse(getState());
    return {
      hasFile: await device.damagedDatabase.exists(),
      photoCount: names.filter(name => !used.has(name)).length,
    };
  };

/** The report no longer opens by itself. */
const markSeen = () =>
  storeWhenPossible(state => {
    const damage = selectDamage(state);
    return damage && !damage.isSeen && { local: { damage: { ...damage, isSeen: true } } };
  });

/** Hands over a copy of the damaged database, for an expert. Resolves to whether it was saved. */
const saveFile =
  () =>
  async (dispatch, getState, { device }) => {
    const file = await device.files.create(`jewelry-damaged-${localDayOf(device.now())}.sqlite`);
    try {
      await file.append(await device.damagedDatabase.readBytes());
      await waitUntilUnlocked(getState);
      return await file.save('application/octet-stream');
    } finally {
      await file.discard();
    }
  };

/** Removes the damaged file, the photos that no record names, and the report. */
const eraseKept =
  () =>
  async (dispatch, getState, { device }) => {
    // First, as the file must stay until all that was salvaged from it has been written.
    await dispatch(storeLocal({}));
    await device.damagedDatabase.remove();
    await dispatch(removeUnusedPhotos(await device.photos.list()));
    return dispatch(storeLocal({ damage: null }));
  };

export const DamageActions = { findKept, markSeen, saveFile, eraseKept };
