import { costOf, isForeignOnly, latestAppraisalOf, photoNamesOf, STATUSES } from '../../records';
import { totalOf } from '../../utilities';
import { MOST_PRINTED_PIECES } from '../printing';

const MOST_PHOTOS = 4000;

const refusalOf = (count, photoCount) => {
  if (count === 0) return { key: 'insurance:refused.empty' };
  if (count > MOST_PRINTED_PIECES) {
    return {
      key: 'insurance:refused.pieces',
      params: { found: count, limit: MOST_PRINTED_PIECES },
    };
  }
  if (photoCount > MOST_PHOTOS) {
    return { key: 'insurance:refused.photos', params: { found: photoCount, limit: MOST_PHOTOS } };
  }
  return undefined;
};

/** The record that holds a piece's appraised value, and the one that holds its price. */
export const appraisalOf = piece => latestAppraisalOf(piece) ?? {};
export const purchaseOf = piece => ({ ...piece, purchasePrice: costOf(piece) });

/** A total in the collection's currency, and how many `foreign` and `unknown` amounts it leaves out. */
const totalIn = (records, key) => {
  const { total, unknown } = totalOf(records, record => record[key]);
  const foreign = records.filter(record => isForeignOnly(record, key)).length;
  return { total, known: records.length - unknown, foreign, unknown: unknown - foreign };
};

const totalAppraised = pieces => totalIn(pieces.map(appraisalOf), 'appraisedValue');

/**
 * The figures that open a report, and the `refusal` if none can be made. Unlike Statistics, the
 * totals take in every piece given, as a claim is about pieces that the user no longer has.
 */
export const summarizeReport = pieces => ({
  count: pieces.length,
  appraised: totalAppraised(pieces),
  paid: totalIn(pieces.map(purchaseOf), 'purchasePrice'),
  byStatus: STATUSES.map(status => {
    const group = pieces.filter(piece => piece.status === status);
    return { status, count: group.length, appraised: totalAppraised(group) };
  }).filter(group => group.count > 0),
  refusal: refusalOf(pieces.length, pieces.flatMap(photoNamesOf).length),
});
