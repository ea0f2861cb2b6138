import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { useMoney } from '../../hooks';
import {
  PURCHASE_GROUPINGS,
  purchaseReport,
  selectPurchases,
  yearsOfPurchases,
} from '../../selectors';
import { AppText, EmptyState, ItemRow, RowList, Segments } from '../../widgets';
import { ROUTES } from '../routes';
import { FilterChip, useYearFilter } from '../shared';
import { describePurchaseGroup, purchaseGroupTitle } from './purchaseGroupTitle';
import { ReportTotal } from './ReportTotal';

export const PurchaseReport = () => {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const navigation = useNavigation();
  const money = useMoney();
  const [grouping, setGrouping] = useState('store');
  const [year, setYear] = useState();
  const purchases = useSelector(selectPurchases);
  const yearFilter = useYearFilter(year, () => yearsOfPurchases(purchases), setYear);
  const { groups, total, undatedLeftOut } = useMemo(
    () => purchaseReport(purchases, { grouping, year }),
    [purchases, grouping, year]
  );

  const renderRow = ({ item, index }) => (
    <ItemRow
      index={index}
      title={purchaseGroupTitle(item, grouping)}
      subtitle={describePurchaseGroup(item)}
      figure={item.unknown < item.entries.length ? money(item.total) : undefined}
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
          <ReportTotal label={t('statistics.spent')} total={total}>
            <FilterChip filter={yearFilter} />
          </ReportTotal>
          {undatedLeftOut > 0 && (
            <AppText variant="small" tone="quiet">
              {t('undatedLeftOut', { count: undatedLeftOut })}
            </AppText>
          )}
          <Segments
            label={t('gifts:groupBy')}
            options={PURCHASE_GROUPINGS.map(value => ({ value, label: t(`groupings.${value}`) }))}
            value={grouping}
            onChange={setGrouping}
          />
        </>
      }
      rows={groups}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="shopping-outline"
          title={t('noPurchases')}
          message={t('noPurchasesHint')}
        />
      }
    />
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    height: 4,
    marginTop: SPACE.small,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.accent,
  },
}));
