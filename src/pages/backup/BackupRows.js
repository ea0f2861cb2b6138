import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BackupActions, LAST_BACKUP_KEY } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useFeedback } from '../../hooks';
import { formatInstant } from '../../localization';
import { selectLocal } from '../../selectors';
import { UserError } from '../../utilities';
import { AppText, MenuRow } from '../../widgets';
import { TaskProgress, useLongTask } from '../shared';
import { useBackupChooser } from './useBackupChooser';

const shortfallOf = made => {
  if (made === null) return new UserError('backup:notSaved');
  if (made?.malformed) return new UserError('backup:malformed', { count: made.malformed });
  if (made?.missingPhotos) return new UserError('backup:leftOut', { count: made.missingPhotos });
  return undefined;
};

/** The rows of the More page that make and restore a backup. */
export const BackupRows = () => {
  const { t } = useTranslation('backup');
  const { notify, warn } = useFeedback();
  const task = useLongTask();
  const chooseBackup = useBackupChooser();
  const lastAt = useSelector(state => selectLocal(state, LAST_BACKUP_KEY));

  const backUp = async () => {
    const { result, error } = await task.run(BackupActions.backUp);
    const problem = error ?? shortfallOf(result);
    if (problem) warn(problem);
    else if (result) notify(t(result.parts > 1 ? 'madeInParts' : 'made', { count: result.parts }));
  };

  return (
    <>
      <MenuRow icon="archive-arrow-down-outline" title={t('backUp')} onPress={backUp} />
      <MenuRow
        icon="backup-restore"
        title={t('restoreBackup')}
        isDisabled={task.isRunning}
        onPress={chooseBackup}
      />
      <View style={styles.status}>
        {task.isRunning ? (
          <TaskProgress task={task} label={t('writing')} />
        ) : (
          <AppText variant="small" tone="quiet">
            {lastAt === undefined ? t('never') : t('last', { when: formatInstant(lastAt) })}
          </AppText>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  status: { gap: SPACE.medium, paddingHorizontal: SPACE.medium, paddingBottom: SPACE.medium },
});
