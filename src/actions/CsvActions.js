import { waitUntilUnlocked } from '../authentication';
import { currencySetting, hasAmount, isUndone } from '../records';
import {
  selectAllRecords,
  selectCurrency,
  selectCurrencySetting,
  selectLabels,
  selectPieces,
  selectRecord,
} from '../selectors';
import { addReleasedPicture, commitEdits, removeUnusedFiles, todayOn } from '../store';
import { planImport, readSheet, storePictures, writeCsv } from '../transfer';
import { isSameValue, UserError } from '../utilities';

export { decideRows } from '../transfer';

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
      return await readSheet(file);
    } finally {
      await file.close();
    }
  };

/** Resolves to the plan that the preview shows and `importPlan` stores. */
const previewSheet =
  (file, answers = {}, { isStale } = {}) =>
  (dispatch, getState, { device }) => {
    const state = getState();
    return planImport(file, answers, {
      isStale,
      now: device.now(),
      today: todayOn(device),
      locale: device.locale,
      newId: device.randomId,
      sha256: device.hashing.sha256,
      labels: selectLabels(state),
      currency: selectCurrency(state),
      canChangeCurrency: canChangeCurrency(state, device.locale),
      pieces: selectPieces(state),
      findPiece: id => selectRecord(state, 'jewelry', id),
    });
  };

/** Sync may have run since the preview. A piece that has arrived meanwhile is left alone. */
const piecesToAdd = (state, plan, photosByRow, newId) =>
  plan.added.flatMap(row => {
    const photos = photosByRow.get(row);
    const piece = photos ? { ...row.piece, photos } : row.piece;
    const stored = selectRecord(state, 'jewelry', piece.id);
    // The user may add a row although its piece already exists, and it then gets a new id.
    if (row.kind === 'copy' || (stored && row.kind !== 'new')) return { ...piece, id: newId() };
    return !stored || isUndone(stored) ? piece : [];
  });

/** A piece is updated only if the affected fields are still as the preview showed them. */
const piecesToUpdate = (state, plan, photosByRow) =>
  plan.updated.flatMap(row => {
    const current = selectRecord(state, 'jewelry', row.stored.id);
    const isAsShown = ['deleted', 'status', ...Object.keys(row.changes)].every(key =>
      isSameValue(current[key], row.stored[key])
    );
    return isAsShown
      ? { ...current, ...row.changes, photos: current.photos ?? photosByRow.get(row) }
      : [];
  });

const commitImport = (plan, photosByRow, device, onProgress) =>
  commitEdits(
    state => {
      const pieces = piecesToAdd(state, plan, photosByRow, device.randomId).concat(
        piecesToUpdate(state, plan, photosByRow)
      );
      if (pieces.length === 0) return [];
      if (plan.currency === selectCurrency(state)) return plan.labels.concat(pieces);
      if (!canChangeCurrency(state, device.locale)) throw new UserError('csv:currencyChanged');
      return plan.labels.concat(pieces, currencySetting(plan.currency));
    },
    {
      isImport: true,
      keepUndo: { fileName: plan.fileName, madeAt: device.now(), currency: plan.currency },
      onProgress,
    }
  );

/**
 * Stores a workbook's pictures, and then the plan in one transaction. Resolves to the `changes` for
 * Undo, and the rows whose `unreadablePictures` were skipped.
 */
const importPlan =
  (plan, { signal, onProgress } = {}) =>
  async (dispatch, getState, { device }) => {
    const rows = plan.added.concat(plan.updated).filter(({ pictures }) => pictures);
    const fileNames = [];
    const addPicture = async bytes => {
      fileNames.push(await dispatch(addReleasedPicture(bytes)));
      return fileNames.at(-1);
    };
    try {
      const { photosByRow, unreadablePictures } = await storePictures(rows, addPicture, {
        signal,
        onProgress,
      });
      const changes = await dispatch(
        commitImport(plan, photosByRow, device, rows.length > 0 ? undefined : onProgress)
      );
      return { changes, unreadablePictures };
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
