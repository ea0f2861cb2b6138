import { currentLocale } from '../../localization';
import { readField } from '../fields/forms';
import { LOOK_FIELDS } from './look';

/** The day that a form's `dateWorn` or `plannedFor` input stands for, once it can be read. */
export const readLookDay = (values, key, today) => {
  const field = LOOK_FIELDS.find(other => other.key === key);
  return readField(field, values[key], { ...currentLocale(), today }).value;
};
