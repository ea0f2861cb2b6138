import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectAnniversaries, selectToday } from '../../../selectors';
import { EmptyState, RowList } from '../../../widgets';
import { Page } from '../../shared';
import { GiftRow } from './GiftRow';

export const AnniversariesPage = () => {
  const { t } = useTranslation('gifts');
  const gifts = useSelector(selectAnniversaries);
  const thisYear = useSelector(selectToday).slice(0, 4);
  return (
    <Page title={t('anniversaries.title')}>
      <RowList
        rows={gifts}
        renderRow={({ item, index }) => (
          <GiftRow
            gift={item}
            index={index}
            figure={t('anniversaries.years', { count: thisYear - item.yearKey })}
          />
        )}
        empty={<EmptyState icon="calendar-heart" title={t('anniversaries.empty')} />}
      />
    </Page>
  );
};
