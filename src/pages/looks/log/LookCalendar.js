import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { useEditGuard } from '../../../hooks';
import { selectLooks, selectLooksToRepeat, selectPlans, selectToday } from '../../../selectors';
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
  const [month = today.slice(0, 7), setMonth] = useViewState('month');
  const allPlans = useSelector(selectPlans);
  const allLooks = useSelector(selectLooks);
  const [plans, looks] = useMemo(
    () => [
      allPlans.filter(plan => plan.plannedFor.startsWith(month)),
      allLooks.filter(look => look.dateWorn.startsWith(month)),
    ],
    [allPlans, allLooks, month]
  );
  const daysWorn = new Set(looks.map(look => look.dateWorn)).size;
  const markOf = useDayMarks();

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
          <AppText tone="quiet">{t('calendarHint', { count: daysWorn })}</AppText>
        </>
      }
    />
  );
};
