import { memo } from 'react';
import { shallowEqual } from 'react-redux';

const FORM_KEYS = ['id', 'fields', 'path', 'problems', 'setValue'];

/**
 * `memo` for a part of a form, which then renders only when one of its own values changes, and not
 * at every keystroke elsewhere. `keysOf(props)` lists the values that the part reads.
 */
export const memoFormPart = (keysOf, Part) =>
  memo(
    Part,
    ({ form: before, ...propsBefore }, { form, ...props }) =>
      shallowEqual(propsBefore, props) &&
      FORM_KEYS.every(key => before[key] === form[key]) &&
      keysOf(props).every(key => before.values[key] === form.values[key])
  );
