import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RecordActions } from '../../actions';
import { useEditGuard, useTask } from '../../hooks';
import { formatInstant } from '../../localization';
import { selectKeptUndo } from '../../selectors';
import { joinParts } from '../../utilities';
import { MenuRow, useDialogs } from '../../widgets';
import { useCsvExport } from './useCsvExport';
import { useCsvImport } from './useCsvImport';

const UndoImportRow = () => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  const guard = useEditGuard();
  const { run } = useTask();
  const lastImport = useSelector(selectKeptUndo);
  if (!lastImport) return null;
  const { fileName, madeAt } = lastImport;

  const notice = counts =>
    joinParts(
      ...['removed', 'reverted', 'spared'].map(
        key => counts[key] > 0 && t(`undo.${key}`, { count: counts[key] })
      )
    ) || t('undo.nothing');
  const onUndo = async () => {
    const isSure = await dialogs.confirm({
      title: t('undo.question', { fileName }),
      message: t('undo.message'),
      confirmLabel: t('undo.confirm'),
      isDestructive: true,
    });
    if (isSure) await run(RecordActions.undoKept(), { notice });
  };

  return (
    <MenuRow
      icon="undo"
      title={t('undo.title')}
      label={t('undo.title')}
      detail={t('undo.detail', { fileName, when: formatInstant(madeAt) })}
      onPress={guard(onUndo)}
    />
  );
};

/** More's rows for spreadsheets. */
export const SheetRows = () => {
  const { t } = useTranslation('csv');
  const importFile = useCsvImport();
  const exportFile = useCsvExport();
  return (
    <>
      <MenuRow icon="table-arrow-down" title={t('importFile')} onPress={importFile} />
      <UndoImportRow />
      <MenuRow icon="table-arrow-up" title={t('exportFile')} onPress={exportFile} />
    </>
  );
};
