import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupActions } from '../../actions';
import { useKeepOpenAfterUnlock, useTask } from '../../hooks';
import { ActionButton, AppText, EmptyState, ScrollBody } from '../../widgets';
import { Page, TaskProgress, useCurrencyQuestion } from '../shared';
import { RestorePreview } from './RestorePreview';
import { chosenFile, useBackupChooser } from './useBackupChooser';

const RestoreSteps = () => {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const chooseBackup = useBackupChooser();
  const askCurrency = useCurrencyQuestion();
  const check = useTask();
  const task = useTask();
  const [file] = useState(chosenFile);
  const [accepted, setAccepted] = useState(new Set());
  const [newerSide, setNewerSide] = useState();
  const [wasRestoreTapped, setWasRestoreTapped] = useState(false);
  const isUnanswered = check.value?.preview.displacedImports.length > 0 && !newerSide;
  useKeepOpenAfterUnlock();

  const { runWithProgress: runCheck } = check;
  useEffect(() => {
    runCheck(controls => BackupActions.inspect(file, controls), { isQuiet: true });
    // Deletes the temporary copy of the file. If that fails, the next launch deletes it.
    return () => {
      file.close().catch(() => {});
    };
  }, [file, runCheck]);

  const restore = async currencyAnswer => {
    setWasRestoreTapped(true);
    if (isUnanswered) return;
    const choices = { bringBack: [...accepted], currencyAnswer, newerSide };
    const { isDone, value } = await task.runWithProgress(
      controls => BackupActions.restore(check.value.backup, choices, controls),
      { notice: ({ clash, isChanged }) => !clash && t(isChanged ? 'restored' : 'unchanged') }
    );
    if (value?.clash) {
      const answer = await askCurrency(value.clash);
      if (answer) await restore(answer);
    } else if (isDone && navigation.isFocused()) navigation.goBack();
  };

  const restoreButton = task.isBusy ? (
    <TaskProgress task={task} label={t('restoring')} />
  ) : (
    <ActionButton title={t('restore')} variant="filled" onPress={() => restore()} />
  );
  return (
    <Page title={t('restoreBackup')} footer={check.isDone && restoreButton}>
      <ScrollBody>
        {!check.isDone && !check.error && (
          <TaskProgress task={{ ...check, cancel: navigation.goBack }} label={t('checking')} />
        )}
        {!!check.error && (
          <EmptyState icon="file-alert-outline" title={t('cannotRestore')} message={check.error}>
            <AppText isCentered>{t('unchanged')}</AppText>
            <ActionButton title={t('chooseAnother')} variant="filled" onPress={chooseBackup} />
          </EmptyState>
        )}
        {check.isDone && (
          <RestorePreview
            {...check.value}
            accepted={accepted}
            onChange={setAccepted}
            isBusy={task.isBusy}
            question={{
              value: newerSide,
              isMissing: isUnanswered && wasRestoreTapped,
              onChange: setNewerSide,
            }}
          />
        )}
      </ScrollBody>
    </Page>
  );
};

/** Checks the chosen backup, says what it holds, and restores it. Another file starts afresh. */
export const RestorePage = () => {
  const { choice } = useRoute().params;
  return <RestoreSteps key={choice} />;
};
