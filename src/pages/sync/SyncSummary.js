import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { formatInstant } from '../../localization';
import { selectHasUnsentChanges, selectLastSyncedAt, selectSyncReport } from '../../selectors';
import { AppText, Glyph, LiveText, SectionCard } from '../../widgets';
import { useSyncStatus } from './useSyncStatus';

/** The status, what the user can do about it, and when sync last finished. */
export const SyncSummary = () => {
  const { t } = useTranslation('sync');
  const { phase, provider: context, words, icon, tone } = useSyncStatus();
  const report = useSelector(selectSyncReport);
  const hasUnsentChanges = useSelector(selectHasUnsentChanges);
  const lastSyncedAt = useSelector(selectLastSyncedAt);

  const detailsByPhase = {
    failed: [report.problem],
    currencyClash: [t('currency.detail', report.currencyClash)],
    waiting: [
      hasUnsentChanges && t('detail.unsent'),
      report.needsUpdate && t('detail.needsUpdate'),
      report.isFileWaiting && t('detail.fileWaiting'),
      report.photosWaiting > 0 && t('detail.photosWaiting', { count: report.photosWaiting }),
    ],
  };
  const details = detailsByPhase[phase] ?? [t(`detail.${phase}`, { context })];

  return (
    <SectionCard
      isPadded
      header={
        <View style={styles.header}>
          <Glyph name={icon} size={28} tone={phase === 'done' ? 'good' : tone} />
          <LiveText variant="name" frameStyle={styles.words}>
            {words}
          </LiveText>
        </View>
      }
    >
      {details.filter(Boolean).map(detail => (
        <AppText key={detail}>{detail}</AppText>
      ))}
      {!!lastSyncedAt && (
        <AppText variant="small" tone="quiet">
          {t('lastSynced', { context, time: formatInstant(lastSyncedAt) })}
        </AppText>
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium, padding: SPACE.medium },
  words: { flex: 1 },
});
