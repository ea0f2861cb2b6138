import { isWellFormedConflict } from '../records';
import {
  firstPageNoteOf,
  isFirstPageCurrent,
  selectDraft,
  selectHasPassword,
  selectHasUnseenDamage,
} from '../selectors';
import {
  defaultRecordsFor,
  findMalformedQuickly,
  hasKeptPassword,
  mendRecords,
  mirrorBatch,
  planRepair,
  removeReleasedFiles,
  selectReleasedFiles,
  storeBatch,
} from '../store';
import { CalendarActions } from './CalendarActions';
import { DeletedActions } from './DeletedActions';
import { PhotoQueueActions } from './PhotoQueueActions';

/**
 * What a launch adds to the database's contents: mended records and missing defaults. If the device
 * id that phone backups cannot reach is another, this database is a copy and takes a new one.
 */
const planAdditions = async ({ records, local }, device) => {
  const keptId = await device.installation.readId().catch(() => null);
  const isEmptied = records.length === 0 && !!keptId;
  const repair = await planRepair(findMalformedQuickly(records), { local, isEmptied }, device);
  const isMissing = ({ type, id }) => !records.some(each => each.id === id && each.type === type);
  return {
    records: [...repair.records, ...defaultRecordsFor(device).filter(isMissing)],
    local: {
      ...(keptId !== local.deviceId && { deviceId: device.randomId() }),
      // Format 1 kept no such list, and removed every unused file at launch.
      ...(!local.releasedFiles && {
        releasedFiles: records.length > 0 ? await device.photos.list() : [],
      }),
      ...repair.local,
    },
  };
};

/** Puts what was read from the database into the store. It writes nothing. */
const fillStore =
  ({ conflicts, ...contents }) =>
  async dispatch => {
    const keptConflicts = conflicts.filter(isWellFormedConflict);
    dispatch(CalendarActions.noticeDay());
    await dispatch(mirrorBatch({ ...contents, keptConflicts, replacesEverything: true }));
  };

/**
 * Fills the store with the first page alone, and resolves to whether it did. It does not where the
 * app opens on another page, or has something to mend first.
 */
const loadFirstPage =
  () =>
  async (dispatch, getState, { device, database }) => {
    const [contents, hasHash] = await Promise.all([
      database.readFirstPage(),
      hasKeptPassword(device),
    ]);
    const isUsable =
      !!contents &&
      isFirstPageCurrent(contents, device.appVersion) &&
      !selectDraft(contents) &&
      !selectHasUnseenDamage(contents) &&
      // Only the whole read can tell a leftover hash from a password that damage has hidden.
      (selectHasPassword(contents) || !hasHash) &&
      findMalformedQuickly(contents.records).length === 0;
    if (isUsable) await dispatch(fillStore(contents));
    return isUsable;
  };

/**
 * Fills the store with everything, in one turn of the write queue that starts with `before()`. So
 * whatever the screens ask to write meanwhile is built on the whole collection.
 */
const load =
  ({ before }) =>
  (dispatch, getState, { device, database }) =>
    dispatch(
      storeBatch(
        async () => {
          await before();
          const contents = await database.load();
          const added = await planAdditions(contents, device);
          const records = contents.records.concat(added.records);
          await dispatch(
            fillStore({ ...contents, records, local: { ...contents.local, ...added.local } })
          );
          return added.records.length + Object.keys(added.local).length > 0 && added;
        },
        { isRepair: true, mayDefer: true }
      )
    );

/** Notes the first page for the next launch, which without a note is merely slower. */
const noteFirstPage =
  () =>
  (dispatch, getState, { device, database }) =>
    dispatch(
      storeBatch(
        async state => {
          const firstPageNote = firstPageNoteOf(state, device.appVersion);
          return !(await database.hasFirstPageNote(firstPageNote)) && { firstPageNote };
        },
        { mayDefer: true }
      )
    ).catch(() => {});

/**
 * Clears expired records and released files. A step that fails is logged, and left to the next
 * launch.
 */
const tidyUp =
  () =>
  async (dispatch, getState, { device }) => {
    await device.files.clearTemporary();
    // No file goes unless every record has been found sound, or mended.
    await dispatch(mendRecords());
    const steps = [
      DeletedActions.purgeExpired,
      () => removeReleasedFiles(selectReleasedFiles(getState())),
      PhotoQueueActions.resume,
    ];
    for (const step of steps) await dispatch(step()).catch(() => {});
  };

export const StartupActions = {
  loadFirstPage,
  load,
  noteFirstPage,
  tidyUp,
};
