import { StartupActions } from '../../src/actions';
import { launch } from '../../src/launch';
import { recordKeyOf } from '../../src/records';
import { selectAllRecords, selectConflicts, selectFileNamesInUse } from '../../src/selectors';
import { sha256 } from '../support/backups';

const digestOf = items => sha256(JSON.stringify(items.map(item => JSON.stringify(item)).sort()));

// A first launch that is cut off may draw its device id again, and a restore
// notes its files for tidying before it stores anything.
const summarize = ({ records, conflicts, local: { deviceId, releasedFiles, ...local } }) => ({
  recordCount: new Set(records.map(recordKeyOf)).size,
  records: digestOf(records),
  conflicts: digestOf(conflicts),
  local: digestOf(Object.entries(local).filter(([, value]) => value !== null)),
  hasDeviceId: !!deviceId,
});

export const inStore = store => {
  const state = store.getState();
  const [records, conflicts] = [selectAllRecords(state), selectConflicts(state)];
  return summarize({ records, conflicts, local: state.local });
};

export const inDatabase = store =>
  store.dispatch((dispatch, getState, { database }) => database.load().then(summarize));

/** Launches and tidies as the app does, checks the file and the photos, and says what is there. */
export const afterReopening = async device => {
  const { store, close } = await launch(device);
  await store.dispatch(StartupActions.tidyUp());
  await close();

  const connection = await device.openDatabase();
  const { rows } = await connection.execute('PRAGMA integrity_check');
  await connection.closeAsync();
  expect(rows).toEqual([{ integrity_check: 'ok' }]);

  const names = (await device.photos.list()).sort();
  expect(names).toEqual([...selectFileNamesInUse(store.getState())].sort());
  const photos = {};
  for (const name of names) photos[name] = sha256(await device.photos.readBytes(name));
  return { ...inStore(store), photos };
};
