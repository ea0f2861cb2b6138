import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft } from '../../../hooks';
import { currentLocale, formatDate } from '../../../localization';
import { arrivalAfter, findInTable, STATUS_FIELDS, wouldLoseDetails } from '../../../records';
import { selectTable, selectToday } from '../../../selectors';
import { parseDate } from '../../../utilities';
import { AppText, useDialogs } from '../../../widgets';
import { FormFields, FormPage } from '../../shared';

/** Marks the pieces `ids` with a `status` other than owned, or corrects how one of them left. */
export const StatusFormPage = () => {
  const { t } = useTranslation('piece');
  const { ids, status } = useRoute().params;
  const { confirm } = useDialogs();
  const today = useSelector(selectToday);
  const table = useSelector(selectTable('jewelry'));
  const pieces = useMemo(() => ids.map(id => findInTable(table, id)), [ids, table]);

  const [first] = pieces;
  const count = pieces.length;
  const isCorrection = count === 1 && first.status === status;
  const fields = STATUS_FIELDS[status];
  const form = useFormDraft(fields, isCorrection ? first : { [`${status}Date`]: today });

  const confirmClearing = () => {
    const clearing = pieces.filter(piece => wouldLoseDetails(piece, status)).length;
    return (
      clearing === 0 ||
      confirm({
        title: t('status.replaceTitle'),
        message: t('status.replaceMessage', { count: clearing }),
        confirmLabel: t('status.replace'),
        isDestructive: true,
      })
    );
  };
  const confirmEarlyDate = () => {
    const left = parseDate(
      form.values[`${status}Date`].trim(),
      currentLocale().dateOrder,
      today
    ).value;
    const came = count === 1 ? arrivalAfter(first, left) : undefined;
    return (
      !came ||
      confirm({
        title: t(`status.earlyTitle.${status}`),
        message: t('status.earlyMessage', { left: formatDate(left), came: formatDate(came) }),
        confirmLabel: t('status.earlyConfirm'),
      })
    );
  };

  return (
    <FormPage
      title={t(isCorrection ? `status.edit.${status}` : `mark.${status}`)}
      form={form}
      save={({ values, opened }) =>
        JewelryActions.markGone(ids, status, { values, opened: isCorrection ? opened : undefined })
      }
      confirmSave={async () => (await confirmEarlyDate()) && confirmClearing()}
      savedMessage={isCorrection ? t('common:saved') : t(`status.done.${status}`, { count })}
      isUndoable
    >
      <AppText variant="figure">{count === 1 ? first.name : t('common:pieces', { count })}</AppText>
      <AppText tone="quiet">{t(`status.hint.${status}`, { count })}</AppText>
      <FormFields form={form} layout={fields.map(({ key }) => [key])} />
    </FormPage>
  );
};
