import { createAction } from '@reduxjs/toolkit';

import { selectToday } from '../selectors';
import { todayOn } from '../store';

export const dayChanged = createAction('Calendar/dayChanged');

/** Brings "today" up to date, and says whether it changed. */
const noticeDay =
  () =>
  (dispatch, getState, { device }) => {
    const today = todayOn(device);
    const hasChanged = today !== selectToday(getState());
    if (hasChanged) dispatch(dayChanged(today));
    return hasChanged;
  };

export const CalendarActions = { noticeDay };
