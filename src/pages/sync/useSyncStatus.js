import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSyncPhase, selectSyncProvider } from '../../selectors';

const LOOK_BY_PHASE = {
  off: { icon: 'cloud-off-outline', tone: 'quiet' },
  paused: { icon: 'cloud-cancel-outline', tone: 'accent' },
  accountChanged: { icon: 'cloud-question-outline', tone: 'bad' },
  currencyClash: { icon: 'cloud-question-outline', tone: 'accent' },
  running: { icon: 'cloud-sync-outline', tone: 'text' },
  waiting: { icon: 'cloud-clock-outline', tone: 'text' },
  failed: { icon: 'cloud-alert-outline', tone: 'bad' },
  done: { icon: 'cloud-check-outline', tone: 'text' },
};

/** The status of sync, in the words that fit this device's cloud. */
export const useSyncStatus = () => {
  const { t } = useTranslation('sync');
  const phase = useSelector(selectSyncPhase);
  const provider = useSelector(selectSyncProvider);
  const words = t(`status.${phase}`, { context: provider });
  return { phase, provider, words, ...LOOK_BY_PHASE[phase] };
};
