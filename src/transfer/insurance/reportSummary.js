import { appraisedValueOf, costOf, photoNamesOf, STATUSES } from '../../records';
import { totalOf } from '../../utilities';

// The whole document is held in memory, and Android gives it 30 seconds to become a PDF.
const MOST_PIECES = 1000;
const MOST_PHOTOS = 4000;

const refusalOf = (count, photoCount) => {
  if (count === 0) return { key: 'insurance:refused.empty' };
  if (count > MOST_PIECES) {
    return { key: 'insurance:refused.pieces', params: { found: count, limit: MOST_PIECES } };
  }
  if (photoCount > MOST_PHOTOS) {
    return { key: 'insurance:refused.photos', params: { found: photoCount, limit: MOST_PHOTOS } };
  }
  return undefined;
};

/**
 * The figures that open a report, and the `refusal` if none can be made. Unlike Statistics, the
 * totals take in every piece given, as a claim is about pieces that she no longer has.
 */
export const summarizeReport = pieces => ({
  count: pieces.length,
  appraised: totalOf(pieces, appraisedValueOf),
  paid: totalOf(pieces, costOf),
  byStatus: STATUSES.map(status => {
    const group = pieces.filter(piece => piece.status === status);
    return { status, count: group.length, appraised: totalOf(group, appraisedValueOf) };
  }).filter(group => group.count > 0),
  refusal: refusalOf(pieces.length, pieces.flatMap(photoNamesOf).length),
});
