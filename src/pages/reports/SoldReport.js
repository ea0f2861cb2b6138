import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoney } from '../../hooks';
import { formatDate } from '../../localization';
import { gainOf } from '../../records';
import { selectMoneyReceived, selectSales } from '../../selectors';
import { joinParts } from '../../utilities';
import { AppText, EmptyState, RowList } from '../../widgets';
import { PieceRow } from '../shared';
import { ReportTotal } from './ReportTotal';

export const SoldReport = () => {
  const { t } = useTranslation('reports');
  const money = useMoney();
  const sales = useSelector(selectSales);
  const { total, unknown } = useSelector(selectMoneyReceived);

  const outcomeOf = piece => {
    const gain = gainOf(piece);
    if (piece.soldAmount === undefined) return { caption: t('sold.noAmount') };
    if (gain === undefined) return { caption: t('piece:costUnknown') };
    const caption = t(gain < 0 ? 'sold.loss' : 'sold.gain', { amount: money(Math.abs(gain)) });
    return { caption, captionTone: gain < 0 ? 'bad' : 'good' };
  };

  return (
    <RowList
      controls={
        sales.length > 0 && (
          <ReportTotal label={t('statistics.received')} total={total}>
            <AppText variant="small" tone="quiet">
              {t(unknown > 0 ? 'sold.withGaps' : 'common:pieces', {
                count: sales.length,
                missing: unknown,
              })}
            </AppText>
          </ReportTotal>
        )
      }
      rows={sales}
      renderRow={({ item: { piece }, index }) => (
        <PieceRow
          piece={piece}
          index={index}
          tag={undefined}
          subtitle={joinParts(piece.soldDate && formatDate(piece.soldDate), piece.soldTo)}
          figure={money(piece.soldAmount)}
          {...outcomeOf(piece)}
        />
      )}
      empty={<EmptyState icon="cash" title={t('sold.empty')} message={t('sold.emptyHint')} />}
    />
  );
};
