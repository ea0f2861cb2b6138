import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { EntitlementActions } from '../actions';

/**
 * `onPress={guard(edit)}` runs `edit`, or raises the paywall. The right to edit is read at the
 * press, so the page does not follow it and `guard` never changes.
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
