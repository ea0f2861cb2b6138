import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SyncActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectSyncReport } from '../../selectors';
import { ActionButton, ButtonRow, useDialogs } from '../../widgets';
import { useCurrencyQuestion } from '../shared';
import { useSyncStatus } from './useSyncStatus';

/** The buttons that suit the state of sync. None of them needs a subscription. */
export const SyncButtons = () => {
  const { t } = useTranslation('sync');
  const { confirm } = useDialogs();
  const { run } = useTask();
  const askCurrency = useCurrencyQuestion();
  const { currencyClash } = useSelector(selectSyncReport);
  const { phase, provider } = useSyncStatus();
  if (provider === 'none') return null;

  // Sync cycles queue themselves, and the buttons must still work while a long one runs.
  const start = action => run(action, { mayOverlap: true });
  const chooseCurrency = async () => {
    const answer = await askCurrency(currencyClash);
    if (answer) start(SyncActions.answerCurrency(answer));
  };
  const acceptAccount = async () => {
    const isSure = await confirm({
      title: t('account.question'),
      message: t('account.warning'),
      confirmLabel: t('account.confirm'),
    });
    if (isSure) start(SyncActions.acceptAccount());
  };

  const isDrive = provider === 'drive';
  const syncNow = { title: t('syncNow'), onPress: () => start(SyncActions.run()) };
  const connect = { title: t('connect'), onPress: () => start(SyncActions.connect()) };
  const buttonsByPhase = {
    off: [isDrive ? connect : syncNow],
    paused: [{ title: t('resume'), onPress: () => start(SyncActions.resume()) }],
    currencyClash: [{ title: t('currency.choose'), onPress: chooseCurrency }],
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
