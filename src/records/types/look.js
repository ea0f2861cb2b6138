import { translate } from '../../localization';
import { isWholeDate, weekdayOf, yearOf } from '../../utilities';
import { NAME_FIELD } from './jewelry';
import { coverOf, PHOTOS_FIELD } from './photos';
import { isOwned } from './status';

/** A look has either `dateWorn`, which may be a rough date, or, if it is a plan, `plannedFor`. */
export const LOOK_FIELDS = [
  PHOTOS_FIELD,
  NAME_FIELD,
  { key: 'dateWorn', kind: 'roughDate', cell: 'day' },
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

/** Whether to offer logging a worn look's `pieces` again for today. */
export const canWearAgain = (look, pieces, today) =>
  look.dateWorn !== today && pieces.some(isOwned);

/** The records whose photos show a look: the look itself, then its pieces, those without a photo left out. */
export const photographedIn = (look, pieces) => [look, ...pieces].filter(coverOf);

/** The name that a look is offered, so that logging one takes no typing. */
export const readyMadeName = day =>
  isWholeDate(day)
    ? translate(`looks:readyMadeNames.${weekdayOf(day)}`)
    : translate('looks:readyMadeRoughName', { year: yearOf(day) });

/** Whether the user gave the look a name of their own. */
export const isNamedLook = look => look.name !== readyMadeName(dayOfLook(look));

/** A ready-made name changes with the look's day. A name that the user typed is kept. */
export const nameAfterMove = (name, from, to) =>
  from && name === readyMadeName(from) ? readyMadeName(to) : name;

/** The look as worn on `day`, with its ready-made name following the day. */
export const asWornOn = (look, day) => ({
  ...look,
  name: nameAfterMove(look.name, dayOfLook(look), day),
  dateWorn: day,
  plannedFor: undefined,
});

/** Each look with a rough date counts as a day of its own, as it is on no calendar day. */
export const countDaysWorn = looks =>
  new Set(looks.map(look => (isWholeDate(look.dateWorn) ? look.dateWorn : look))).size;
