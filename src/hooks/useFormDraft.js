import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { DraftActions, RecordActions } from '../actions';
import { currentLocale } from '../localization';
import { toFormValues } from '../records';
import { selectDraft } from '../selectors';
import { isSameValue } from '../utilities';

const KEEP_EVERY_MS = 400;

/** A draft over a fresh form, which supplies any field that an update has added since. */
const resume = (fresh, draft) => ({
  id: draft?.id ?? fresh.id,
  values: { ...fresh.values, ...draft?.values },
  opened: { ...fresh.opened, ...draft?.opened },
});

/**
 * A form's values, as typed, for `record`; one without an id gets a new one. While they differ from
 * what the form opened with they are kept in the database, and a route's `draft` param resumes them.
 */
export const useFormDraft = (fields, record) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { name: routeName, params: { draft, ...params } = {} } = useRoute();

  const start = from => {
    const values = toFormValues(fields, from, currentLocale());
    return { id: from.id ?? dispatch(RecordActions.newId()), values, opened: values };
  };
  const [form, setForm] = useState(() => resume(start(record), draft));
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const [problems, setProblems] = useState({});
  const timer = useRef();
  const takenPhotoNames = useRef([]);
  const isDirty = !isSameValue(form.values, form.opened);

  // Losing a draft matters only if the app is ended too, and a failing save will say why.
  const keepNow = () =>
    dispatch(DraftActions.keep({ ...form, route: { name: routeName, params } })).catch(() => {});
  const holdDraft = () => {
    clearTimeout(timer.current);
    timer.current = undefined;
  };
  const close = () => {
    holdDraft();
    return dispatch(DraftActions.close(takenPhotoNames.current.splice(0))).catch(() => {});
  };

  const onTimer = useEffectEvent(() => {
    timer.current = undefined;
    return isDirty ? keepNow() : close();
  });
  useEffect(() => {
    // The first change is kept at once: a draft is what brings the form back after the lock.
    const wait = selectDraft(store.getState()) ? KEEP_EVERY_MS : 0;
    timer.current ??= setTimeout(() => onTimer(), wait);
  }, [form, store]);
  useEffect(() => () => clearTimeout(timer.current), []);

  /** `value` may be a function of the field's current value. */
  const setValue = useCallback((key, value) => {
    setForm(current => {
      const next = typeof value === 'function' ? value(current.values[key]) : value;
      return { ...current, values: { ...current.values, [key]: next } };
    });
    setProblems(current => {
      const others = Object.entries(current).filter(([path]) => path.split('.')[0] !== key);
      return others.length < Object.keys(current).length ? Object.fromEntries(others) : current;
    });
  }, []);

  return {
    ...form,
    fields,
    problems,
    isDirty,
    setValue,
    setProblems,
    isTakingPhoto,
    setIsTakingPhoto,
    keepNow,
    close,
    holdDraft,
    noteTakenPhoto: name => takenPhotoNames.current.push(name),
    startOver: from => setForm(start(from)),
  };
};
