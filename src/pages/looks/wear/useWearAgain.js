import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { LookActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { formatDate } from '../../../localization';
import { isWearableOn, pieceIdsOf } from '../../../records';
import { piecesOfLook, selectTable } from '../../../selectors';
import { useConfirmAcquired } from './useConfirmAcquired';

/**
 * Gives `wearAgain(look, days)`, which logs a look's pieces on those days, or else today, with one
 * Undo. It resolves to whether anything was logged.
 */
export const useWearAgain = () => {
  const { t } = useTranslation('looks');
  const store = useStore();
  const { run } = useTask();
  const confirmAcquired = useConfirmAcquired();
  const guard = useEditGuard();

  const describe = (looks, days, pieceCount) => {
    if (looks.length === 0) return t('alreadyLogged', { count: days?.length ?? 1 });
    const date = formatDate(looks[0].dateWorn, 'dayOfMonth');
    const logged = days ? t('loggedDays', { count: looks.length, date }) : t('logged');
    const count = pieceCount - Math.min(...looks.map(added => pieceIdsOf(added).length));
    return count > 0 ? t('without', { logged, count }) : logged;
  };

  return guard(async (look, days) => {
    const pieces = piecesOfLook(look, selectTable('jewelry')(store.getState()));
    const firstDay = days && [...days].sort()[0];
    const worn = days ? pieces.filter(piece => isWearableOn(piece, firstDay)) : [];
    if (!(await confirmAcquired(worn, firstDay))) return false;
    const { value: changes } = await run(LookActions.wearAgain(look.id, days), {
      notice: added =>
        describe(
          added.map(change => change.after),
          days,
          pieces.length
        ),
    });
    return changes?.length > 0;
  });
};
