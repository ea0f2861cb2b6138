import { NAME_FIELD } from './jewelry';
import { PHOTOS_FIELD } from './photos';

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
