import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { describeGift } from '../../records';
import { selectAnniversaries, selectToday } from '../../selectors';
import { EmptyState, RowList } from '../../widgets';
import { Page, PieceRow } from '../shared';

export const AnniversariesPage = () => {
  const { t } = useTranslation('gifts');
  const gifts = useSelector(selectAnniversaries);
  const thisYear = useSelector(selectToday).slice(0, 4);
  return (
    <Page title={t('anniversaries.title')}>
      <RowList
        rows={gifts}
        renderRow={({ item, index }) => (
          <PieceRow
            piece={item.piece}
            index={index}
            subtitle={describeGift(item)}
            figure={t('anniversaries.years', { count: thisYear - item.yearKey })}
          />
        )}
        empty={<EmptyState icon="calendar-heart" title={t('anniversaries.empty')} />}
      />
    </Page>
  );
};
