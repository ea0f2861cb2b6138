import { isSurelyBefore } from '../../utilities';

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

const stayFields = (...keys) => STAY_FIELDS.filter(({ key }) => keys.includes(key));

export const SENDING_FIELDS = stayFields('reason', 'withWhom', 'sentDate', 'dueDate', 'note');

export const PAST_REPAIR_FIELDS = [
  { key: 'backDate', label: 'repairDate', kind: 'roughDate', isRequired: true },
  ...stayFields('withWhom', 'cost', 'note'),
];

const isOpen = stay => stay.backDate === undefined;

/** Where an owned piece is now, if it is not at home. */
export const openStayOf = piece =>
  piece.stays && piece.status === 'owned' ? piece.stays.filter(isOpen).pop() : undefined;

export const isOverdue = (stay, today) => stay?.dueDate < today;

export const problemsOfStay = stay => {
  const early = ['dueDate', 'backDate'].find(key => isSurelyBefore(stay[key], stay.sentDate));
  return early && { [early]: { problem: 'beforeSent' } };
};

/** Ends the piece's time away on that day. Several stays are open if two devices each began one. */
export const withStaysEnded = (piece, day) => {
  if (!piece.stays?.some(isOpen)) return piece;
  const end = stay => ({
    ...stay,
    backDate: isSurelyBefore(day, stay.sentDate) ? stay.sentDate : day,
  });
  return { ...piece, stays: piece.stays.map(stay => (isOpen(stay) ? end(stay) : stay)) };
};

export const withoutStay = (piece, stayId) => {
  const stays = piece.stays?.filter(({ id }) => id !== stayId);
  return { ...piece, stays: stays?.length > 0 ? stays : undefined };
};

/** Adds a stay, or replaces the one with its id. An open stay ends any other that is open. */
export const withStay = (piece, stay, today) => {
  const others = withoutStay(piece, stay.id);
  const { stays = [] } = isOpen(stay) ? withStaysEnded(others, stay.sentDate ?? today) : others;
  return { ...piece, stays: [...stays, stay] };
};

export const repairsOf = piece => piece.stays?.filter(({ reason }) => reason === 'repair') ?? [];
