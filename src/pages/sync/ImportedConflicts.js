import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConflictActions } from '../../actions';
import { useEditGuard, useTask } from '../../hooks';
import { selectImportedConflicts } from '../../selectors';
import { ActionButton, AppText, SectionCard, useDialogs } from '../../widgets';

/** Settles at once all the values from a spreadsheet that lost, where there are several. */
export const ImportedConflicts = () => {
  const { t } = useTranslation('sync', { keyPrefix: 'conflicts.imported' });
  const { confirm } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();
  const copies = useSelector(selectImportedConflicts);
  const count = copies.length;
  if (count < 2) return null;

  const restoreAll = () => run(ConflictActions.restore(copies), { notice: t('used', { count }) });
  const dismissAll = async () => {
    const question = {
      title: t('question', { count }),
      message: t('warning'),
      confirmLabel: t('confirm'),
    };
    if (!(await confirm(question))) return;
    run(ConflictActions.dismiss(copies), { notice: t('dismissed', { count }) });
  };

  return (
    <SectionCard isPadded title={t('title')}>
      <AppText>{t('about', { count })}</AppText>
      <ActionButton title={t('keepAll')} onPress={dismissAll} />
      <ActionButton title={t('useAll')} onPress={guard(restoreAll)} />
    </SectionCard>
  );
};
