import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LockActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectLockStage, selectUsesBiometrics, selectWaitSeconds } from '../../selectors';
import {
  ActionButton,
  EmptyState,
  PageFrame,
  ScrollBody,
  backButton,
  useBackButton,
} from '../../widgets';
import { Failure } from './Failure';
import { SecretForm } from './SecretForm';

const ICONS = {
  password: 'lock-outline',
  keychain: 'lock-alert-outline',
  owner: 'cellphone-lock',
  newPassword: 'lock-reset',
  reset: 'delete-forever-outline',
};

/** Asks for whatever the lock's stage needs, with Reset as the way out. */
export const LockPage = () => {
  const { t } = useTranslation('lock');
  const dispatch = useDispatch();
  const stage = useSelector(selectLockStage);
  const usesBiometrics = useSelector(selectUsesBiometrics);
  const isWaiting = useSelector(state => selectWaitSeconds(state) > 0);
  const { run, isBusy, error } = useTask();
  // The lock covers the notices, so a failure shows on this page.
  const send = action => run(action, { isQuiet: true });
  const [isResetting, setIsResetting] = useState(false);
  const shown = isResetting ? 'reset' : stage;

  useBackButton(() => (isResetting ? setIsResetting(false) : backButton.leaveApp()));

  // Biometrics are asked for once per locking, as their prompt makes the app leave and return.
  useEffect(() => {
    if (stage === 'password') dispatch(LockActions.unlockByBiometrics());
  }, [dispatch, stage]);

  const form = (fields, action, props) => (
    <SecretForm
      key={shown}
      submitTitle={t(`stages.${shown}.submit`)}
      {...{ fields, action }}
      {...props}
    />
  );
  const button = action => (
    <ActionButton
      title={t(`stages.${shown}.submit`)}
      variant="filled"
      isDisabled={isBusy}
      onPress={() => send(action())}
    />
  );

  return (
    <PageFrame title={t('appName')}>
      <ScrollBody
        top={
          <EmptyState
            icon={ICONS[shown]}
            title={t(`stages.${shown}.title`)}
            message={t(`stages.${shown}.message`)}
          />
        }
      >
        {shown === 'password' &&
          form(['current'], LockActions.unlock, { takesFocus: !usesBiometrics })}
        {shown === 'password' && usesBiometrics && (
          <ActionButton
            title={t('biometrics.use')}
            icon="fingerprint"
            isDisabled={isBusy || isWaiting}
            onPress={() => send(LockActions.unlockByBiometrics())}
          />
        )}
        {shown === 'keychain' && button(LockActions.load)}
        {shown === 'owner' && button(LockActions.confirmOwner)}
        {shown === 'newPassword' && form(['password', 'repeat'], LockActions.replaceLostPassword)}
        {isResetting ? (
          form(['confirmation'], LockActions.reset, { variant: 'destructive', takesFocus: false })
        ) : (
          <Failure message={error} />
        )}
        <ActionButton
          title={t(isResetting ? 'reset.cancel' : 'reset.open')}
          variant="plain"
          onPress={() => setIsResetting(!isResetting)}
        />
      </ScrollBody>
    </PageFrame>
  );
};
