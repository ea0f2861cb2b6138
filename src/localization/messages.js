import { isOutOfSpace, UserError } from '../utilities';
import { formatDateInput, formatNumber } from './formats';
import { translate } from './i18n';

/** The sentence for any failure. One that we did not foresee keeps its own words as the cause. */
export const describeError = error => {
  if (error instanceof UserError) return translate(error.key, error.params);
  if (isOutOfSpace(error)) return translate('common:database.full');
  return translate('common:unexpected', { cause: error?.message ?? String(error) });
};

/** The sentence for a `{ problem, params }` that a field's reader gave. */
export const describeProblem = ({ problem, params }) =>
  translate(`fields:problems.${problem}`, {
    example: formatNumber(1250.75),
    smallExample: formatNumber(1.5),
    dateExample: formatDateInput('2021-03-14'),
    ...params,
  });

export const labelOf = field => translate(`fields:labels.${field.label ?? field.key}`);
