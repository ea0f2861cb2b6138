import { isSurelyBefore } from '../../utilities';
import { departureDateOf } from './status';

const STAY_REASONS = ['lent', 'repair', 'consignment'];

/** A time that an owned piece spends away from home. It is open until it has a `backDate`. */
export const STAY_FIELDS = [
  { key: 'reason', kind: 'choice', choices: STAY_REASONS, isRequired: true },
  { key: 'withWhom', kind: 'text', suggests: 'keeper' },
  { key: 'sentDate', kind: 'roughDate' },
  { key: 'dueDate', kind: 'anyDate' },
  { key: 'backDate', kind: 'roughDate' },
  { key: 'cost', kind: 'money' },
  { key: 'note', kind: 'text' },
];

export const STAYS_FIELD = { key: 'stays', kind: 'rows', fields: STAY_FIELDS };

const isOpen = stay => stay.backDate === undefined;

/**
 * The piece can only be in one place, so of several open stays the one that began last counts.
 * Where their dates do not tell, it is the one that was entered last.
 */
const latestOf = stays =>
  stays.reduce(
    (latest, stay) => (isSurelyBefore(stay.sentDate, latest.sentDate) ? latest : stay),
    stays[0]
  );

/** Where an owned piece is now, if it is not at home. */
export const openStayOf = piece =>
  piece.stays && piece.status === 'owned' ? latestOf(piece.stays.filter(isOpen)) : undefined;

const endOf = (stay, piece, lastOpen) => {
  const departureDate = departureDateOf(piece);
  const isReplaced = isOpen(stay) && stay !== lastOpen;
  const endDate = isReplaced ? lastOpen.sentDate : stay.backDate;
  if (piece.status !== 'owned' && (stay === lastOpen || isSurelyBefore(departureDate, endDate))) {
    return { endedBy: 'departure', endDate: departureDate };
  }
  if (stay === lastOpen) return {};
  return { endedBy: isReplaced ? 'laterStay' : 'return', endDate };
};

/**
 * Each of a piece's stays as `{ stay, endedBy, endDate }`. It is ended by its `return`, by a
 * `laterStay` or by the piece's `departure`, or is still going on. Only a return is stored, so the
 * other ends follow a corrected date, a merge, an import or a restore by themselves.
 */
export const stayPeriodsOf = piece => {
  const { stays = [] } = piece;
  const lastOpen = latestOf(stays.filter(isOpen));
  return stays.map(stay => ({ stay, ...endOf(stay, piece, lastOpen) }));
};

/** The loan, repair or consignment on which a piece was when it was sold, given, lost or remade. */
export const stayAtDepartureOf = piece =>
  latestOf(
    stayPeriodsOf(piece)
      .filter(({ endedBy }) => endedBy === 'departure')
      .filter(({ stay, endDate }) => !isSurelyBefore(endDate, stay.sentDate))
      .map(({ stay }) => stay)
  );

export const isOverdue = (stay, today) => stay?.dueDate < today;

export const problemsOfStay = stay => {
  const early = ['dueDate', 'backDate'].find(key => isSurelyBefore(stay[key], stay.sentDate));
  return early && { [early]: { problem: 'beforeSent' } };
};

/** Brings the piece back on that day. Several stays are open if two devices each began one. */
export const withStaysEnded = (piece, day) => {
  if (!piece.stays?.some(isOpen)) return piece;
  const end = ({ stay, endedBy, endDate }) => {
    const backDate = (endedBy === 'laterStay' && endDate) || day;
    return {
      ...stay,
      backDate: isSurelyBefore(backDate, stay.sentDate) ? stay.sentDate : backDate,
    };
  };
  const stays = stayPeriodsOf(piece).map(period =>
    isOpen(period.stay) ? end(period) : period.stay
  );
  return { ...piece, stays };
};

/** Ends one of the piece's stays on that day, also one that had a later day back. */
export const withStayEndedOn = (piece, stayId, backDate) =>
  latestOf(piece.stays.filter(isOpen))?.id === stayId
    ? withStaysEnded(piece, backDate)
    : {
        ...piece,
        stays: piece.stays.map(stay => (stay.id === stayId ? { ...stay, backDate } : stay)),
      };

/** Stores the end of each open stay that a later one has replaced, so that it cannot reopen. */
export const withOneStayOpen = piece => {
  const replaced = ({ endedBy, endDate }) => endedBy === 'laterStay' && endDate;
  const periods = stayPeriodsOf(piece);
  if (!periods.some(replaced)) return piece;
  const stays = periods.map(period =>
    replaced(period) ? { ...period.stay, backDate: period.endDate } : period.stay
  );
  return { ...piece, stays };
};

export const repairsOf = piece => piece.stays?.filter(({ reason }) => reason === 'repair') ?? [];
