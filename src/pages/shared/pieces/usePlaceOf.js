import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../localization';
import { openStayOf } from '../../../records';
import { joinParts } from '../../../utilities';
import { useLocationName } from './PieceRow';

/** Where to fetch an owned piece: its location or, while it is out, who has it and until when. */
export const usePlaceOf = piece => {
  const { t } = useTranslation('piece');
  const location = useLocationName(piece);
  const stay = openStayOf(piece);
  if (!stay) return location ?? t('noLocation');
  const due = stay.dueDate && t('stay.due', { date: formatDate(stay.dueDate) });
  return joinParts(due, stay.withWhom) || undefined;
};
