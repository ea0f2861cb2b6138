import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { useMoney } from '../../hooks';
import {
  PURCHASE_GROUPINGS,
  purchaseReport,
  selectPurchases,
  selectSpending,
  yearsOfPurchases,
} from '../../selectors';
import { EmptyState, ItemRow, RowList, Segments } from '../../widgets';
import { ROUTES } from '../routes';
import { FilterChip, useViewState, useYearFilter } from '../shared';
import { EmptyYear } from './EmptyYear';
import {
  describePurchaseGroup,
  hasKnownTotal,
  purchaseGroupTitle,
  undatedNote,
} from './reportText';
import { ReportTotal } from './ReportTotal';

export const PurchaseReport = () => {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const navigation = useNavigation();
  const money = useMoney();
  const [grouping, setGrouping] = useViewState('purchaseGrouping', 'store');
  const [year, setYear] = useViewState('purchaseYear');
  const purchases = useSelector(selectPurchases);
  const yearFilter = useYearFilter(year, () => yearsOfPurchases(purchases), setYear);
  const { groups, total, undatedLeftOut } = useMemo(
    () => purchaseReport(purchases, { grouping, year }),
    [purchases, grouping, year]
  );

  // A year's rows say what each leaves out. All years also leave out the pieces with no purchase.
  const spending = useSelector(selectSpending);
  const isTotalKnown = year
    ? groups.length === 0 || groups.some(hasKnownTotal)
    : spending.total !== undefined;

  const renderRow = ({ item, index }) => (
    <ItemRow
      index={index}
      title={purchaseGroupTitle(item, grouping)}
      subtitle={describePurchaseGroup(item)}
      figure={hasKnownTotal(item) ? money(item.total) : undefined}
      onPress={() =>
        navigation.navigate(ROUTES.purchaseGroup, { grouping, year, groupId: item.id })
      }
      below={
        <View
          style={[styles.bar, { width: `${item.total && (100 * item.total) / groups[0].total}%` }]}
        />
      }
    />
  );

  return (
    <RowList
      controls={
        <>
          <ReportTotal
            label={t('statistics.spent')}
            figure={isTotalKnown ? money(total) : t('unknownTotal')}
            gaps={year ? undefined : spending.gaps}
            notes={[undatedNote(undatedLeftOut)]}
          >
            <FilterChip filter={yearFilter} />
          </ReportTotal>
          <Segments
            label={t('groupBy')}
            options={PURCHASE_GROUPINGS.map(value => ({ value, label: t(`groupings.${value}`) }))}
            value={grouping}
            onChange={setGrouping}
          />
        </>
      }
      rows={groups}
      resetKey={`${grouping} ${year}`}
      renderRow={renderRow}
      empty={
        year && purchases.length > 0 ? (
          <EmptyYear title={t('noPurchasesIn', { year })} onClear={yearFilter.clear} />
        ) : (
          <EmptyState
            icon="shopping-outline"
            title={t('noPurchases')}
            message={t('noPurchasesHint')}
          />
        )
      }
    />
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    height: 4,
    marginTop: SPACE.small,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.edge,
  },
}));
