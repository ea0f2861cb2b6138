import { useSelector } from 'react-redux';

import { translate } from '../../../localization';
import { coverOf, isOverdue, notSeenDateOf, openStayOf } from '../../../records';
import { selectToday } from '../../../selectors';

const TYPE_ICONS = { look: 'hanger', wishItem: 'heart-outline' };
const CATEGORY_ICONS = {
  'built-in-rings': 'ring',
  'built-in-necklaces': 'necklace',
  'built-in-pendants': 'necklace',
  'built-in-bracelets': 'circle-double',
  'built-in-anklets': 'circle-double',
  'built-in-brooches': 'flower-outline',
  'built-in-watches': 'watch',
};

/** The cover of any record, and the icon that stands in for it. */
export const pictureOf = record => ({
  name: coverOf(record),
  icon: TYPE_ICONS[record.type] ?? CATEGORY_ICONS[record.categoryId],
});

/** `sold`, `given`, `lost`, `remade` or `deleted`; undefined for an owned piece. */
const absenceOf = piece => {
  if (piece.deleted) return 'deleted';
  return piece.status === 'owned' ? undefined : piece.status;
};

/** A word for a piece that is gone, out or missed by a check; undefined for one at home. */
export const tagOf = piece => {
  const state =
    absenceOf(piece) ?? openStayOf(piece)?.reason ?? (notSeenDateOf(piece) && 'notSeen');
  return state && translate(`piece:tags.${state}`);
};

/** The `tag` and `isTagUrgent` props of a piece's row or tile. One that is overdue stands out. */
export const tagPropsOf = (piece, today) => {
  const isTagUrgent = !piece.deleted && isOverdue(openStayOf(piece), today);
  const tag = tagOf(piece);
  return { tag: isTagUrgent ? translate('piece:tags.overdue', { tag }) : tag, isTagUrgent };
};

export const usePieceTag = piece => tagPropsOf(piece, useSelector(selectToday));

/** The name, followed by "(sold)" and the like where the piece is gone. */
export const markedNameOf = piece => {
  if (!piece.name) return translate('piece:unknownPiece');
  const absence = absenceOf(piece);
  return absence ? translate(`piece:marked.${absence}`, { name: piece.name }) : piece.name;
};
