import PropTypes from 'prop-types';

import { isOwned } from '../../records';
import { IconAction, ItemRow } from '../../widgets';
import { markedNameOf, pictureOf, usePieceTag, usePlaceOf } from '../shared';

/** A piece of a look: where it is stored, who has it, or what became of it. */
export const LookPieceRow = ({ piece, isLocationShown = true, action, ...props }) => {
  const place = usePlaceOf(piece);
  const tag = usePieceTag(piece);
  return (
    <ItemRow
      isInCard
      picture={pictureOf(piece)}
      title={markedNameOf(piece)}
      {...(isOwned(piece) && { subtitle: isLocationShown ? place : undefined, ...tag })}
      accessory={action && <IconAction {...action} />}
      {...props}
    />
  );
};

LookPieceRow.propTypes = {
  piece: PropTypes.object.isRequired,
  isLocationShown: PropTypes.bool,
  action: PropTypes.object,
};
