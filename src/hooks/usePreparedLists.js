import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { StartupActions } from '../actions';
import { selectJewelryView, warmUpJewelryList } from '../selectors';
import { startWarmUp } from './useWarmUp';

const AFTER_FIRST_PAINT_MS = 500;

/**
 * Shortly after each change, stores the first page of the list for the next launch. It also warms
 * the list up, which is real work only after a launch or a change to many pieces.
 */
export const usePreparedLists = () => {
  const store = useStore();
  useEffect(() => {
    let timer;
    let prepared;
    let stopWarmUp;
    const stop = () => {
      clearTimeout(timer);
      stopWarmUp?.();
    };
    const prepare = () => {
      const state = store.getState();
      const view = selectJewelryView(state);
      if (state.records === prepared?.records && view === prepared.view) return;
      prepared = { records: state.records, view };
      stop();
      timer = setTimeout(() => {
        store.dispatch(StartupActions.noteFirstPage());
        stopWarmUp = startWarmUp(warmUpJewelryList(state));
      }, AFTER_FIRST_PAINT_MS);
    };
    prepare();
    const unsubscribe = store.subscribe(prepare);
    return () => {
      stop();
      unsubscribe();
    };
  }, [store]);
};
