import { formatMonthHeading, translate } from '../../localization';
import { lacksPrice } from '../../selectors';
import { describeGaps } from '../shared';

export const purchaseGroupTitle = ({ id, name }, grouping) => {
  if (!id) return translate(grouping === 'store' ? 'reports:unknownStore' : 'reports:undated');
  return grouping === 'month' ? formatMonthHeading(id) : name;
};

/** What the total of some purchases leaves out. A gift is not missing a price. */
const purchaseGapsOf = ({ entries, unknown, foreign }) => ({
  noPrice: unknown && entries.filter(lacksPrice).length,
  foreign,
});

export const describePurchaseGroup = group =>
  [translate('common:pieces', { count: group.entries.length }), describeGaps(purchaseGapsOf(group))]
    .filter(Boolean)
    .join(', ');

/** A total of no amounts is unknown, not 0. */
export const hasKnownTotal = ({ entries, unknown, foreign }) => unknown + foreign < entries.length;

export const undatedNote = count => count > 0 && translate('reports:undatedLeftOut', { count });
