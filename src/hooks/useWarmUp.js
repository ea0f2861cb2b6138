import { useEffect } from 'react';
import { useStore } from 'react-redux';

/** Runs a warm-up in idle slices. Returns a function that stops it. */
export const startWarmUp = slices => {
  let timer;
  const runSlice = () => {
    if (!slices.next().done) timer = setTimeout(runSlice, 0);
  };
  timer = setTimeout(runSlice, 0);
  return () => clearTimeout(timer);
};

/** Runs `warmUp(state)` each time that `isWanted` becomes true. */
export const useWarmUp = (warmUp, isWanted) => {
  const store = useStore();
  useEffect(
    () => (isWanted ? startWarmUp(warmUp(store.getState())) : undefined),
    [store, warmUp, isWanted]
  );
};
