import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useAreAmountsHidden, useMoney } from '../../hooks';
import { totalsOfEntries } from '../../selectors';
import { joinParts } from '../../utilities';
import { LiveText } from '../../widgets';

/**
 * The list's one total: what was spent, or the appraised value where the user is looking at that.
 * Only owned pieces count as appraised, unless one other status is shown.
 */
const totalOf = ({ entries, filters: { status, traits }, order, firstPageTotals }) => {
  const totals = firstPageTotals ?? totalsOfEntries(entries, status ?? undefined);
  const isAboutValue = order === 'value' || traits.includes('staleAppraisal');
  if (isAboutValue && totals.unappraised < totals.valued) {
    const key = totals.valued < totals.count ? 'ownedAppraised' : 'appraised';
    return { key, amount: totals.appraised, foreign: totals.foreignValues };
  }
  const isKnown = totals.unpriced < totals.count;
  return isKnown && { key: 'spent', amount: totals.paid, foreign: totals.foreignPrices };
};

/** How many pieces a search or a filter leaves. Only a filter brings a total too. */
export const TotalsLine = ({ list }) => {
  const { t } = useTranslation('jewelry');
  const money = useMoney();
  const total = !useAreAmountsHidden() && list.isFiltered && totalOf(list);
  const count = list.firstPageTotals?.count ?? list.entries.length;
  const words = list.correctedQuery;
  return (
    <LiveText variant="small" tone="quiet">
      {joinParts(
        t(words ? 'corrected' : 'common:pieces', { count, words }),
        total && t(`totals.${total.key}`, { amount: money(total.amount) }),
        total?.foreign > 0 && t('totals.foreign', { count: total.foreign })
      )}
    </LiveText>
  );
};

TotalsLine.propTypes = { list: PropTypes.object.isRequired };
