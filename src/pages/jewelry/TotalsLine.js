import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../hooks';
import { totalsOfEntries } from '../../selectors';
import { joinParts } from '../../utilities';
import { LiveText } from '../../widgets';

/** Totals of what is shown. Only owned pieces count as appraised, unless one status is shown. */
export const TotalsLine = memo(({ entries, status }) => {
  const { t } = useTranslation('jewelry');
  const money = useMoney();
  const { count, paid, unpriced, valued, appraised, unappraised } = totalsOfEntries(
    entries,
    status
  );
  const part = (key, amount, missing) =>
    t(`totals.${key}${missing > 0 ? 'WithGaps' : ''}`, { amount: money(amount), missing });

  const paidPart = unpriced === count ? t('totals.noPrices') : part('paid', paid, unpriced);
  const appraisedPart = part(
    valued < count ? 'ownedAppraised' : 'appraised',
    appraised,
    unappraised
  );
  return (
    <LiveText variant="small" tone="quiet">
      {joinParts(t('common:pieces', { count }), paidPart)}
      {valued > unappraised && `\n${appraisedPart}`}
    </LiveText>
  );
});

TotalsLine.propTypes = { entries: PropTypes.array.isRequired, status: PropTypes.string };
