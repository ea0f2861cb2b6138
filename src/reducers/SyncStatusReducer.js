import { photosArrived } from '../actions';

export const SyncStatusReducer = (state = { photoArrivals: 0 }, action = {}) =>
  photosArrived.match(action) ? { ...state, photoArrivals: state.photoArrivals + 1 } : state;
