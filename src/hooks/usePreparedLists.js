import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { StartupActions } from '../actions';
import { prepareSearch, selectJewelryView } from '../selectors';

const AFTER_FIRST_PAINT_MS = 500;

/**
 * Shortly after each change, stores the first page of the list for the next launch. It also fills
 * the search and sorting caches in idle time, so that the first keystroke is fast.
 */
export const usePreparedLists = () => {
  const store = useStore();
  useEffect(() => {
    let timer;
    let prepared;
    const runSlice = slices => {
      if (!slices.next().done) timer = setTimeout(runSlice, 0, slices);
    };
    const prepare = () => {
      const state = store.getState();
      const view = selectJewelryView(state);
      if (state.records === prepared?.records && view === prepared.view) return;
      prepared = { records: state.records, view };
      clearTimeout(timer);
      timer = setTimeout(() => {
        store.dispatch(StartupActions.noteFirstPage());
        runSlice(prepareSearch(state));
      }, AFTER_FIRST_PAINT_MS);
    };
    prepare();
    const unsubscribe = store.subscribe(prepare);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
};
