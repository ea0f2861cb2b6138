import { localDayOf } from '../utilities';

/** Dispatches the action that `actionFor(today)` gives, by the clock at that moment. */
export const withToday =
  actionFor =>
  (dispatch, getState, { device }) =>
    dispatch(actionFor(localDayOf(device.now())));
