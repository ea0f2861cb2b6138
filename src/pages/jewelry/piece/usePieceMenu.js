import { useTranslation } from 'react-i18next';

import { isOwned } from '../../../records';
import { useDialogs } from '../../../widgets';
import { EVENT_ICONS } from './eventIcons';

const MARKED_STATUSES = ['sold', 'given', 'lost'];

/** Opens the menu of the actions that have neither a button nor a place under History. */
export const usePieceMenu = (piece, actions) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const item = (key, icon, onPress, more) => ({ label: t(key), icon, onPress, ...more });

  return () => {
    const otherStatuses = isOwned(piece)
      ? ['lost']
      : MARKED_STATUSES.filter(status => status !== piece.status);
    return menu(piece.name, [
      item('set.link', 'link-variant', actions.editSet),
      isOwned(piece) &&
        item('fields:labels.meantFor', 'account-heart-outline', actions.setMeantFor),
      item('duplicate', 'content-copy', actions.duplicate),
      isOwned(piece) && item('remake.action', EVENT_ICONS.remade, actions.remake),
      ...otherStatuses.map(status =>
        item(`mark.${status}`, EVENT_ICONS[status], () => actions.mark(status))
      ),
      item('common:delete', 'delete-outline', actions.remove, { isDestructive: true }),
    ]);
  };
};
