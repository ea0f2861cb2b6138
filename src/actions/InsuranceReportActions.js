import { isOwned } from '../records';
import { selectCurrency, selectLabels, selectPieces, selectRecord } from '../selectors';
import { todayOn } from '../store';
import { reportDocument, summarizeReport } from '../transfer';
import { compareAscending, sortKeyOf, UserError } from '../utilities';
import { PrintActions } from './PrintActions';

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

const preview = pieceIds => (dispatch, getState) =>
  summarizeReport(piecesFor(getState(), pieceIds));

/**
 * Makes the report and hands it to `output`. `includes` switches on `locations`, `notes` and
 * `givers`. Resolves to `{ isDelivered, missingPhotos }`.
 */
const make =
  ({ pieceIds, includes = {}, output }, task) =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const chosen = piecesFor(state, pieceIds);
    const { refusal } = summarizeReport(chosen);
    if (refusal) throw new UserError(refusal.key, refusal.params);

    const document = reportDocument(pieceIds ? chosen : byName(chosen), {
      includes,
      today: todayOn(device),
      currency: selectCurrency(state),
      labels: selectLabels(state),
    });
    return dispatch(PrintActions.deliver(document, output, task));
  };

export const InsuranceReportActions = { preview, make };
