import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { isForeignOnly, latestAppraisalOf } from '../../records';
import { summarizeGifts } from '../../selectors';
import { AppText, FigureStrip } from '../../widgets';

const isAppraisedAbroad = ({ isOwned, piece }) =>
  isOwned && isForeignOnly(latestAppraisalOf(piece) ?? {}, 'appraisedValue');

export const GiftSummary = memo(({ gifts, side }) => {
  const { t } = useTranslation('gifts');
  const money = useMoney();
  const { count, people, owned, appraised, unappraised } = summarizeGifts(gifts);
  const foreign = gifts.filter(isAppraisedAbroad).length;
  const notes = [
    unappraised > foreign && t('summary.unappraised', { count: unappraised - foreign }),
    foreign > 0 && t('summary.foreign', { count: foreign }),
  ].filter(Boolean);
  return (
    <>
      <FigureStrip
        figures={[
          {
            label: t(side === 'meant' ? 'summary.pieces' : 'summary.gifts', { count }),
            value: formatNumber(count),
          },
          { label: t(`summary.${side}`, { count: people }), value: formatNumber(people) },
          owned > unappraised && {
            label: t('summary.appraised'),
            value: money(appraised),
          },
        ]}
      />
      {notes.length > 0 && (
        <AppText variant="small" tone="quiet">
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
});

GiftSummary.propTypes = { gifts: PropTypes.array.isRequired, side: PropTypes.string.isRequired };
