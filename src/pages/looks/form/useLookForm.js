import { useCallback, useEffect, useRef } from 'react';

import { useFormDraft } from '../../../hooks';
import { LOOK_FIELDS, nameAfterMove, readLookDay, readyMadeName } from '../../../records';

const OTHER_DAY_KEY = { dateWorn: 'plannedFor', plannedFor: 'dateWorn' };

/**
 * The form of `look`, or of a new one on `day`, with its `dateWorn` or `plannedFor` once that is a
 * valid date. Filling one day clears the other, and a name that the user has not edited follows the
 * day.
 */
export const useLookForm = (look, day, today) => {
  const form = useFormDraft(
    LOOK_FIELDS,
    look ?? { name: readyMadeName(day), [day > today ? 'plannedFor' : 'dateWorn']: day }
  );
  const { values, opened, setValue: setOneValue } = form;
  const dateWorn = readLookDay(values, 'dateWorn', today);
  const plannedFor = readLookDay(values, 'plannedFor', today);

  const setValue = useCallback(
    (key, value, path) => {
      setOneValue(key, value, path);
      const other = OTHER_DAY_KEY[key];
      if (other) setOneValue(other, value ? '' : opened[other]);
    },
    [setOneValue, opened]
  );

  const formDay = dateWorn ?? plannedFor;
  const namedDay = useRef(formDay);
  useEffect(() => {
    const from = namedDay.current;
    if (!formDay || formDay === from) return;
    setOneValue('name', name => nameAfterMove(name, from, formDay));
    namedDay.current = formDay;
  }, [formDay, setOneValue]);

  return { form: { ...form, setValue }, dateWorn, plannedFor };
};
