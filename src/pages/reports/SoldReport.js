import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAmount, useAreAmountsHidden, useIsTextLarge, useMoney } from '../../hooks';
import { formatDate } from '../../localization';
import { gainOfSale, salesReport, selectSales, yearsOfSales } from '../../selectors';
import { joinParts } from '../../utilities';
import { EmptyState, RowList } from '../../widgets';
import { FilterChip, PieceRow, useViewState, useYearFilter } from '../shared';
import { EmptyYear } from './EmptyYear';
import { hasKnownTotal, undatedNote } from './reportText';
import { ReportTotal } from './ReportTotal';

export const SoldReport = () => {
  const { t } = useTranslation('reports');
  const money = useMoney();
  const amount = useAmount();
  const isHidden = useAreAmountsHidden();
  const isTextLarge = useIsTextLarge();
  const [year, setYear] = useViewState('saleYear');
  const sales = useSelector(selectSales);
  const yearFilter = useYearFilter(year, () => yearsOfSales(sales), setYear);
  const report = useMemo(() => salesReport(sales, { year }), [sales, year]);

  const outcomeOf = ({ amount: gain, currency }) => {
    if (gain === 0) return { text: t('sold.even'), tone: 'quiet' };
    const params = { amount: money(Math.abs(gain), { currency }) };
    return gain < 0
      ? { text: t('sold.loss', params), tone: 'bad' }
      : { text: t('sold.gain', params), tone: 'good' };
  };

  const renderRow = ({ item: { piece }, index }) => {
    const gain = !isHidden && gainOfSale(piece);
    const outcome = gain ? outcomeOf(gain) : {};
    const figure = amount(piece, 'soldAmount');
    return (
      <PieceRow
        piece={piece}
        index={index}
        isBrief={!isTextLarge}
        tag={undefined}
        subtitle={joinParts(piece.soldDate && formatDate(piece.soldDate), piece.soldTo)}
        figure={figure}
        caption={figure ? outcome.text : t('sold.noAmount')}
        captionTone={outcome.tone}
      />
    );
  };

  const { entries, afterFees, gains, countWithGain } = report;
  const describeGains = () => {
    const outcome = gains.map(gain => outcomeOf(gain).text).join(', ');
    return countWithGain < entries.length
      ? t('sold.onSome', { outcome, count: countWithGain, total: entries.length })
      : outcome;
  };

  const controls = entries.length > 0 && (
    <ReportTotal
      label={joinParts(t('statistics.received'), t('common:pieces', { count: entries.length }))}
      figure={hasKnownTotal(report) ? money(report.received) : t('unknownTotal')}
      gaps={{ noAmount: report.unknown, foreign: report.foreign }}
      notes={[
        !isHidden &&
          joinParts(
            afterFees !== undefined && t('sold.afterFees', { amount: money(afterFees) }),
            gains.length > 0 && describeGains()
          ),
        undatedNote(report.undatedLeftOut),
      ]}
    >
      <FilterChip filter={yearFilter} />
    </ReportTotal>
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
