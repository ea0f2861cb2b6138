import { formatDate, translate } from '../../localization';

export const purchaseGroupTitle = ({ id, name }, grouping) => {
  if (!id) return translate(grouping === 'store' ? 'reports:unknownStore' : 'reports:undated');
  if (grouping !== 'month') return name;
  return id.length === 4
    ? translate('reports:monthUnknown', { year: id })
    : formatDate(id, 'longMonth');
};

export const describePurchaseGroup = ({ entries, unknown }) =>
  translate(unknown > 0 ? 'reports:piecesWithGaps' : 'common:pieces', {
    count: entries.length,
    missing: unknown,
  });
