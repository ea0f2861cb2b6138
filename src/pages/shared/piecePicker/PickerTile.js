import PropTypes from 'prop-types';
import { memo } from 'react';

import { isOwned } from '../../../records';
import { GridTile } from '../../../widgets';
import { markedNameOf, pictureOf, usePieceTag } from '../pieceDisplay';

export const PickerTile = memo(({ piece, onPress, ...props }) => {
  const tag = usePieceTag(piece);
  return (
    <GridTile
      picture={pictureOf(piece)}
      title={markedNameOf(piece)}
      {...(isOwned(piece) && tag)}
      onPress={() => onPress(piece.id)}
      {...props}
    />
  );
});

PickerTile.propTypes = { piece: PropTypes.object.isRequired, onPress: PropTypes.func.isRequired };
