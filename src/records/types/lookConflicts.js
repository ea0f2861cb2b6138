import { compareAscending } from '../../utilities';
import { withStayEndedOn } from './stays';
import { whereaboutsOn } from './whereabouts';

/**
 * Those of `wearings`, each `{ piece, day }`, that go against the piece's history, the earliest
 * first. Each gains the `whereabouts` of its piece on that day.
 */
export const conflictsOfWearings = (wearings, today) =>
  wearings
    .filter(({ piece }) => !piece.deleted)
    .map(({ piece, day }) => ({ piece, day, whereabouts: whereaboutsOn(piece, day, today) }))
    .filter(({ whereabouts }) => whereabouts.state !== 'atHome')
    .sort((a, b) => compareAscending(a.day, b.day));

/** Only a piece that was out can have come back. */
export const canBeBack = conflict => conflict.whereabouts.state === 'out';

/**
 * Whether the user's answer keeps a conflict's piece out of that day's look. The answer is `back`,
 * `leaveOut` or `anyway`.
 */
export const isLeftOutBy = (answer, conflict) =>
  answer === 'leaveOut' || (answer === 'back' && !canBeBack(conflict));

const backOn = (piece, day, today) => {
  const { stay } = whereaboutsOn(piece, day, today);
  return stay ? backOn(withStayEndedOn(piece, stay.id, day), day, today) : piece;
};

/** The pieces of these conflicts that were out, each back on the first day that it was worn. */
export const piecesBroughtBack = (conflicts, find, today) => {
  const pieces = new Map();
  conflicts.filter(canBeBack).forEach(({ piece: { id }, day }) => {
    pieces.set(id, backOn(pieces.get(id) ?? find(id), day, today));
  });
  return [...pieces.values()];
};
