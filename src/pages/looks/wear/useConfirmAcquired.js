import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../localization';
import { arrivalAfter } from '../../../records';
import { useDialogs } from '../../../widgets';

/**
 * Gives a function that resolves to whether to go on. It asks if a piece was acquired after `day`.
 */
export const useConfirmAcquired = () => {
  const { t } = useTranslation('looks');
  const { confirm } = useDialogs();
  return async (pieces, day) => {
    const [first, ...others] = pieces.filter(piece => arrivalAfter(piece, day));
    if (!first) return true;
    const message = t('early.message', {
      worn: formatDate(day),
      name: first.name,
      came: formatDate(arrivalAfter(first, day)),
    });
    return confirm({
      title: t('early.title', { count: others.length + 1 }),
      message: others[0] ? `${message} ${t('early.others', { count: others.length })}` : message,
      confirmLabel: t('early.confirm'),
    });
  };
};
