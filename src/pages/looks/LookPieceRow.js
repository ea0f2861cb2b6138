import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../localization';
import { isOwned, openStayOf } from '../../records';
import { joinParts } from '../../utilities';
import { ItemRow } from '../../widgets';
import { markedNameOf, pictureOf, useLocationName, usePieceTag } from '../shared';

/** A piece of a look: where it is stored, who has it, or what became of it. */
export const LookPieceRow = ({ piece, isLocationShown = true, ...props }) => {
  const { t } = useTranslation('looks');
  const location = useLocationName(piece) ?? t('piece:noLocation');
  const tag = usePieceTag(piece);
  const stay = openStayOf(piece);
  const whereabouts = stay
    ? joinParts(stay.withWhom, stay.dueDate && t('plan.due', { date: formatDate(stay.dueDate) }))
    : isLocationShown && location;
  return (
    <ItemRow
      isInCard
      picture={pictureOf(piece)}
      title={markedNameOf(piece)}
      {...(isOwned(piece) && { subtitle: whereabouts || undefined, ...tag })}
      {...props}
    />
  );
};

LookPieceRow.propTypes = { piece: PropTypes.object.isRequired, isLocationShown: PropTypes.bool };
