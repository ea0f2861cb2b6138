import { useMemo } from 'react';
import { showMessage } from 'react-native-flash-message';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../actions';
import { describeError, translate } from '../localization';

const BRIEFLY_MS = 3000;
const LONG_ENOUGH_TO_ACT_MS = 10000;

/**
 * - `notify(message, changes)` shows a notice, with Undo where `changes` holds any;
 * - `warn(error)` shows a failure;
 * - `attempt(action, message)` dispatches an action and resolves to its result, or shows its
 *   failure and resolves to undefined. With `message`, success is a notice, with Undo for an edit.
 */
export const useFeedback = () => {
  const dispatch = useDispatch();
  return useMemo(() => {
    const warn = error =>
      showMessage({
        message: describeError(error),
        isProblem: true,
        duration: LONG_ENOUGH_TO_ACT_MS,
      });

    const notify = (message, changes) => {
      const canUndo = Array.isArray(changes) && changes.length > 0;
      const onUndo = () => attempt(RecordActions.undo(changes)).then(confirmUndo);
      showMessage({
        message,
        onUndo: canUndo ? onUndo : undefined,
        duration: canUndo ? LONG_ENOUGH_TO_ACT_MS : BRIEFLY_MS,
      });
    };
    const confirmUndo = result => result && notify(translate('undone'));

    const attempt = async (action, message) => {
      try {
        const result = await dispatch(action);
        if (message && !result?.problems) notify(message, result?.changes ?? result);
        return result;
      } catch (error) {
        warn(error);
        return undefined;
      }
    };
    return { notify, warn, attempt };
  }, [dispatch]);
};
