import { NAME_FIELD } from './jewelry';
import { PHOTOS_FIELD } from './photos';

export const LOOK_FIELDS = [
  PHOTOS_FIELD,
  NAME_FIELD,
  { key: 'dateWorn', kind: 'date', isRequired: true },
  { key: 'occasion', kind: 'text', suggests: 'occasion' },
  { key: 'jewelryIds', kind: 'references' },
  { key: 'details', kind: 'longText' },
];

export const pieceIdsOf = look => look.jewelryIds ?? [];
