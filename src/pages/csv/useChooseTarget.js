import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../widgets';
import { excerptOf } from './excerpts';

/** Everything that a column can become, as `{ value, label }`. */
export const targetOptionsOf = ({ targets: { toNotes, leftOut, fields } }, t) => [
  { value: toNotes, label: t('columns.toNotes') },
  { value: leftOut, label: t('columns.leftOut') },
  ...fields.map(({ key, label }) => ({ value: key, label })),
];

/** Returns a function that asks what the column with this heading is. */
export const useChooseTarget = plan => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  return (heading, target) =>
    dialogs.choose({
      title: t('columns.pick', { heading: excerptOf(heading) }),
      options: targetOptionsOf(plan, t).map(one => ({ ...one, isSelected: one.value === target })),
    });
};
