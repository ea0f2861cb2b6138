import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { SyncActions } from '../actions';
import { selectNextCycle } from '../selectors';
import { useSyncNotices } from './useSyncNotices';

/**
 * Syncs at launch, on return, shortly after a save and with backoff after a failure. It listens to
 * the store directly, so that the navigation root is not drawn again for each change.
 */
export const useSyncSchedule = () => {
  const store = useStore();
  useSyncNotices();

  useEffect(() => {
    const run = () => store.dispatch(SyncActions.run());
    let planned;
    let timer;
    const unsubscribe = store.subscribe(() => {
      const next = selectNextCycle(store.getState());
      if (next === planned) return;
      planned = next;
      clearTimeout(timer);
      if (next) timer = setTimeout(run, next.delay);
    });
    const stopFollowing = store.dispatch(SyncActions.followPresence());
    run();
    return () => {
      unsubscribe();
      stopFollowing();
      clearTimeout(timer);
    };
  }, [store]);
};
