import { strToU8 } from 'fflate';

import { isOwned } from '../records';
import { selectCurrency, selectLabels, selectPieces, selectRecord } from '../selectors';
import { reportDocument, scaleReportPhotos, summarizeReport } from '../transfer';
import { compareAscending, localDayOf, sortKeyOf, UserError } from '../utilities';
import { waitUntilUnlocked } from './waitUntilUnlocked';

const byName = pieces =>
  pieces
    .map(piece => ({ piece, key: sortKeyOf(piece.name) }))
    .sort((a, b) => compareAscending(a.key, b.key))
    .map(({ piece }) => piece);

/** The pieces named, in the order of the list that they came from, or else everything owned. */
const piecesFor = (state, pieceIds) =>
  pieceIds
    ? pieceIds
        .map(id => selectRecord(state, 'jewelry', id))
        .filter(piece => piece && !piece.deleted)
    : selectPieces(state).filter(isOwned);

/** The report's figures, and the `outputs` that this device offers. */
const preview =
  pieceIds =>
  (dispatch, getState, { device }) => ({
    ...summarizeReport(piecesFor(getState(), pieceIds)),
    outputs: device.printer.outputs,
  });

const download = async (files, { name, html }, mayHandOver) => {
  const file = await files.create(`${name}.html`);
  try {
    await file.append(strToU8(html));
    return (await mayHandOver()) && (await file.share('text/html'));
  } finally {
    await file.discard();
  }
};

/**
 * Makes the report and hands it to `output`. `includes` switches on `locations`, `notes` and
 * `givers`. Resolves to `{ isDelivered, missingPhotos }`.
 */
const make =
  ({ pieceIds, includes = {}, output }, task = {}) =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const chosen = piecesFor(state, pieceIds);
    const { refusal } = summarizeReport(chosen);
    if (refusal) throw new UserError(refusal.key, refusal.params);

    const pieces = pieceIds ? chosen : byName(chosen);
    const photosByPiece = await scaleReportPhotos(pieces, device.photos, task);
    const today = localDayOf(device.now());
    const html = reportDocument(pieces, {
      today,
      includes,
      photosByPiece,
      currency: selectCurrency(state),
      labels: selectLabels(state),
    });

    const page = { name: `insurance-report-${today}`, html };
    const mayHandOver = () => waitUntilUnlocked(getState, task.signal);
    const isDelivered = await (output === 'download'
      ? download(device.files, page, mayHandOver)
      : device.printer.print(page, { localeTag: device.locale.tag, mayHandOver }));
    const missingPhotos = [...photosByPiece.values()].flat().filter(({ jpeg }) => !jpeg).length;
    return { isDelivered, missingPhotos };
  };

export const InsuranceReportActions = { preview, make };
