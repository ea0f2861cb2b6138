import { currentLocale, translate } from '../localization';
import { weekdayOf } from '../utilities';
import { readField } from './forms';
import { NAME_FIELD } from './jewelry';
import { PHOTOS_FIELD } from './photos';
import { isOwned } from './status';
import { openStayOf } from './stays';

/** A look has one of its two days: it was worn, or it is a plan. */
export const LOOK_FIELDS = [
  PHOTOS_FIELD,
  NAME_FIELD,
  { key: 'dateWorn', kind: 'date', cell: 'day' },
  { key: 'plannedFor', kind: 'anyDate', cell: 'day' },
  { key: 'occasion', kind: 'text', suggests: 'occasion' },
  { key: 'people', kind: 'textList', suggests: 'person' },
  { key: 'jewelryIds', kind: 'references' },
  { key: 'details', kind: 'longText' },
];

/** The day that a form's `dateWorn` or `plannedFor` input stands for, once it can be read. */
export const readLookDay = (values, key, today) => {
  const field = LOOK_FIELDS.find(other => other.key === key);
  return readField(field, values[key], { ...currentLocale(), today }).value;
};

export const pieceIdsOf = look => look.jewelryIds ?? [];

export const isPlan = look => !look.dateWorn && !!look.plannedFor;

export const dayOfLook = look => look.dateWorn ?? look.plannedFor;

/** From its day on, a plan waits for her to say whether she wore it. */
export const isPlanDue = (look, today) => isPlan(look) && look.plannedFor <= today;

/** The name that a look is offered, so that logging one takes no typing. */
export const readyMadeName = day => translate(`looks:readyMadeNames.${weekdayOf(day)}`);

/** A ready-made name follows its look to another day; one that she wrote stays. */
export const nameAfterMove = (name, from, to) =>
  from && name === readyMadeName(from) ? readyMadeName(to) : name;

/** Whether she still owns a piece, and it had not been sent away by that day. */
export const isWearableOn = (piece, day) => {
  const stay = openStayOf(piece);
  return isOwned(piece) && (!stay || stay.sentDate > day);
};

/** Whether a piece was surely sold, given away or lost before that day. */
export const hadLeftBy = (piece, day) => {
  const left = piece.soldDate ?? piece.givenDate ?? piece.lostDate;
  return left < day && !day.startsWith(left);
};
