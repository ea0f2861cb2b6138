import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectConflicts, selectSyncProvider } from '../../selectors';
import { AppText, RowList } from '../../widgets';
import { Page } from '../shared';
import { ConflictCard } from './ConflictCard';
import { SyncButtons } from './SyncButtons';
import { SyncSummary } from './SyncSummary';

const renderConflict = ({ item }) => <ConflictCard conflict={item} />;

export const SyncPage = () => {
  const { t } = useTranslation('sync');
  const conflicts = useSelector(selectConflicts);
  const provider = useSelector(selectSyncProvider);

  return (
    <Page title={t('title')}>
      <RowList
        controls={
          <>
            <SyncSummary />
            <SyncButtons />
            <AppText variant="small" tone="quiet">
              {t('about', { context: provider })}
            </AppText>
            {conflicts.length > 0 && (
              <>
                <AppText role="heading" aria-level={2} variant="heading">
                  {t('conflicts.title', { count: conflicts.length })}
                </AppText>
                <AppText variant="small" tone="quiet">
                  {t('conflicts.about')}
                </AppText>
              </>
            )}
          </>
        }
        rows={conflicts}
        renderRow={renderConflict}
      />
    </Page>
  );
};
