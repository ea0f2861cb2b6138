import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { TravelActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { isOwned } from '../../../records';
import { selectTravelList } from '../../../selectors';
import { useDialogs } from '../../../widgets';

/** The ids of those of `pieces` that are owned, without duplicates. */
export const packableIdsOf = pieces => [...new Set(pieces.filter(isOwned).map(({ id }) => id))];

/**
 * Gives a function that puts pieces on the travel list, and resolves to whether that worked. Ticks
 * on the list may be the last trip's or this one's, and only the user knows which.
 */
export const usePack = () => {
  const { t } = useTranslation('looks');
  const store = useStore();
  const { choose } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();

  const askWhichTrip = count =>
    choose({
      title: t('pack.question'),
      message: t('pack.ticked', { count }),
      options: ['new', 'same'].map(value => ({
        value,
        label: t(`pack.trips.${value}.title`),
        detail: t(`pack.trips.${value}.detail`),
      })),
    });

  return guard(async ids => {
    const items = selectTravelList(store.getState());
    const ticks = items.filter(item => item.packed).length;
    const trip = ticks > 0 ? await askWhichTrip(ticks) : 'same';
    if (!trip) return false;
    const isNewTrip = trip === 'new';
    const notice = ({ length: count }) => {
      if (isNewTrip) return t('pack.started', { count: ids.length });
      return count > 0 ? t('pack.added', { count }) : t('pack.already');
    };
    return (await run(TravelActions.add(ids, { isNewTrip }), { notice })).isDone;
  });
};
