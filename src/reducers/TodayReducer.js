import { dayChanged } from '../actions';

export const TodayReducer = (state = null, action = {}) =>
  dayChanged.match(action) ? action.payload : state;
