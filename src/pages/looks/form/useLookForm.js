import { useEffect, useRef, useState } from 'react';

import { useFormDraft } from '../../../hooks';
import {
  dayKeyOfForm,
  LOOK_FIELDS,
  nameAfterMove,
  readLookDay,
  readyMadeName,
} from '../../../records';

const OTHER_DAY_KEY = { dateWorn: 'plannedFor', plannedFor: 'dateWorn' };

/**
 * The form of `look`, or of a new one on `day`. It shows one of its two day fields, `dayKey`, whose
 * date is `formDay` once it can be read. `setDay(key, text)` fills that field and clears the other. A
 * name that the user has not edited follows the day.
 */
export const useLookForm = (look, day, today) => {
  const form = useFormDraft(
    LOOK_FIELDS,
    look ?? { name: readyMadeName(day), [day > today ? 'plannedFor' : 'dateWorn']: day }
  );
  const { values, setValue } = form;
  // This is state, so that the field keeps its meaning while it is emptied for another date.
  const [dayKey, setDayKey] = useState(() => dayKeyOfForm(form));
  const formDay = readLookDay(values[dayKey], today);

  const setDay = (key, text) => {
    setDayKey(key);
    setValue(key, text);
    setValue(OTHER_DAY_KEY[key], '');
  };

  const namedDay = useRef(formDay ?? day);
  useEffect(() => {
    const from = namedDay.current;
    if (!formDay || formDay === from) return;
    setValue('name', name => nameAfterMove(name, from, formDay));
    namedDay.current = formDay;
  }, [formDay, setValue]);

  return { form, dayKey, formDay, setDay };
};
