import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAmount, useAreAmountsHidden, useMoney } from '../../hooks';
import { formatDate } from '../../localization';
import { gainOf } from '../../records';
import { salesReport, selectSales, yearsOfSales } from '../../selectors';
import { joinParts } from '../../utilities';
import { AppText, EmptyState, RowList } from '../../widgets';
import { FilterChip, PieceRow, useViewState, useYearFilter } from '../shared';
import { EmptyYear } from './EmptyYear';
import { hasKnownTotal, leftOutNote, undatedNote } from './reportText';
import { ReportTotal } from './ReportTotal';

export const SoldReport = () => {
  const { t } = useTranslation('reports');
  const money = useMoney();
  const amount = useAmount();
  const isHidden = useAreAmountsHidden();
  const [year, setYear] = useViewState('saleYear');
  const sales = useSelector(selectSales);
  const yearFilter = useYearFilter(year, () => yearsOfSales(sales), setYear);
  const report = useMemo(() => salesReport(sales, { year }), [sales, year]);

  const outcomeOf = gain => {
    if (gain === 0) return { text: t('sold.even'), tone: 'quiet' };
    const params = { amount: money(Math.abs(gain)) };
    return gain < 0
      ? { text: t('sold.loss', params), tone: 'bad' }
      : { text: t('sold.gain', params), tone: 'good' };
  };

  const captionOf = (piece, figure) => {
    if (!figure) return { text: t('sold.noAmount') };
    if (isHidden) return {};
    const gain = gainOf(piece);
    return gain === undefined ? { text: t('sold.gainUnknown') } : outcomeOf(gain);
  };

  const renderRow = ({ item: { piece }, index }) => {
    const figure = amount(piece, 'soldAmount');
    const fees = amount(piece, 'soldFees');
    const caption = captionOf(piece, figure);
    return (
      <PieceRow
        piece={piece}
        index={index}
        tag={undefined}
        subtitle={joinParts(
          piece.soldDate && formatDate(piece.soldDate),
          piece.soldTo,
          fees && t('sold.fees', { amount: fees })
        )}
        figure={figure}
        caption={caption.text}
        captionTone={caption.tone}
      />
    );
  };

  const total = report.gain !== undefined && !isHidden && outcomeOf(report.gain);
  const gainNote = [
    report.fees > 0 && t('sold.afterFees', { amount: money(report.fees) }),
    report.unknownGains > 0 && t('sold.gainLeavesOut', { count: report.unknownGains }),
  ]
    .filter(Boolean)
    .join(' ');

  const controls = report.entries.length > 0 && (
    <>
      <ReportTotal
        label={joinParts(
          t('statistics.received'),
          t('common:pieces', { count: report.entries.length })
        )}
        figure={hasKnownTotal(report) ? money(report.received) : t('unknownTotal')}
        notes={[
          leftOutNote({ noAmount: report.unknown, foreign: report.foreign }),
          undatedNote(report.undatedLeftOut),
        ]}
      >
        <FilterChip filter={yearFilter} />
      </ReportTotal>
      {total && (
        <View accessible>
          <AppText variant="name" tone={total.tone}>
            {t('sold.inAll', { outcome: total.text })}
          </AppText>
          {!!gainNote && (
            <AppText variant="small" tone="quiet">
              {gainNote}
            </AppText>
          )}
        </View>
      )}
    </>
  );

  return (
    <RowList
      controls={controls}
      rows={report.entries}
      resetKey={year}
      renderRow={renderRow}
      empty={
        year && sales.length > 0 ? (
          <EmptyYear title={t('sold.emptyYear', { year })} onClear={yearFilter.clear} />
        ) : (
          <EmptyState icon="cash" title={t('sold.empty')} message={t('sold.emptyHint')} />
        )
      }
    />
  );
};
