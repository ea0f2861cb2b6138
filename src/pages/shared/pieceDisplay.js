import { translate } from '../../localization';
import { coverOf } from '../../records';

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

/** `sold`, `given`, `lost` or `deleted`; undefined for a piece that she has. */
const absenceOf = piece => {
  if (piece.deleted) return 'deleted';
  return piece.status === 'owned' ? undefined : piece.status;
};

export const tagOf = piece => absenceOf(piece) && translate(`jewelry:tags.${absenceOf(piece)}`);

/** The name, followed by "(sold)" and the like where the piece is gone. */
export const markedNameOf = piece => {
  if (!piece.name) return translate('jewelry:unknownPiece');
  const absence = absenceOf(piece);
  return absence ? translate(`jewelry:marked.${absence}`, { name: piece.name }) : piece.name;
};
