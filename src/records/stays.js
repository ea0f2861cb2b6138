export const STAY_REASONS = ['lent', 'repair', 'consignment'];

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

const isOpen = stay => stay.backDate === undefined;

/** Where an owned piece is now, if it is not at home. */
export const openStayOf = piece =>
  piece.stays && piece.status === 'owned' ? piece.stays.filter(isOpen).pop() : undefined;

export const isOverdue = (stay, today) => stay?.dueDate < today;
