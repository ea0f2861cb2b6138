import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectShownConflicts, selectSyncReport } from '../../selectors';
import { IconAction } from '../../widgets';
import { ROUTES } from '../routes';
import { useSyncStatus } from './useSyncStatus';

const PHASES_THAT_NEED_THE_USER = ['paused', 'accountChanged', 'currencyClash', 'failed'];

/**
 * The header's icon, which opens the Sync page. It shows only when sync has something to say, and
 * conflict copies come before any status.
 */
export const SyncIndicator = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { phase, provider, icon, tone, words } = useSyncStatus();
  const count = useSelector(state => selectShownConflicts(state).length);
  const needsUpdate = useSelector(state => !!selectSyncReport(state).needsUpdate);
  const hasNews = count > 0 || needsUpdate || PHASES_THAT_NEED_THE_USER.includes(phase);
  if (!hasNews || provider === 'none') return null;

  const look =
    count > 0
      ? { icon: 'cloud-alert', tone: 'accent', label: t('indicatorConflicts', { count }) }
      : { icon, tone, label: t('indicator', { status: words }) };
  return <IconAction {...look} onPress={() => navigation.navigate(ROUTES.sync)} />;
};
