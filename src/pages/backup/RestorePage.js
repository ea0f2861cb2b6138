import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupActions } from '../../actions';
import { useFeedback } from '../../hooks';
import { describeError } from '../../localization';
import { ActionButton, AppText, EmptyState, ScrollBody } from '../../widgets';
import { Page, TaskProgress, useLongTask } from '../shared';
import { BackupOutlook } from './BackupOutlook';
import { chosenFile, useBackupChooser } from './useBackupChooser';

const RestoreSteps = () => {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { notify, warn } = useFeedback();
  const chooseBackup = useBackupChooser();
  const task = useLongTask();
  const [file] = useState(chosenFile);
  const [{ result: checked, error: refusal }, setCheck] = useState({});
  const [bringBack, setBringBack] = useState([]);

  const { run } = task;
  useEffect(() => {
    run(controls => BackupActions.inspect(file, controls)).then(setCheck);
    // The phone's copy of the file goes now, or else at the next launch.
    return () => {
      file.close().catch(() => {});
    };
  }, [file, run]);

  const restore = async () => {
    const { result, error } = await task.run(controls =>
      BackupActions.restore(checked.backup, { bringBack }, controls)
    );
    if (error) warn(error);
    if (!result) return;
    notify(t(result.isChanged ? 'restored' : 'unchanged'));
    if (navigation.isFocused()) navigation.goBack();
  };

  if (refusal) {
    return (
      <Page title={t('restoreBackup')}>
        <ScrollBody>
          <EmptyState
            icon="file-alert-outline"
            title={t('cannotRestore')}
            message={describeError(refusal)}
          >
            <AppText isCentered>{t('unchanged')}</AppText>
            <ActionButton title={t('chooseAnother')} variant="filled" onPress={chooseBackup} />
          </EmptyState>
        </ScrollBody>
      </Page>
    );
  }

  if (!checked) {
    const checking = { fraction: task.fraction ?? 0, cancel: navigation.goBack };
    return (
      <Page title={t('restoreBackup')}>
        <ScrollBody>
          <TaskProgress task={checking} label={t('checking')} />
        </ScrollBody>
      </Page>
    );
  }

  const footer = task.isRunning ? (
    <TaskProgress task={task} label={t('restoring')} />
  ) : (
    <ActionButton title={t('restore')} variant="filled" onPress={restore} />
  );
  return (
    <Page title={t('restoreBackup')} footer={footer}>
      <ScrollBody>
        <BackupOutlook
          {...checked}
          bringBack={bringBack}
          onBringBack={setBringBack}
          isBusy={task.isRunning}
        />
      </ScrollBody>
    </Page>
  );
};

/** Checks the chosen backup, says what it holds, and restores it. Another file starts afresh. */
export const RestorePage = () => {
  const { choice } = useRoute().params;
  return <RestoreSteps key={choice} />;
};
