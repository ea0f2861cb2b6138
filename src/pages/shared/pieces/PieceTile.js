import PropTypes from 'prop-types';
import { memo } from 'react';

import { GridTile } from '../../../widgets';
import { pictureOf, usePieceTag } from './pieceDisplay';

/** A piece in a grid. Takes the props of `GridTile`; `onPress` and `onLongPress` get the piece's id. */
export const PieceTile = memo(({ piece, onPress, onLongPress, ...props }) => (
  <GridTile
    picture={pictureOf(piece)}
    title={piece.name}
    {...usePieceTag(piece)}
    onPress={() => onPress(piece.id)}
    onLongPress={onLongPress && (() => onLongPress(piece.id))}
    {...props}
  />
));

PieceTile.propTypes = {
  piece: PropTypes.object.isRequired,
  onPress: PropTypes.func.isRequired,
  onLongPress: PropTypes.func,
};
