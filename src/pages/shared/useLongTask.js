import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { letScreenDraw } from '../../utilities';

/**
 * Runs one action at a time that takes `{ signal, onProgress }`. `fraction` is undefined between
 * runs. `run(actionFor)` resolves to `{ result }` or `{ error }`, or to `{}` for a second tap and
 * for work that was cancelled, as leaving the page does too.
 */
export const useLongTask = () => {
  const dispatch = useDispatch();
  const [fraction, setFraction] = useState();
  const running = useRef();

  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    async actionFor => {
      if (running.current) return {};
      running.current = new AbortController();
      const { signal } = running.current;
      // Whole percents, so that thousands of photos cost a hundred renders.
      const onProgress = done => setFraction(Math.floor(done * 100) / 100);
      try {
        setFraction(0);
        await letScreenDraw();
        return { result: await dispatch(actionFor({ signal, onProgress })) };
      } catch (error) {
        return signal.aborted ? {} : { error };
      } finally {
        running.current = undefined;
        setFraction(undefined);
      }
    },
    [dispatch]
  );

  return { fraction, isRunning: fraction !== undefined, run, cancel };
};
