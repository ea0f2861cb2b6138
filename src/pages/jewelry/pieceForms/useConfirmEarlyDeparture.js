import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { currentLocale, formatDate } from '../../../localization';
import { arrivalAfter, departureDateOf } from '../../../records';
import { selectToday } from '../../../selectors';
import { parseDate } from '../../../utilities';
import { useDialogs } from '../../../widgets';

/**
 * Asks before a save that would date a piece's departure before its arrival. In
 * `confirmEarly(pieces, typed)`, `pieces` are as they would be saved, and `typed` has the form's
 * dates as text, by field key.
 */
export const useConfirmEarlyDeparture = () => {
  const { t } = useTranslation('piece');
  const { confirm } = useDialogs();
  const today = useSelector(selectToday);

  return (pieces, typed) => {
    const dates = Object.entries(typed).map(([key, text]) => [
      key,
      parseDate(text.trim(), currentLocale().dateOrder, today).value,
    ]);
    const cameAfterLeaving = piece => arrivalAfter(piece, departureDateOf(piece));
    const early = pieces
      .map(piece => ({ ...piece, ...Object.fromEntries(dates) }))
      .find(cameAfterLeaving);
    return (
      !early ||
      confirm({
        title: t(`status.earlyTitle.${early.status}`),
        message: t('status.earlyMessage', {
          name: early.name,
          left: formatDate(departureDateOf(early)),
          came: formatDate(cameAfterLeaving(early)),
        }),
        confirmLabel: t('status.earlyConfirm'),
      })
    );
  };
};
