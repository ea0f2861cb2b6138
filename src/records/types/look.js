import { translate } from '../../localization';
import { isSurelyBefore, weekdayOf } from '../../utilities';
import { NAME_FIELD } from './jewelry';
import { PHOTOS_FIELD } from './photos';
import { departureDateOf, isOwned } from './status';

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

const isAwayOn = ({ sentDate, backDate }, day) =>
  backDate
    ? isSurelyBefore(sentDate, day) && isSurelyBefore(day, backDate)
    : !isSurelyBefore(day, sentDate);

/** Whether she had a piece at home on that day, though it may have gone out or left since. */
export const isWearableOn = (piece, day) =>
  !piece.deleted &&
  (isOwned(piece) || isSurelyBefore(day, departureDateOf(piece))) &&
  !piece.stays?.some(stay => isAwayOn(stay, day));

/** Whether a piece was surely sold, given away or lost before that day. */
export const hadLeftBy = (piece, day) => isSurelyBefore(departureDateOf(piece), day);
