import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDamage } from '../../selectors';
import { MenuRow } from '../../widgets';
import { ROUTES } from '../routes';
import { MakeBackupRow } from './MakeBackupRow';
import { useBackupChooser } from './useBackupChooser';

/** The rows of the More page that make and restore a backup, and lead to a report of damage. */
export const BackupRows = () => {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const chooseBackup = useBackupChooser();
  const damage = useSelector(selectDamage);
  return (
    <>
      <MakeBackupRow />
      <MenuRow icon="backup-restore" title={t('restoreBackup')} onPress={chooseBackup} />
      {damage && (
        <MenuRow
          icon="database-alert-outline"
          title={t('problems:damage.pageTitle')}
          endIcon="chevron-right"
          onPress={() => navigation.navigate(ROUTES.damage)}
        />
      )}
    </>
  );
};
