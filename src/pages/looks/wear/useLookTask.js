import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { useTask } from '../../../hooks';
import { selectToday } from '../../../selectors';
import { useDialogs } from '../../../widgets';
import { conflictQuestionOf } from './conflictQuestion';

/** The `ask` that every one of `LookActions` takes. */
export const useAskAboutConflicts = () => {
  const store = useStore();
  const { choose } = useDialogs();
  return useCallback(
    conflicts => choose(conflictQuestionOf(conflicts, selectToday(store.getState()))),
    [choose, store]
  );
};

/**
 * Gives `runAsking(ask => action, noticeOf)` for one of `LookActions`. `noticeOf` gets the looks that
 * were stored. It resolves to those looks, or to undefined if the user cancelled or the save failed.
 */
export const useLookTask = () => {
  const { run } = useTask();
  const ask = useAskAboutConflicts();
  return useCallback(
    async (actionFor, noticeOf) => {
      const looksIn = changes =>
        changes?.map(({ after }) => after).filter(({ type }) => type === 'look');
      const { value } = await run(actionFor(ask), {
        notice: changes => changes && noticeOf(looksIn(changes)),
      });
      return looksIn(value);
    },
    [run, ask]
  );
};
