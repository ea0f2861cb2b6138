import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectConflicts } from '../../selectors';
import { IconAction } from '../../widgets';
import { ROUTES } from '../routes';
import { useSyncStatus } from './useSyncStatus';

/** The header's icon, which opens the Sync page. Conflict copies come before any status. */
export const SyncIndicator = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { icon, tone, words } = useSyncStatus();
  const count = useSelector(state => selectConflicts(state).length);

  const look =
    count > 0
      ? { icon: 'cloud-alert', tone: 'accent', label: t('indicatorConflicts', { count }) }
      : { icon, tone, label: t('indicator', { status: words }) };
  return <IconAction {...look} onPress={() => navigation.navigate(ROUTES.sync)} />;
};
