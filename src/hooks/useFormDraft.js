import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DraftActions, RecordActions } from '../actions';
import { currentLocale } from '../localization';
import { currencyChangeFrom, toFormValues, withCurrencyNamed } from '../records';
import { selectCurrencySetting } from '../selectors';
import { isSameValue } from '../utilities';
import { useResumedDraft, useStoredDraft } from './useStoredDraft';

/** Fills a new form from a stored draft. A field that the draft lacks keeps its initial value. */
const resume = (fresh, draft) => ({
  id: draft?.id ?? fresh.id,
  currency: draft?.currency ?? fresh.currency,
  values: { ...fresh.values, ...draft?.values },
  opened: { ...fresh.opened, ...draft?.opened },
  setAside: draft?.setAside?.map(({ isSaving, ...record }) => record) ?? [],
});

const isChangedForm = ({ values, opened }) => !isSameValue(values, opened);

/** Puts a record that was set aside back into the form. What was typed there takes its place. */
const withTakenUp = ({ setAside, ...current }, id, dropsCurrent) => {
  const { isSaving, ...record } = setAside.find(other => other.id === id) ?? current;
  const isKept = record.id !== current.id && !dropsCurrent && isChangedForm(current);
  return {
    ...record,
    setAside: [...setAside.filter(other => other.id !== id), ...(isKept ? [current] : [])],
  };
};

/** After a failed write the record returns to the form, unless the user has begun the next one. */
const withWriteEnded = (form, id, isStored) => {
  if (isStored) return { ...form, setAside: form.setAside.filter(other => other.id !== id) };
  if (!isChangedForm(form)) return withTakenUp(form, id);
  const fail = other => (other.id === id ? { ...other, isSaving: false } : other);
  return { ...form, setAside: form.setAside.map(fail) };
};

/**
 * Sync or a restore may change the collection's currency while a form is open. The amounts in the
 * form keep their old currency, unless the change only corrects a mislabelled one.
 */
const inCurrencyOf = (setting, fields, form) => {
  const { from, to, isMislabelled } = currencyChangeFrom(form.currency, setting);
  const keep = values => (isMislabelled ? values : withCurrencyNamed(fields, values, from));
  return { ...form, currency: to, values: keep(form.values), opened: keep(form.opened) };
};

const withoutProblemsAt = (problems, path) => {
  const others = Object.entries(problems).filter(([at]) => !`${at}.`.startsWith(`${path}.`));
  return others.length < Object.keys(problems).length ? Object.fromEntries(others) : problems;
};

/**
 * A form's values as typed, and their problems. A `record` without an id gets a new one.
 * `startOver` begins another record, and keeps this one in `setAside` until it has been stored.
 */
export const useFormDraft = (fields, record) => {
  const dispatch = useDispatch();
  const resumed = useResumedDraft();
  const setting = useSelector(selectCurrencySetting);

  const start = from => {
    const values = toFormValues(fields, from, currentLocale());
    const id = from.id ?? dispatch(RecordActions.newId());
    return { id, currency: setting.currency, values, opened: values };
  };
  const [form, setForm] = useState(() => resume(start(record), resumed));
  if (form.currency !== setting.currency) setForm(inCurrencyOf(setting, fields, form));
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const [problems, setProblems] = useState({});
  const isChanged = isChangedForm(form);
  const isDirty = isChanged || form.setAside.length > 0;

  /**
   * `value` may be a function of the field's current value. Where only one input of a row changes,
   * `path` names it, and the other inputs keep their problems.
   */
  const setValue = useCallback((key, value, path = key) => {
    setForm(current => {
      const next = typeof value === 'function' ? value(current.values[key]) : value;
      if (next === current.values[key]) return current;
      return { ...current, values: { ...current.values, [key]: next } };
    });
    setProblems(current => withoutProblemsAt(current, path));
  }, []);

  return {
    ...form,
    ...useStoredDraft(form, isDirty),
    fields,
    problems,
    isChanged,
    isDirty,
    setValue,
    setProblems,
    isTakingPhoto,
    setIsTakingPhoto,
    /** The `{ changes }` or `{ problems }` that saving would find; with `opened`, in what differs from it. */
    read: opened => dispatch(DraftActions.read(fields, { values: form.values, opened })),
    startOver: from => {
      const next = start(from);
      setForm(({ setAside, ...current }) => ({
        ...next,
        setAside: [...setAside, { ...current, isSaving: true }],
      }));
    },
    endSetAside: (id, isStored) => setForm(current => withWriteEnded(current, id, isStored)),
    takeUp: (id, { dropsCurrent } = {}) => {
      setForm(current => withTakenUp(current, id, dropsCurrent));
      setProblems({});
    },
  };
};
