import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { DeviceActions, StartupActions } from '../actions';

const MINUTE_MS = 60000;

/** Keeps "today" current, and purges old tombstones on each return to the app. */
export const useHousekeeping = () => {
  const dispatch = useDispatch();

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
};
