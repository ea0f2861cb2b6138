import { appraisedValueOf, costOf, isForeignOnly } from '../../records';
import { compareAscending, foldText, mimeTypeOf, sortKeyOf } from '../../utilities';
import { appraisalOf } from './reportSummary';

export const sortedByName = pieces =>
  pieces
    .map(piece => ({ piece, key: sortKeyOf(piece.name) }))
    .sort((a, b) => compareAscending(a.key, b.key))
    .map(({ piece }) => piece);

const claimKeyOf = piece => foldText(piece.lostReference ?? '').replace(/[\s.,/#-]/g, '');

/** The lost pieces with this one's claim number, however it is spaced. Without one it stands alone. */
export const piecesOfClaim = (pieces, id) => {
  const lost = pieces.filter(piece => piece.status === 'lost');
  const first = lost.find(piece => piece.id === id);
  const key = first && claimKeyOf(first);
  return lost.filter(piece => piece === first || (key && claimKeyOf(piece) === key));
};

/**
 * Whether a piece is worth `minimum`, by its latest appraisal or else its price. An amount in another
 * currency cannot be compared, so its piece is listed.
 */
export const reachesMinimum = (piece, minimum) => {
  if (!minimum || isForeignOnly(appraisalOf(piece), 'appraisedValue')) return true;
  const value = appraisedValueOf(piece) ?? costOf(piece);
  return value === undefined ? isForeignOnly(piece, 'purchasePrice') : value >= minimum;
};

/** The pieces' papers that are PDFs, or those that are pictures, each with its piece's `number`. */
export const papersOf = (pieces, { arePdfs }) =>
  pieces.flatMap((piece, at) =>
    (piece.papers ?? [])
      .filter(paper => (mimeTypeOf(paper.fileName) === 'application/pdf') === arePdfs)
      .map(({ fileName, title }) => ({ fileName, title, piece, number: at + 1 }))
  );
