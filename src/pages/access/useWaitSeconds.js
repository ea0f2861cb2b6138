import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { PasswordActions } from '../../actions';
import { selectWaitSeconds } from '../../selectors';

/** The seconds until the next try of the password, counting down. */
export const useWaitSeconds = () => {
  const dispatch = useDispatch();
  const seconds = useSelector(selectWaitSeconds);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const tick = () => dispatch(PasswordActions.countWaitDown());
    const timer = setInterval(tick, 1000);
    tick();
    return () => clearInterval(timer);
  }, [dispatch, isWaiting]);

  return seconds;
};
