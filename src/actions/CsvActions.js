import { waitUntilUnlocked } from '../authentication';
import { currencySetting, hasAmount, IMPORT_ANSWERS_SETTING_ID } from '../records';
import {
  selectAllRecords,
  selectCurrency,
  selectCurrencySetting,
  selectLabels,
  selectPieces,
  selectRecord,
  selectTables,
} from '../selectors';
import { addReleasedPicture, commitEdits, removeUnusedFiles, todayOn } from '../store';
import {
  fingerprintNewRows,
  importedRecordsOf,
  planImport,
  readSheet,
  storePictures,
  writeCsv,
} from '../transfer';
import { UserError } from '../utilities';

export { AS_NEW, decideRows, matchIdOf, MEANINGS } from '../transfer';

/** A file may set the currency only where the user has not, and no amount would be relabelled. */
const canChangeCurrency = (state, locale) =>
  (selectCurrencySetting(state).updatedAt === 0 || selectCurrency(state) === locale.currency) &&
  !selectAllRecords(state).some(hasAmount);

/** Opens the file chooser. Resolves to the file's sheets, or to null on cancel. */
const pickSheet =
  ({ onPicked } = {}) =>
  async (dispatch, getState, { device }) => {
    const file = await device.files.pick('sheet');
    if (!file) return null;
    try {
      onPicked?.(file);
      return await readSheet(file, { currency: selectCurrency(getState()) });
    } finally {
      await file.close();
    }
  };

/** Resolves to the plan that the preview shows and `importPlan` stores. */
const previewSheet =
  (file, choices = {}, { isStale, onProgress } = {}) =>
  (dispatch, getState, { device }) => {
    const state = getState();
    return planImport(file, choices, {
      isStale,
      onProgress,
      now: device.now(),
      today: todayOn(device),
      locale: device.locale,
      newId: device.randomId,
      sha256: device.hashing.sha256,
      labels: selectLabels(state),
      currency: selectCurrency(state),
      currencySetAt: selectCurrencySetting(state).updatedAt,
      canChangeCurrency: canChangeCurrency(state, device.locale),
      storedAnswers: selectRecord(state, 'setting', IMPORT_ANSWERS_SETTING_ID)?.importAnswers,
      pieces: selectTables(state).jewelry.rows,
      findPiece: id => selectRecord(state, 'jewelry', id),
    });
  };

const changesPhotos = (row, plan) =>
  row.changes.some(change => change.fact === 'photos' && plan.isAccepted(change));

const commitImport = (plan, photoNamesByRow, device, onProgress) =>
  commitEdits(
    (state, { newId }) => {
      const find = (type, id) => selectRecord(state, type, id);
      const records = importedRecordsOf(plan, { find, photoNamesByRow, newId });
      if (records.length === 0 || plan.currency === selectCurrency(state)) return records;
      if (!canChangeCurrency(state, device.locale)) throw new UserError('csv:currencyChanged');
      return records.concat(currencySetting(plan.currency));
    },
    {
      isImport: true,
      keepUndo: { fileName: plan.fileName, madeAt: device.now(), currency: plan.currency },
      onProgress,
    }
  );

/** A piece of which only the memory of its row changed does not count as updated. */
const countsOf = (changes, { updated }) => {
  const pieces = changes.filter(({ after }) => after.type === 'jewelry');
  const updatedIds = new Set(updated.map(({ stored }) => stored.id));
  return {
    addedCount: pieces.filter(({ before }) => !before || before.deleted).length,
    updatedCount: pieces.filter(({ after }) => updatedIds.has(after.id)).length,
  };
};

/**
 * Stores a workbook's pictures, and then the plan in one transaction. Resolves to the `changes` for
 * Undo, their counts, and the rows whose `unreadablePictures` were skipped.
 */
const importPlan =
  (plan, { signal, onProgress } = {}) =>
  async (dispatch, getState, { device }) => {
    const rows = plan.added
      .concat(plan.updated.filter(row => changesPhotos(row, plan)))
      .filter(({ pictures }) => pictures);
    const fileNames = [];
    const addPicture = async bytes => {
      fileNames.push(await dispatch(addReleasedPicture(bytes)));
      return fileNames.at(-1);
    };
    try {
      const { photoNamesByRow, unreadablePictures } = await storePictures(rows, addPicture, {
        signal,
        onProgress,
      });
      await fingerprintNewRows(plan);
      const changes = await dispatch(
        commitImport(plan, photoNamesByRow, device, rows.length > 0 ? undefined : onProgress)
      );
      return { changes, unreadablePictures, ...countsOf(changes, plan) };
    } finally {
      await dispatch(removeUnusedFiles(fileNames));
    }
  };

/** Offers every piece in the share sheet. Resolves to their number, or to null on cancel. */
const exportPieces =
  () =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const pieces = [...selectPieces(state)].sort((a, b) => b.createdAt - a.createdAt);
    if (pieces.length === 0) return 0;
    const file = await device.files.create(`jewelry-${todayOn(device)}.csv`);
    try {
      const names = { labels: selectLabels(state), currency: selectCurrency(state) };
      await writeCsv(pieces, names, bytes => file.append(bytes));
      await waitUntilUnlocked(getState);
      return (await file.share('text/csv')) ? pieces.length : null;
    } catch (error) {
      await file.discard();
      throw error;
    }
  };

export const CsvActions = { pickSheet, previewSheet, importPlan, exportPieces };
