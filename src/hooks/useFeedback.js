import { useMemo } from 'react';
import { showMessage } from 'react-native-flash-message';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../actions';
import { describeError, translate } from '../localization';
import { announceSave } from './useOnSaved';

const BRIEFLY_MS = 3000;
const LONG_ENOUGH_TO_ACT_MS = 10000;

const warn = error =>
  showMessage({ message: describeError(error), isProblem: true, duration: LONG_ENOUGH_TO_ACT_MS });

/** `notify(message, changes)` shows a notice, with Undo where `changes` holds any. `warn(error)` shows a failure. */
export const useFeedback = () => {
  const dispatch = useDispatch();
  return useMemo(() => {
    const notify = (message, changes) => {
      const canUndo = Array.isArray(changes) && changes.length > 0;
      dispatch(RecordActions.holdFilesForUndo(canUndo ? changes : []));
      const onUndo = () =>
        dispatch(RecordActions.undo(changes)).then(undoChanges => {
          announceSave(undoChanges);
          notify(translate('undone'));
        }, warn);
      showMessage({
        message,
        onUndo: canUndo ? onUndo : undefined,
        duration: canUndo ? LONG_ENOUGH_TO_ACT_MS : BRIEFLY_MS,
      });
    };
    return { notify, warn };
  }, [dispatch]);
};
