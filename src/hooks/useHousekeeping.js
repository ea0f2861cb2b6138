import { useEffect } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { DeviceActions, StartupActions } from '../actions';
import { prepareSearch } from '../selectors';

const MINUTE_MS = 60000;
const AFTER_FIRST_PAINT_MS = 500;

/** Keeps "today" current, purges on return, and folds search text ahead of the first keystroke. */
export const useHousekeeping = () => {
  const dispatch = useDispatch();
  const store = useStore();

  useEffect(() => {
    const clock = setInterval(() => dispatch(StartupActions.noticeDay()), MINUTE_MS);
    const stopWatching = dispatch(
      DeviceActions.watchPresence(presence => {
        if (presence !== 'foreground') return;
        dispatch(StartupActions.noticeDay());
        dispatch(StartupActions.purgeTombstones()).catch(() => {}); // Tried again on the next return.
      })
    );
    return () => {
      clearInterval(clock);
      stopWatching();
    };
  }, [dispatch]);

  useEffect(() => {
    let timer;
    let prepared;
    const runSlice = slices => {
      if (!slices.next().done) timer = setTimeout(runSlice, 0, slices);
    };
    const prepare = () => {
      if (store.getState().records === prepared) return;
      prepared = store.getState().records;
      clearTimeout(timer);
      timer = setTimeout(runSlice, AFTER_FIRST_PAINT_MS, prepareSearch(store.getState()));
    };
    prepare();
    const unsubscribe = store.subscribe(prepare);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
};
