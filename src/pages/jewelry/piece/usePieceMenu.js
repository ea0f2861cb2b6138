import { useTranslation } from 'react-i18next';

import { isOwned, openStayOf, STATUSES } from '../../../records';
import { useDialogs } from '../../../widgets';
import { EVENT_ICONS } from './eventIcons';

/** Opens the menu of the actions that have no button on a piece's page. */
export const usePieceMenu = (piece, actions) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const item = (key, icon, onPress, more) => ({ label: t(key), icon, onPress, ...more });

  return () => {
    const otherStatuses = isOwned(piece)
      ? ['lost']
      : STATUSES.filter(status => !['owned', 'remade'].includes(status) && status !== piece.status);
    return menu(piece.name, [
      isOwned(piece) &&
        !openStayOf(piece) &&
        item('stay.sendOut', EVENT_ICONS.lent, actions.sendOut),
      item('addAppraisal', EVENT_ICONS.appraised, actions.appraise),
      item('papers.attach', 'paperclip', actions.attachPaper),
      item('stay.pastRepair', EVENT_ICONS.repair, actions.addPastRepair),
      item('set.link', 'link-variant', actions.editSet),
      isOwned(piece) && item('fields:labels.meantFor', 'heart-outline', actions.setMeantFor),
      item('duplicate', 'content-copy', actions.duplicate),
      ...otherStatuses.map(status =>
        item(`mark.${status}`, EVENT_ICONS[status], () => actions.mark(status))
      ),
      item('common:delete', 'delete-outline', actions.remove, { isDestructive: true }),
    ]);
  };
};
