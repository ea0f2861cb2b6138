import { isSurelyBefore } from '../../utilities';
import { departureDateOf } from './status';
import { arrivalAfter, whereaboutsByDatesOn } from './whereabouts';

const startOf = stay => stay.sentDate ?? stay.backDate;

const startsBeforeEndOf = (stay, other) =>
  other.backDate ? isSurelyBefore(startOf(stay), other.backDate) : true;

/** An open stay with no date is known only to be going on now, so it overlaps only an open one. */
const overlap = (a, b) => startsBeforeEndOf(a, b) && startsBeforeEndOf(b, a);

const conflictsOfStay = (stay, piece) => {
  const date = startOf(stay);
  const arrival = arrivalAfter(piece, date);
  const departure = departureDateOf(piece);
  return [
    arrival && { kind: 'outBeforeArrival', key: stay.id, date, otherDate: arrival },
    isSurelyBefore(departure, date) && {
      kind: 'outAfterDeparture',
      key: stay.id,
      date,
      otherDate: departure,
    },
    ...piece.stays
      .filter(other => other !== stay && overlap(stay, other))
      .map(other => ({
        kind: stay.backDate || other.backDate ? 'overlap' : 'alreadyOut',
        key: `${stay.id} ${other.id}`,
        stay,
      })),
  ];
};

const conflictOfWear = (day, piece) => {
  const { state, date } = whereaboutsByDatesOn(piece, day);
  return state !== 'atHome' && { kind: `worn.${state}`, key: day, date: day, otherDate: date };
};

const conflictsOf = (piece, wornDays) => {
  const date = departureDateOf(piece);
  const arrival = arrivalAfter(piece, date);
  return [
    arrival && { kind: 'leftBeforeArrival', date, otherDate: arrival },
    ...(piece.stays ?? []).flatMap(stay => conflictsOfStay(stay, piece)),
    ...wornDays.map(day => conflictOfWear(day, piece)),
  ].filter(Boolean);
};

/**
 * The first pair of facts that cannot both hold in the piece `after` an edit, and that it did not
 * have `before`, so that the user is asked once. It is `{ kind, date, otherDate }` or, for two
 * stays, `{ kind, stay }` with the one that the edit left alone.
 */
export const newConflictOf = (before, after, wornDays) => {
  const idOf = ({ kind, key }) => `${kind} ${key}`;
  const known = new Set(conflictsOf(before, wornDays).map(idOf));
  return conflictsOf(after, wornDays).find(
    conflict =>
      !known.has(idOf(conflict)) && (!conflict.stay || before.stays?.includes(conflict.stay))
  );
};
