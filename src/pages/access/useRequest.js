import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { describeError } from '../../localization';

/**
 * `send(action, onAnswer)` runs one action at a time and keeps its failure as a sentence. The lock
 * and the paywall cover the app's notices, so they show failures themselves.
 */
export const useRequest = () => {
  const dispatch = useDispatch();
  const isRunning = useRef(false);
  const [{ isBusy, failure }, setProgress] = useState({ isBusy: false });

  const send = async (action, onAnswer) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setProgress({ isBusy: true });
    try {
      const answer = await dispatch(action);
      setProgress({ isBusy: false });
      onAnswer?.(answer);
    } catch (error) {
      setProgress({ isBusy: false, failure: describeError(error) });
    } finally {
      isRunning.current = false;
    }
  };
  return { send, isBusy, failure };
};
