import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAmount, useMoney } from '../../../hooks';
import { formatDate } from '../../../localization';
import { costOf, latestAppraisalOf } from '../../../records';
import { selectRankingScope, WEAR_RANKINGS } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { AppText, ChipChoice, EmptyState, RowList } from '../../../widgets';
import { PieceRow, useViewState } from '../../shared';

export const WearRankings = () => {
  const { t } = useTranslation('looks');
  const money = useMoney();
  const amount = useAmount();
  const [ranking, setRanking] = useViewState('ranking', 'mostWorn');
  const rows = useSelector(WEAR_RANKINGS[ranking]);

  const { owned, leftOut } = useSelector(state => selectRankingScope(state, ranking));

  const describeScope = () => {
    if (rows.length === owned) return t('wear.all', { count: owned });
    const reasons = Object.entries(leftOut)
      .filter(([, count]) => count > 0)
      .map(([reason, count]) => t(`wear.reasons.${reason}`, { count }));
    return t('wear.scope', { shown: rows.length, count: owned, reasons: reasons.join(', ') });
  };
  const describeWorth = piece => {
    const appraised = amount(latestAppraisalOf(piece) ?? {}, 'appraisedValue');
    if (appraised) return { figure: appraised, caption: t('wear.appraisedCaption') };
    const paid = amount({ ...piece, purchasePrice: costOf(piece) }, 'purchasePrice');
    return { figure: paid, caption: paid && t('wear.paidCaption') };
  };
  const describe = ({ piece, days, lastWorn, perWear }) => {
    if (!days) return describeWorth(piece);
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
          {owned > 0 && (
            <AppText variant="small" tone="quiet">
              {describeScope()}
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
