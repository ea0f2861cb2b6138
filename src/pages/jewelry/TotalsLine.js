import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAreAmountsHidden, useMoney } from '../../hooks';
import { selectFirstPageTotals, totalsOfEntries } from '../../selectors';
import { joinParts } from '../../utilities';
import { LiveText } from '../../widgets';
import { describeGaps } from '../shared';

/** Totals of what is shown. Only owned pieces count as appraised, unless one status is shown. */
export const TotalsLine = memo(({ entries, status }) => {
  const { t } = useTranslation('jewelry');
  const money = useMoney();
  const isHidden = useAreAmountsHidden();
  const { count, valued, ...totals } =
    useSelector(selectFirstPageTotals) ?? totalsOfEntries(entries, status);
  const part = (key, amount, counts) => {
    const total = t(`totals.${key}`, { amount: money(amount) });
    const gaps = describeGaps(counts, 'jewelry:totals.gaps');
    return gaps ? t('totals.withGaps', { total, gaps }) : total;
  };

  const paid =
    totals.unpriced < count &&
    part('paid', totals.paid, { noPrice: totals.unpriced, foreign: totals.foreignPrices });
  const appraised =
    totals.unappraised < valued &&
    part(valued < count ? 'ownedAppraised' : 'appraised', totals.appraised, {
      noAppraisal: totals.unappraised,
      foreign: totals.foreignValues,
    });
  return (
    <LiveText variant="small" tone="quiet">
      {joinParts(t('common:pieces', { count }), !isHidden && paid)}
      {!isHidden && appraised && `\n${appraised}`}
    </LiveText>
  );
});

TotalsLine.propTypes = { entries: PropTypes.array.isRequired, status: PropTypes.string };
