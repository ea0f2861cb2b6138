import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BackupActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useFeedback, useTask } from '../../hooks';
import { formatInstant } from '../../localization';
import { selectLastBackupAt } from '../../selectors';
import { UserError } from '../../utilities';
import { AppText, MenuRow } from '../../widgets';
import { TaskProgress } from '../shared';

const shortfallOf = made => {
  if (!made) return new UserError('backup:notSaved');
  return made.missingFiles ? new UserError('backup:leftOut', { count: made.missingFiles }) : null;
};

/** Makes a backup, and says when the last was made. */
export const MakeBackupRow = () => {
  const { t } = useTranslation('backup');
  const { notify, warn } = useFeedback();
  const task = useTask();
  const lastAt = useSelector(selectLastBackupAt);
  const status = lastAt === undefined ? t('never') : t('last', { when: formatInstant(lastAt) });

  const backUp = async () => {
    const { isDone, value: made } = await task.runWithProgress(BackupActions.backUp);
    if (!isDone) return;
    const shortfall = shortfallOf(made);
    if (shortfall) warn(shortfall);
    else notify(t(made.parts > 1 ? 'madeInParts' : 'made', { count: made.parts }));
  };

  return (
    <>
      <MenuRow icon="archive-arrow-down-outline" title={t('backUp')} onPress={backUp} />
      <View style={styles.status}>
        {task.isBusy ? (
          <TaskProgress task={task} label={t('writing')} />
        ) : (
          <AppText variant="small" tone="quiet">
            {status}
          </AppText>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  status: { gap: SPACE.medium, paddingHorizontal: SPACE.regular, paddingBottom: SPACE.regular },
});
