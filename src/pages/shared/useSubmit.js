import { useDispatch } from 'react-redux';

import { describeError, describeProblem } from '../../localization';

/** Dispatches a one-field form's action for a dialog: resolves to `{ value }` or `{ error }`. */
export const useSubmit = () => {
  const dispatch = useDispatch();
  return async action => {
    try {
      const result = await dispatch(action);
      if (!result.problems) return { value: result };
      return { error: describeProblem(Object.values(result.problems)[0]) };
    } catch (error) {
      return { error: describeError(error) };
    }
  };
};
