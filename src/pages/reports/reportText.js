import { formatDate, translate } from '../../localization';
import { describeGaps } from '../shared';

export const purchaseGroupTitle = ({ id, name }, grouping) => {
  if (!id) return translate(grouping === 'store' ? 'reports:unknownStore' : 'reports:undated');
  if (grouping !== 'month') return name;
  return id.length === 4
    ? translate('reports:monthUnknown', { year: id })
    : formatDate(id, 'longMonth');
};

export const describePurchaseGroup = ({ entries, unknown, foreign }) =>
  [
    translate('common:pieces', { count: entries.length }),
    describeGaps({ noPrice: unknown, foreign }),
  ]
    .filter(Boolean)
    .join(', ');

/** A total of no amounts is unknown, not 0. */
export const hasKnownTotal = ({ entries, unknown, foreign }) => unknown + foreign < entries.length;

export const leftOutNote = counts => {
  const gaps = describeGaps(counts);
  return gaps && translate('reports:leftOut', { gaps });
};

export const undatedNote = count => count > 0 && translate('reports:undatedLeftOut', { count });
