import { translate } from '../../localization';
import { isSurelyBefore, weekdayOf } from '../../utilities';
import { NAME_FIELD } from './jewelry';
import { PHOTOS_FIELD } from './photos';
import { departureDateOf, isOwned } from './status';

/** A look has either `dateWorn` or, if it is a plan, `plannedFor`. */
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

export const pieceIdsOf = look => look.jewelryIds ?? [];

export const isPlan = look => !look.dateWorn && !!look.plannedFor;

export const dayOfLook = look => look.dateWorn ?? look.plannedFor;

/** From a plan's day on, the app asks whether the user wore it. */
export const isPlanDue = (look, today) => isPlan(look) && look.plannedFor <= today;

/** The name that a look is offered, so that logging one takes no typing. */
export const readyMadeName = day => translate(`looks:readyMadeNames.${weekdayOf(day)}`);

/** A ready-made name changes with the look's day. A name that the user typed is kept. */
export const nameAfterMove = (name, from, to) =>
  from && name === readyMadeName(from) ? readyMadeName(to) : name;

const isAwayOn = ({ sentDate, backDate }, day) =>
  backDate
    ? isSurelyBefore(sentDate, day) && isSurelyBefore(day, backDate)
    : !isSurelyBefore(day, sentDate);

/** Whether the user had the piece at home on that day, even if it has been lent or sold since. */
export const isWearableOn = (piece, day) =>
  !piece.deleted &&
  (isOwned(piece) || isSurelyBefore(day, departureDateOf(piece))) &&
  !piece.stays?.some(stay => isAwayOn(stay, day));

/** Whether a piece was surely sold, given away or lost before that day. */
export const hadLeftBy = (piece, day) => isSurelyBefore(departureDateOf(piece), day);
