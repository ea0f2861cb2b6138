import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RecordActions } from '../../actions';
import { useAmount, useAreAmountsHidden, useEditGuard, useShare } from '../../hooks';
import { coverOf, pieceFromWish } from '../../records';
import { selectToday } from '../../selectors';
import { joinParts } from '../../utilities';
import { ROUTES } from '../routes';
import { useDeleteRecord } from '../shared';

/** What a wish's card and page offer. `open(route, params)` shows the form that "Bought" fills in. */
export const useWishActions = (wish, { open, onDeleted }) => {
  const { t } = useTranslation('lists');
  const amount = useAmount();
  const areAmountsHidden = useAreAmountsHidden();
  const share = useShare();
  const guard = useEditGuard();
  const deleteRecord = useDeleteRecord();
  const today = useSelector(selectToday);
  const { id, name, designer, store, linkText } = wish;

  return {
    // The notes are private, so they are not shared.
    onShare: () => {
      const price = !areAmountsHidden && amount(wish, 'price', { isFull: true });
      const lines = [t('wish.shareTitle', { name }), joinParts(designer, store, price), linkText];
      return share({
        message: lines.filter(Boolean).join('\n'),
        photoNames: [coverOf(wish)].filter(Boolean),
      });
    },
    onBought: guard(() =>
      open(ROUTES.pieceForm, { prefill: pieceFromWish(wish, today), wishId: id })
    ),
    onDelete: () => deleteRecord({ name, action: RecordActions.remove('wishItem', id), onDeleted }),
  };
};
