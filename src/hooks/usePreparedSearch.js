import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { prepareSearch, selectJewelryView } from '../selectors';

const AFTER_FIRST_PAINT_MS = 500;

/** Fills the caches behind search and sorting in idle slices, ahead of the first keystroke. */
export const usePreparedSearch = () => {
  const store = useStore();
  useEffect(() => {
    let timer;
    let prepared;
    const runSlice = slices => {
      if (!slices.next().done) timer = setTimeout(runSlice, 0, slices);
    };
    const prepare = () => {
      const state = store.getState();
      const { order } = selectJewelryView(state);
      if (state.records === prepared?.records && order === prepared.order) return;
      prepared = { records: state.records, order };
      clearTimeout(timer);
      timer = setTimeout(runSlice, AFTER_FIRST_PAINT_MS, prepareSearch(state));
    };
    prepare();
    const unsubscribe = store.subscribe(prepare);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
};
