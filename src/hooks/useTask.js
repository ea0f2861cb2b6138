import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { describeError, describeProblem } from '../localization';
import { letScreenDraw } from '../utilities';
import { useFeedback } from './useFeedback';
import { announceSave } from './useOnSaved';

const outcomeOf = value =>
  value?.problems
    ? { problems: value.problems, error: describeProblem(Object.values(value.problems)[0]) }
    : { isDone: true, value };

/**
 * Runs a screen's actions, one at a time. `run(action, options)` resolves to an outcome:
 * - `{ isDone: true, value }`;
 * - `{ error, cause }` for a failure, where `error` is its sentence;
 * - `{ error, problems }` for a form that was refused;
 * - `{}` if another run was under way, or this one was cancelled.
 *
 * A failure shows as a notice unless `options.isQuiet`. `options.notice`, a sentence or a function
 * of the value, confirms success, with Undo for an edit. `options.mayOverlap` is for quick writes
 * such as a tick, which neither wait nor count as busy. An edit resolves to its `changes`, or to an
 * object that has them, and `useOnSaved` passes them on to the other pages.
 *
 * `runWithProgress(({ signal, onProgress }) => action, options)` also sets `fraction`, and is stopped
 * by `cancel` or by leaving the page. The hook gives the latest outcome's fields too.
 */
export const useTask = () => {
  const dispatch = useDispatch();
  const { notify, warn } = useFeedback();
  const [state, setState] = useState({ isBusy: false });
  const running = useRef();

  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    async (action, { notice, isQuiet, mayOverlap, controller } = {}) => {
      if (!mayOverlap) {
        if (running.current) return {};
        running.current = controller ?? new AbortController();
        setState({ isBusy: true, fraction: controller && 0 });
      }
      let outcome = {};
      try {
        if (controller) await letScreenDraw();
        outcome = outcomeOf(await dispatch(action));
      } catch (cause) {
        if (!controller?.signal.aborted) outcome = { error: describeError(cause), cause };
      }
      if (!mayOverlap) {
        running.current = undefined;
        setState({ isBusy: false, ...outcome });
      }
      const { isDone, value, cause } = outcome;
      const changes = value?.changes ?? value;
      announceSave(changes);
      const message = isDone && (typeof notice === 'function' ? notice(value) : notice);
      if (message) notify(message, changes);
      if (cause && !isQuiet) warn(cause);
      return outcome;
    },
    [dispatch, notify, warn]
  );

  const runWithProgress = useCallback(
    (actionFor, options) => {
      const controller = new AbortController();
      const onProgress = done => {
        // Whole percents, so that thousands of photos cost a hundred renders.
        const fraction = Math.floor(done * 100) / 100;
        setState(now => (now.isBusy && now.fraction !== fraction ? { ...now, fraction } : now));
      };
      const action = () => dispatch(actionFor({ signal: controller.signal, onProgress }));
      return run(action, { ...options, controller });
    },
    [dispatch, run]
  );

  return { ...state, run, runWithProgress, cancel };
};
