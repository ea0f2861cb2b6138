import { useTranslation } from 'react-i18next';

import { useEditGuard, useTask } from '../../hooks';
import { useDialogs } from '../../widgets';

/** Asks, runs the `action` that deletes a record, offers Undo, and calls `onDeleted`. */
export const useDeleteRecord = () => {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();

  return guard(async ({ name, message, action, onDeleted }) => {
    const title = t('deleteQuestion', { name });
    if (!(await confirm({ title, message, confirmLabel: t('delete'), isDestructive: true })))
      return;
    const { isDone } = await run(action, { notice: t('deleted', { name }) });
    if (isDone) onDeleted?.();
  });
};
