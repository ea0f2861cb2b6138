import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { RecordActions } from '../actions';
import { currentLocale } from '../localization';
import { toFormValues } from '../records';
import { isSameValue } from '../utilities';
import { useResumedDraft, useStoredDraft } from './useStoredDraft';

/** A draft over a fresh form, which supplies any field that an update has added since. */
const resume = (fresh, draft) => ({
  id: draft?.id ?? fresh.id,
  values: { ...fresh.values, ...draft?.values },
  opened: { ...fresh.opened, ...draft?.opened },
});

const withoutProblemsAt = (problems, path) => {
  const others = Object.entries(problems).filter(([at]) => !`${at}.`.startsWith(`${path}.`));
  return others.length < Object.keys(problems).length ? Object.fromEntries(others) : problems;
};

/** A form's values as typed, and their problems. A `record` without an id gets a new one. */
export const useFormDraft = (fields, record) => {
  const dispatch = useDispatch();
  const resumed = useResumedDraft();

  const start = from => {
    const values = toFormValues(fields, from, currentLocale());
    return { id: from.id ?? dispatch(RecordActions.newId()), values, opened: values };
  };
  const [form, setForm] = useState(() => resume(start(record), resumed));
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const [problems, setProblems] = useState({});
  const isDirty = !isSameValue(form.values, form.opened);

  /**
   * `value` may be a function of the field's current value. Where only one input of a row changes,
   * `path` names it, and the other inputs keep their problems.
   */
  const setValue = useCallback((key, value, path = key) => {
    setForm(current => {
      const next = typeof value === 'function' ? value(current.values[key]) : value;
      return { ...current, values: { ...current.values, [key]: next } };
    });
    setProblems(current => withoutProblemsAt(current, path));
  }, []);

  return {
    ...form,
    ...useStoredDraft(form, isDirty),
    fields,
    problems,
    isDirty,
    setValue,
    setProblems,
    isTakingPhoto,
    setIsTakingPhoto,
    startOver: from => setForm(start(from)),
  };
};
