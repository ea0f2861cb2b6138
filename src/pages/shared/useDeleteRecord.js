import { useTranslation } from 'react-i18next';

import { useEditGuard, useFeedback } from '../../hooks';
import { useDialogs } from '../../widgets';

/** Asks, runs the `action` that deletes a record, offers Undo, and calls `onDeleted`. */
export const useDeleteRecord = () => {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { attempt } = useFeedback();
  const guard = useEditGuard();

  return guard(async ({ name, message, action, onDeleted }) => {
    const title = t('deleteQuestion', { name });
    if (!(await confirm({ title, message, confirmLabel: t('delete'), isDestructive: true })))
      return;
    if (await attempt(action, t('deleted', { name }))) onDeleted?.();
  });
};
