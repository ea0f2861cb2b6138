import { currentLocale } from '../../localization';
import { parseDate } from '../../utilities';

/** The date that was typed into a look's form, past or future, once it can be read. */
export const readLookDay = (text, today) =>
  parseDate(text.trim(), currentLocale().dateOrder, today, { mayBeFuture: true }).value;

/**
 * Why a form's day does not suit its field, if so: a date worn is never in the future, and a plan is
 * not typed into the past. A look may keep the day that it has, whatever today has become.
 */
export const problemOfLookDay = (key, { values, opened }, today) => {
  if (!values[key].trim()) return 'noDay';
  const day = readLookDay(values[key], today);
  if (day === opened?.[key]) return undefined;
  if (key === 'dateWorn') return day > today ? 'futureDate' : undefined;
  return day < today ? 'pastPlan' : undefined;
};

/** Which of its two day fields a look's form is using. */
export const dayKeyOfForm = ({ values, opened }) => {
  const filled = [values, opened].find(each => each?.dateWorn.trim() || each?.plannedFor.trim());
  return filled && !filled.dateWorn.trim() ? 'plannedFor' : 'dateWorn';
};
