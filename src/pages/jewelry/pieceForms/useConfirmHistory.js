import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { formatDate } from '../../../localization';
import { newConflictOf } from '../../../records';
import { looksWithPiece, selectLooks } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { useDialogs } from '../../../widgets';
import { describePeriod, describeStay } from '../piece/stayWords';

/**
 * `confirmHistory(pieces, change)` resolves to whether to go on with a save that turns each piece
 * into `change(piece)`. It asks once if that would go against a piece's history.
 */
export const useConfirmHistory = () => {
  const { t } = useTranslation('piece');
  const { confirm } = useDialogs();
  const store = useStore();

  return (pieces, change) => {
    const state = store.getState();
    const conflicts = pieces.flatMap(before => {
      const after = change(before);
      const wornDays = looksWithPiece(selectLooks(state), before.id).map(look => look.dateWorn);
      const conflict = newConflictOf(before, after, wornDays);
      return conflict ? { ...conflict, piece: after } : [];
    });
    if (conflicts.length === 0) return true;

    const [{ kind, piece, stay, date, otherDate }, ...others] = conflicts;
    const message = t(`conflicts.${kind}.message`, {
      name: piece.name,
      date: date && formatDate(date),
      otherDate: otherDate && formatDate(otherDate),
      stay: stay && joinParts(describeStay(stay), describePeriod(stay.sentDate, stay.backDate)),
    });
    return confirm({
      title: t(`conflicts.${kind}.title`, { context: piece.status }),
      message: others.length > 0 ? t('conflicts.more', { message, count: others.length }) : message,
      confirmLabel: t('conflicts.saveAnyway'),
    });
  };
};
