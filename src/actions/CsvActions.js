import { currencySetting, hasAmount, isPurged } from '../records';
import {
  selectAllRecords,
  selectCurrency,
  selectCurrencySetting,
  selectLabels,
  selectPieces,
  selectRecord,
} from '../selectors';
import { planImport, readSheet, writeCsv } from '../transfer';
import { localDayOf, UserError } from '../utilities';
import { commitEdits } from './commitEdits';
import { waitUntilUnlocked } from './waitUntilUnlocked';

/** A piece in Recently deleted is still here. One whose import was undone is not. */
const isAlreadyHere = (state, id) => {
  const piece = selectRecord(state, 'jewelry', id);
  return !!piece && !isPurged(piece);
};

/** A file may set the currency only where the owner has not, and no amount would be relabelled. */
const canChangeCurrency = (state, locale) =>
  (selectCurrencySetting(state).updatedAt === 0 || selectCurrency(state) === locale.currency) &&
  !selectAllRecords(state).some(hasAmount);

/** Opens the file chooser. Resolves to the file as a sheet, or to null on cancel. */
const pickSheet =
  ({ onPicked } = {}) =>
  async (dispatch, getState, { device }) => {
    const file = await device.files.pick('csv');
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
  (sheet, answers = {}, { isStale } = {}) =>
  (dispatch, getState, { device }) => {
    const state = getState();
    return planImport(sheet, answers, {
      isStale,
      now: device.now(),
      today: localDayOf(device.now()),
      locale: device.locale,
      newId: device.randomId,
      sha256: device.hashing.sha256,
      labels: selectLabels(state),
      currency: selectCurrency(state),
      canChangeCurrency: canChangeCurrency(state, device.locale),
      isAlreadyHere: id => isAlreadyHere(state, id),
    });
  };

/** One transaction; resolves to the changes for Undo. Sync may have run since the plan was made. */
const importPlan =
  (plan, { onProgress } = {}) =>
  (dispatch, getState, { device }) =>
    dispatch(
      commitEdits(
        state => {
          const pieces = plan.pieces.filter(({ id }) => !isAlreadyHere(state, id));
          if (pieces.length === 0) return [];
          if (plan.currency === selectCurrency(state)) return plan.labels.concat(pieces);
          if (!canChangeCurrency(state, device.locale)) throw new UserError('csv:currencyChanged');
          return plan.labels.concat(pieces, currencySetting(plan.currency));
        },
        { onProgress }
      )
    );

/** Offers every piece in the share sheet. Resolves to their number, or to null on cancel. */
const exportPieces =
  () =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const pieces = [...selectPieces(state)].sort((a, b) => b.createdAt - a.createdAt);
    if (pieces.length === 0) return 0;
    const file = await device.files.create(`jewelry-${localDayOf(device.now())}.csv`);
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
