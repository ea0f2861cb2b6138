import { useTranslation } from 'react-i18next';

import { TravelActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { isOwned } from '../../../records';

/** The ids of those of `pieces` that are owned, without duplicates. */
export const packableIdsOf = pieces => [...new Set(pieces.filter(isOwned).map(({ id }) => id))];

/** Gives a function that puts pieces on the travel list, and resolves to whether that worked. */
export const usePack = () => {
  const { t } = useTranslation('looks');
  const { run } = useTask();
  const guard = useEditGuard();
  const notice = ({ length: count }) =>
    count > 0 ? t('pack.added', { count }) : t('pack.already');
  return guard(async ids => (await run(TravelActions.add(ids), { notice })).isDone);
};
