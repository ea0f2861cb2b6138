import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { useEditGuard, useOnSaved } from '../../../hooks';
import { countDaysWorn, dayOfLook } from '../../../records';
import {
  looksOfMonth,
  selectLooks,
  selectLooksToRepeat,
  selectPlans,
  selectRecord,
  selectToday,
} from '../../../selectors';
import { firstMonthOf, monthOf } from '../../../utilities';
import { AppText, MonthGrid } from '../../../widgets';
import { ROUTES } from '../../routes';
import { useViewState } from '../../shared';
import { LookList, useLookRows } from './LookList';
import { useDayMarks } from './useDayMarks';

export const LookCalendar = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const store = useStore();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const [month = monthOf(today), setMonth] = useViewState('month');
  const allPlans = useSelector(selectPlans);
  const allLooks = useSelector(selectLooks);
  const [plans, looks] = useMemo(
    () => [
      allPlans.filter(plan => plan.plannedFor.startsWith(month)),
      looksOfMonth(allLooks, month),
    ],
    [allPlans, allLooks, month]
  );
  const daysWorn = countDaysWorn(looks.filter(look => monthOf(look.dateWorn) === month));
  const markOf = useDayMarks();

  // A look that the user saves must be visible. One that has only a year is under each of its months.
  useOnSaved('look', ({ savedIds }, state) => {
    const months = [...savedIds]
      .map(id => selectRecord(state, 'look', id))
      .filter(look => !look.deleted)
      .map(look => monthOf(dayOfLook(look)));
    if (months.length === 0 || months.some(saved => month.startsWith(saved))) return;
    setMonth(firstMonthOf(months.sort()[0]));
  });

  const startLook = guard(day => navigation.navigate(ROUTES.lookForm, { day }));
  const onPickDay = day =>
    markOf(day) || selectLooksToRepeat(store.getState(), day).length > 0
      ? navigation.navigate(ROUTES.lookDay, { day })
      : startLook(day);

  return (
    <LookList
      rows={useLookRows(plans, looks)}
      controls={
        <>
          <MonthGrid
            mayBeFuture
            {...{ month, today, markOf, onPickDay }}
            onMonthChange={setMonth}
          />
          <AppText variant="small" tone="quiet">
            {t('calendarHint', { count: daysWorn })}
          </AppText>
        </>
      }
    />
  );
};
