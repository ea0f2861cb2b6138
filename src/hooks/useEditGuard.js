import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { EntitlementActions } from '../actions';

/**
 * `onPress={guard(edit)}` runs `edit`, or shows the paywall. The right to edit is checked at the
 * press, so the page need not render when that right changes, and `guard` stays the same function.
 */
export const useEditGuard = () => {
  const dispatch = useDispatch();
  return useCallback(
    edit =>
      (...args) =>
        dispatch(EntitlementActions.askToEdit()) ? edit(...args) : undefined,
    [dispatch]
  );
};
