import { createAction } from '@reduxjs/toolkit';

import { selectToday } from '../selectors';
import { localDayOf } from '../utilities';

export const dayChanged = createAction('Calendar/dayChanged');

/** Brings "today" up to date, and says whether it changed. */
const noticeDay =
  () =>
  (dispatch, getState, { device }) => {
    const today = localDayOf(device.now());
    const hasChanged = today !== selectToday(getState());
    if (hasChanged) dispatch(dayChanged(today));
    return hasChanged;
  };

export const CalendarActions = { noticeDay };
