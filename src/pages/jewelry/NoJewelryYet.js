import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyState, RowList } from '../../widgets';
import { useBackupChooser } from '../backup';
import { useCsvImport } from '../csv';
import { useAddFromPhotos, WaitingPhotosLine } from '../photoQueue';

const NO_ROWS = [];
const noRow = () => null;

/** The list of an empty collection, with the ways to start one. */
export const NoJewelryYet = () => {
  const { t } = useTranslation('jewelry');
  const addFromPhotos = useAddFromPhotos().start;
  const importCsv = useCsvImport();
  const chooseBackup = useBackupChooser();
  return (
    <RowList
      controls={<WaitingPhotosLine />}
      rows={NO_ROWS}
      renderRow={noRow}
      empty={
        <EmptyState icon="diamond-stone" title={t('empty')} message={t('emptyHint')}>
          <ActionButton
            title={t('photoQueue:title')}
            icon="image-multiple-outline"
            onPress={addFromPhotos}
          />
          <ActionButton title={t('csv:importFile')} icon="table-arrow-down" onPress={importCsv} />
          <ActionButton
            title={t('backup:restoreBackup')}
            icon="backup-restore"
            onPress={chooseBackup}
          />
        </EmptyState>
      }
    />
  );
};
