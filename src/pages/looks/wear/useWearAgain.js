import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { LookActions } from '../../../actions';
import { useEditGuard } from '../../../hooks';
import { formatDate, translate } from '../../../localization';
import { dayOfLook, isPlan } from '../../../records';
import { selectToday } from '../../../selectors';
import { describePlannedDay } from '../lookText';
import { useLookTask } from './useLookTask';

const t = (key, params) => translate(`looks:${key}`, params);
const showDay = day => formatDate(day, 'dayOfMonth');

const describeStored = (looks, today) => {
  const planned = looks.filter(isPlan).length;
  const logged = looks.length - planned;
  if (looks.length > 1) {
    if (planned === 0) return t('again.logged', { count: logged });
    if (logged === 0) return t('again.planned', { count: planned });
    return t('again.loggedAndPlanned', { count: logged, planned });
  }
  const day = dayOfLook(looks[0]);
  if (planned) return describePlannedDay(day, today);
  return day === today ? t('logged') : t('loggedFor', { date: showDay(day) });
};

/** Says what was logged and planned, and names those of `days` that got nothing. */
const describeRepeats = (looks, days, today) => {
  const skipped = days.filter(day => !looks.some(look => dayOfLook(look) === day)).sort();
  const dates = skipped.map(showDay).join(', ');
  if (looks.length === 0) return t('again.nothing', { dates });
  const stored = describeStored(looks, today);
  return skipped.length > 0 ? t('again.skipped', { stored, dates }) : stored;
};

/**
 * Gives `wearAgain(look, days)`, which logs or plans a look's pieces for those days, or else logs
 * them for today, with one Undo. It resolves to whether anything was stored.
 */
export const useWearAgain = () => {
  const store = useStore();
  const runAsking = useLookTask();
  const guard = useEditGuard();

  return useMemo(
    () =>
      guard(async (look, days) => {
        const today = selectToday(store.getState());
        const looks = await runAsking(
          ask => LookActions.wearAgain(look.id, days, ask),
          stored =>
            days
              ? describeRepeats(stored, days, today)
              : t(stored.length > 0 ? 'logged' : 'again.nothingToday')
        );
        return looks?.length > 0;
      }),
    [guard, runAsking, store]
  );
};
