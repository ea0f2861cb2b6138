import { currentLocale } from '../localization';
import { isOwned, readField } from '../records';
import {
  selectCurrency,
  selectLabels,
  selectLocal,
  selectPieces,
  selectRecord,
} from '../selectors';
import { LOCAL_KEYS, storeBatch, todayOn } from '../store';
import {
  papersOf,
  piecesOfClaim,
  reachesMinimum,
  reportDocument,
  sortedByName,
  summarizeReport,
} from '../transfer';
import { tidyLine, UserError } from '../utilities';
import { PrintActions } from './PrintActions';

const MINIMUM_FIELD = { key: 'minimum', kind: 'money' };
const NO_POLICY_HOLDER = { name: '', policyNumber: '' };

/** The pieces of a claim, those named in the order of their list, or else everything owned. */
const piecesFor = (state, { pieceIds, claimPieceId }) => {
  if (claimPieceId) return piecesOfClaim(selectPieces(state), claimPieceId);
  if (!pieceIds) return selectPieces(state).filter(isOwned);
  return pieceIds
    .map(id => selectRecord(state, 'jewelry', id))
    .filter(piece => piece && !piece.deleted);
};

/** The pieces that are `listed`, and how many are `belowMinimum`. */
const choosePieces = (state, request) => {
  const all = piecesFor(state, request);
  const listed = all.filter(piece => reachesMinimum(piece, request.minimum));
  return { listed, belowMinimum: all.length - listed.length };
};

/** Reads a typed minimum value into `{ value }` or `{ problem, params }`. */
const readMinimum = text => (dispatch, getState) => {
  const currency = selectCurrency(getState());
  const result = readField(MINIMUM_FIELD, text, { ...currentLocale(), currency });
  return result.foreign ? { problem: 'notOwnCurrency', params: { currency } } : result;
};

/** The figures of the report that `make` would make, and how many papers it could hold. */
const preview =
  (request = {}) =>
  (dispatch, getState) => {
    const { listed, belowMinimum } = choosePieces(getState(), request);
    return {
      ...summarizeReport(listed),
      belowMinimum,
      claimNumber: request.claimPieceId && listed[0]?.lostReference,
      pictureCount: papersOf(listed, { arePdfs: false }).length,
      pdfCount: papersOf(listed, { arePdfs: true }).length,
    };
  };

const storedPolicyHolder = () => (dispatch, getState) =>
  selectLocal(getState(), LOCAL_KEYS.policyHolder) ?? NO_POLICY_HOLDER;

const rememberPolicyHolder = policyHolder => storeBatch({ local: { policyHolder } });

/**
 * Makes the report, of `pieceIds`, of the claim for `claimPieceId` or of everything owned, and hands it
 * to `output`. `minimum` is in hundredths. `includes` switches on `locations`, `notes`, `givers`,
 * `pictures` and `pdfs`. Resolves as `PrintActions.deliver` does.
 */
const make =
  ({ includes = {}, policyHolder = NO_POLICY_HOLDER, output, ...request }, task) =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const { listed, belowMinimum } = choosePieces(state, request);
    const { refusal } = summarizeReport(listed);
    if (refusal) throw new UserError(refusal.key, refusal.params);

    const document = reportDocument(request.pieceIds ? listed : sortedByName(listed), {
      includes,
      belowMinimum,
      minimum: request.minimum,
      isClaim: !!request.claimPieceId,
      ownerName: tidyLine(policyHolder.name),
      policyNumber: tidyLine(policyHolder.policyNumber),
      today: todayOn(device),
      currency: selectCurrency(state),
      labels: selectLabels(state),
    });
    return dispatch(PrintActions.deliver(document, output, task));
  };

export const InsuranceReportActions = {
  readMinimum,
  preview,
  storedPolicyHolder,
  rememberPolicyHolder,
  make,
};
