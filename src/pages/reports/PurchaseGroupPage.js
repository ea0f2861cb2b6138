import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAmount, useMoney } from '../../hooks';
import { formatDate } from '../../localization';
import { purchaseReport, selectPurchases } from '../../selectors';
import { compareDescending, joinParts } from '../../utilities';
import { EmptyState, RowList } from '../../widgets';
import { Page, PieceRow } from '../shared';
import { describePurchaseGroup, hasKnownTotal, purchaseGroupTitle } from './reportText';
import { ReportTotal } from './ReportTotal';

/** The pieces behind one line of the purchase report, the dearest first. */
export const PurchaseGroupPage = () => {
  const { t } = useTranslation('reports');
  const { grouping, year, groupId } = useRoute().params;
  const money = useMoney();
  const amount = useAmount();
  const purchases = useSelector(selectPurchases);
  const group = useMemo(
    () => purchaseReport(purchases, { grouping, year }).groups.find(({ id }) => id === groupId),
    [purchases, grouping, year, groupId]
  );
  const rows = useMemo(
    () => [...(group?.entries ?? [])].sort((a, b) => compareDescending(a.price, b.price)),
    [group]
  );

  return (
    <Page title={group ? purchaseGroupTitle(group, grouping) : t('views.purchases')}>
      <RowList
        controls={
          group && (
            <ReportTotal
              label={joinParts(year, describePurchaseGroup(group))}
              figure={hasKnownTotal(group) ? money(group.total) : t('unknownTotal')}
            />
          )
        }
        rows={rows}
        renderRow={({ item: { piece, store, purchaseDate, price, isPriceForeign }, index }) => (
          <PieceRow
            piece={piece}
            index={index}
            subtitle={joinParts(store, purchaseDate && formatDate(purchaseDate))}
            figure={
              price !== undefined || isPriceForeign ? amount(piece, 'purchasePrice') : undefined
            }
          />
        )}
        empty={<EmptyState icon="shopping-outline" title={t('groupEmptied')} />}
      />
    </Page>
  );
};
