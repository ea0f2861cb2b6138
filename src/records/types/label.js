import { translate } from '../../localization';
import { foldText } from '../../utilities';
import { NAME_FIELD } from './jewelry';

export const LABEL_TYPES = ['category', 'location', 'collection'];

export const LABEL_FIELDS = [{ ...NAME_FIELD, maxLength: 40 }];

export const LOCATION_FIELDS = [
  ...LABEL_FIELDS,
  { key: 'lastCheckedDate', kind: 'date', isBookkeeping: true },
];

/** The field by which a piece points to a label of this type. */
export const labelKeyOf = type => `${type}Id`;

/** Whether these records include a live label of this one's type and name. Such labels act as one. */
export const hasNamesakeAmong = (records, label) =>
  records.some(
    ({ type, deleted, name }) =>
      type === label.type && !deleted && foldText(name) === foldText(label.name)
  );

/** The pieces that name any of these labels, including those no longer owned or deleted. */
export const piecesNaming = (tables, type, ids) =>
  tables.jewelry.rows.filter(piece => ids.includes(piece[labelKeyOf(type)]));

/** Deleting a label clears it from its pieces. */
export const piecesClearedOf = ({ type, id, deleted }, tables) =>
  deleted
    ? piecesNaming(tables, type, [id]).map(piece => ({ ...piece, [labelKeyOf(type)]: undefined }))
    : [];

export const builtInCategories = () =>
  Object.entries(translate('fields:builtInCategories', { returnObjects: true })).map(
    ([key, name]) => ({ type: 'category', id: `built-in-${key}`, name })
  );
