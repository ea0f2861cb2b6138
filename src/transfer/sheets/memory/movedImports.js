import { baseOf, isWeak, recordsMovingPieces } from '../../../records';
import { createFingerprinter, printsBy } from './facts';
import { matchRows } from './matchRows';
import { memoryOf } from './sheetMemory';

/** Lets imported pieces stand in for their sheet's rows. Their slots are found from what they remember. */
const rowsStandingFor = pieces => {
  // Labels have other ids on another device, so they are not compared.
  const printsOfPiece = printsBy(createFingerprinter([], () => undefined));
  const slots = new Map();
  pieces.forEach(piece => {
    const slotByPrint = new Map([...memoryOf(piece)].map(([slot, print]) => [print, slot]));
    printsOfPiece(piece).forEach((print, fact) => {
      if (slotByPrint.has(print)) slots.set(fact, slotByPrint.get(print));
    });
  });
  const memory = {
    printsOfPiece,
    printsOfRow: ({ piece }) => printsOfPiece(piece),
    slotOf: fact => slots.get(fact),
    textFor: ({ piece }) => piece.sheetFingerprints,
  };
  const table = { memory };
  return pieces.map(piece => ({ piece, table, hasOwnId: true }));
};

/**
 * A row that was edited between two imports gives its piece another id on each device. Resolves to the
 * records that move such pieces of this device to the ids that they have among the `incoming` records,
 * so that the two merge. A piece in doubt stays as it is.
 * `find` gives this device's records, in the currency of the incoming ones.
 */
export const moveImportsToIncomingIds = async (incoming, { tables, find, stamp }) => {
  const isImported = piece => piece.type === 'jewelry' && !piece.deleted && isWeak(baseOf(piece));
  const own = tables.jewelry.rows.filter(isImported).map(({ id }) => find('jewelry', id));
  if (own.length === 0) return [];
  const ownIds = new Set(own.map(({ id }) => id));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const others = incoming.filter(
    piece => isImported(piece) && (ownIds.has(piece.id) || !find('jewelry', piece.id))
  );
  const byId = new Map(others.map(piece => [piece.id, piece]));
  const candidates = own.filter(({ id }) => byId.has(id) || !incomingIds.has(id));
  if (candidates.every(({ id }) => byId.has(id)) || others.every(({ id }) => ownIds.has(id)))
    return [];

  const piecesUnderId = id => (byId.has(id) ? [byId.get(id)] : []);
  const matches = await matchRows(rowsStandingFor(candidates), others, piecesUnderId);
  const moves = [...matches]
    .map(([row, match]) => [row.piece.id, match.piece?.id])
    .filter(([id, newId]) => newId && newId !== id);
  return moves.length > 0 ? recordsMovingPieces(new Map(moves), { tables, find, stamp }) : [];
};
