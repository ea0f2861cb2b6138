import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { isDeletionCopy, isImportedCopy, isKeptWhenDeleted } from '../../records';
import { selectShownConflicts, selectSyncProvider } from '../../selectors';
import { AppText, RowList } from '../../widgets';
import { Page } from '../shared';
import { ConflictCard } from './ConflictCard';
import { DeletionConflictCard } from './DeletionConflictCard';
import { ImportedConflicts } from './ImportedConflicts';
import { SyncButtons } from './SyncButtons';
import { SyncSummary } from './SyncSummary';

export const SyncPage = () => {
  const { t } = useTranslation('sync');
  const conflicts = useSelector(selectShownConflicts);
  const provider = useSelector(selectSyncProvider);
  const firstImported = conflicts.find(isImportedCopy);

  const renderConflict = ({ item }) => {
    const isContested = isDeletionCopy(item) && isKeptWhenDeleted(item.record.type);
    const Card = isContested ? DeletionConflictCard : ConflictCard;
    return (
      <View style={styles.card}>
        {item === firstImported && <ImportedConflicts />}
        <Card conflict={item} />
      </View>
    );
  };

  return (
    <Page title={t('title')}>
      <RowList
        controls={
          <View style={styles.summary}>
            <SyncSummary />
            <SyncButtons />
            <AppText variant="small" tone="quiet">
              {t('about', { context: provider })}
            </AppText>
            {conflicts.length > 0 && (
              <View style={styles.heading}>
                <AppText role="heading" aria-level={2} variant="heading">
                  {t('conflicts.title', { count: conflicts.length })}
                </AppText>
                <AppText variant="small" tone="quiet">
                  {t('conflicts.about')}
                </AppText>
              </View>
            )}
          </View>
        }
        rows={conflicts}
        renderRow={renderConflict}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACE.regular, paddingVertical: SPACE.regular - SPACE.small },
  heading: { gap: SPACE.small },
  card: { gap: SPACE.regular, paddingHorizontal: SPACE.large, paddingBottom: SPACE.regular },
});
