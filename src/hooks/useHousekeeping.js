import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { CalendarActions, DeletedActions, DeviceActions } from '../actions';

const MINUTE_MS = 60000;

/** Keeps "today" current, and purges old tombstones on each new day. */
export const useHousekeeping = () => {
  const dispatch = useDispatch();

  useEffect(() => {
    const noticeDay = () => {
      if (!dispatch(CalendarActions.noticeDay())) return;
      // A failed purge is tried again tomorrow.
      dispatch(DeletedActions.purgeExpired()).catch(() => {});
    };
    const clock = setInterval(noticeDay, MINUTE_MS);
    const stopWatching = dispatch(
      DeviceActions.watchPresence(presence => presence === 'foreground' && noticeDay())
    );
    return () => {
      clearInterval(clock);
      stopWatching();
    };
  }, [dispatch]);
};
