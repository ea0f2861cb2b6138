import { waitUntilUnlocked } from '../authentication';
import { selectDamage, selectFileNamesInUse } from '../selectors';
import { removeUnusedFiles, storeBatch, todayOn } from '../store';

/** What is still kept: `{ hasFile, photoCount }`, counting the photos that no record names. */
const findKept =
  () =>
  async (dispatch, getState, { device }) => {
    const names = await device.photos.list();
    const used = selectFileNamesInUse(getState());
    return {
      hasFile: await device.damagedDatabase.exists(),
      photoCount: names.filter(name => !used.has(name)).length,
    };
  };

/** The report no longer opens by itself. */
const markSeen = () =>
  storeBatch(
    state => {
      const damage = selectDamage(state);
      return damage && !damage.isSeen && { local: { damage: { ...damage, isSeen: true } } };
    },
    { mayDefer: true }
  );

/** Hands over a copy of the damaged database, for an expert. Resolves to whether it was saved. */
const saveFile =
  () =>
  async (dispatch, getState, { device }) => {
    const file = await device.files.create(`jewelry-damaged-${todayOn(device)}.sqlite`);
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
    // An empty batch writes any deferred ones, so what was salvaged is safe before its file goes.
    await dispatch(storeBatch({}));
    await device.damagedDatabase.remove();
    await dispatch(removeUnusedFiles(await device.photos.list()));
    return dispatch(storeBatch({ local: { damage: null } }));
  };

export const DamageActions = { findKept, markSeen, saveFile, eraseKept };
