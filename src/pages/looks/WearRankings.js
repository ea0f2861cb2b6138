import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoney } from '../../hooks';
import { formatDate } from '../../localization';
import { WEAR_RANKINGS } from '../../selectors';
import { joinParts } from '../../utilities';
import { AppText, ChipChoice, EmptyState, RowList } from '../../widgets';
import { PieceRow } from '../shared';

export const WearRankings = () => {
  const { t } = useTranslation('looks');
  const money = useMoney();
  const [ranking, setRanking] = useState('mostWorn');
  const rows = useSelector(WEAR_RANKINGS[ranking]);

  const describe = ({ piece, days, lastWorn, perWear }) => {
    if (!days) return {};
    const daysWorn = t('wear.days', { count: days });
    const last = t('wear.last', { date: formatDate(lastWorn) });
    if (ranking === 'mostWorn' || ranking === 'resting')
      return { subtitle: last, figure: daysWorn };
    return {
      subtitle: joinParts(t('wear.paid', { amount: money(piece.purchasePrice) }), daysWorn),
      figure: money(perWear, { isComputed: true }),
      caption: t('wear.perWear'),
    };
  };

  return (
    <RowList
      controls={
        <>
          <ChipChoice
            label={t('views.wear')}
            options={Object.keys(WEAR_RANKINGS).map(value => ({
              value,
              label: t(`wear.${value}.title`),
            }))}
            value={ranking}
            onChange={setRanking}
          />
          {rows.length > 0 && (
            <AppText variant="small" tone="quiet">
              {t('wear.owned', { count: rows.length })}
            </AppText>
          )}
        </>
      }
      rows={rows}
      resetKey={ranking}
      renderRow={({ item, index }) => (
        <PieceRow piece={item.piece} index={index} {...describe(item)} />
      )}
      empty={
        <EmptyState
          icon="chart-timeline-variant"
          title={t('wear.empty')}
          message={t(`wear.${ranking}.empty`)}
        />
      }
    />
  );
};
