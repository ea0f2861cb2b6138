import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useEditGuard } from '../../hooks';
import { coverOf } from '../../records';
import {
  piecesOfLook,
  selectLooks,
  selectLooksByDay,
  selectTable,
  selectToday,
} from '../../selectors';
import { AppText, MonthGrid } from '../../widgets';
import { ROUTES } from '../routes';
import { LookList } from './LookList';
import { LookPicture } from './LookPicture';

export const LookCalendar = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const looksByDay = useSelector(selectLooksByDay);
  const pieceTable = useSelector(selectTable('jewelry'));
  const [month, setMonth] = useState(today.slice(0, 7));
  const all = useSelector(selectLooks);
  const monthsLooks = useMemo(
    () => all.filter(look => look.dateWorn.startsWith(month)),
    [all, month]
  );
  const daysWorn = new Set(monthsLooks.map(look => look.dateWorn)).size;

  const markOf = day => {
    const looks = looksByDay.get(day);
    if (!looks) return undefined;
    const shown = looks.find(coverOf) ?? looks[0];
    return {
      label: t('count', { count: looks.length }),
      picture: <LookPicture look={shown} pieces={piecesOfLook(shown, pieceTable)} most={1} />,
    };
  };
  const startLook = guard(day => navigation.navigate(ROUTES.lookForm, { day }));
  const onPickDay = day =>
    looksByDay.has(day) ? navigation.navigate(ROUTES.someLooks, { day }) : startLook(day);

  return (
    <LookList
      looks={monthsLooks}
      controls={
        <>
          <MonthGrid {...{ month, today, markOf, onPickDay }} onMonthChange={setMonth} />
          <AppText tone="quiet">{t('calendarHint', { count: daysWorn })}</AppText>
        </>
      }
    />
  );
};
