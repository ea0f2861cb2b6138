import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../../hooks';
import { formatNumber } from '../../../localization';
import { summarizeGifts } from '../../../selectors';
import { AppText, FigureStrip } from '../../../widgets';

export const GiftSummary = memo(({ gifts, side }) => {
  const { t } = useTranslation('gifts');
  const money = useMoney();
  const { count, people, owned, appraised, unappraised } = summarizeGifts(gifts);
  return (
    <>
      <FigureStrip
        figures={[
          { label: t('summary.gifts', { count }), value: formatNumber(count) },
          { label: t(`summary.${side}`, { count: people }), value: formatNumber(people) },
          owned > unappraised && {
            label: t('summary.appraised'),
            value: money(appraised, { isBrief: true }),
          },
        ]}
      />
      {unappraised > 0 && (
        <AppText variant="small" tone="quiet">
          {t('summary.unappraised', { count: unappraised })}
        </AppText>
      )}
    </>
  );
});

GiftSummary.propTypes = { gifts: PropTypes.array.isRequired, side: PropTypes.string.isRequired };
