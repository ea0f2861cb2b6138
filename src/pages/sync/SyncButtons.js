import { useTranslation } from 'react-i18next';

import { SyncActions } from '../../actions';
import { useFeedback } from '../../hooks';
import { ActionButton, ButtonRow, useDialogs } from '../../widgets';
import { useSyncStatus } from './useSyncStatus';

/** What she can do next. None of it needs a subscription. */
export const SyncButtons = () => {
  const { t } = useTranslation('sync');
  const { confirm } = useDialogs();
  const { attempt } = useFeedback();
  const { phase, provider } = useSyncStatus();
  if (provider === 'none') return null;

  const acceptAccount = async () => {
    const isSure = await confirm({
      title: t('account.question'),
      message: t('account.warning'),
      confirmLabel: t('account.confirm'),
    });
    if (isSure) attempt(SyncActions.acceptAccount());
  };

  const isDrive = provider === 'drive';
  const syncNow = { title: t('syncNow'), onPress: () => attempt(SyncActions.run()) };
  const connect = { title: t('connect'), onPress: () => attempt(SyncActions.connect()) };
  const buttonsByPhase = {
    off: [isDrive ? connect : syncNow],
    paused: [{ title: t('resume'), onPress: () => attempt(SyncActions.resume()) }],
    accountChanged: [
      isDrive ? { ...connect, title: t('account.choose') } : syncNow,
      { title: t('account.accept'), onPress: acceptAccount },
    ],
  };
  const [main, other] = buttonsByPhase[phase] ?? [syncNow];

  return (
    <ButtonRow>
      <ActionButton variant="filled" {...main} />
      {other && <ActionButton {...other} />}
    </ButtonRow>
  );
};
