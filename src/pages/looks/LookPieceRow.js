import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { isOwned } from '../../records';
import { ItemRow } from '../../widgets';
import { markedNameOf, pictureOf, useLocationName } from '../shared';

/** A piece of a look: where it is stored, or what became of it. */
export const LookPieceRow = ({ piece, ...props }) => {
  const { t } = useTranslation('piece');
  const location = useLocationName(piece);
  return (
    <ItemRow
      isInCard
      picture={pictureOf(piece)}
      title={markedNameOf(piece)}
      subtitle={isOwned(piece) ? (location ?? t('noLocation')) : undefined}
      {...props}
    />
  );
};

LookPieceRow.propTypes = { piece: PropTypes.object.isRequired };
