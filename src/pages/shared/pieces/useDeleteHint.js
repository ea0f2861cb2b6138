import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectTravelList } from '../../../selectors';

/** Gives what the user is told before deleting the pieces with these ids. */
export const useDeleteHint = () => {
  const { t } = useTranslation('jewelry');
  const store = useStore();
  return ids => {
    const deleted = new Set(ids);
    const listed = selectTravelList(store.getState()).filter(({ id }) => deleted.has(id)).length;
    const hint = t('deleteHint', { count: ids.length });
    if (listed === 0) return hint;
    return t(ids.length === 1 ? 'leavesTravelList' : 'someLeaveTravelList', {
      hint,
      count: listed,
    });
  };
};
