import PropTypes from 'prop-types';
import { memo } from 'react';

import { GridTile, RowBody } from '../../widgets';
import { pictureOf, tagPropsOf } from '../shared';

/**
 * A piece in the jewelry list, as a row's body or a tile. It reads nothing from the store, so that a list
 * of them is quick to draw. `onPress` and `onLongPress` get the piece's id.
 */
export const JewelryRow = memo(
  ({ piece, isTile, location, today, figure, caption, isChecked, onPress, onLongPress }) => {
    const props = {
      picture: pictureOf(piece),
      title: piece.name,
      ...tagPropsOf(piece, today),
      isChecked,
      onPress: () => onPress(piece.id),
      onLongPress: () => onLongPress(piece.id),
    };
    return isTile ? (
      <GridTile {...props} caption={figure} />
    ) : (
      <RowBody {...props} {...{ figure, caption }} subtitle={[piece.designer, location]} />
    );
  }
);

JewelryRow.propTypes = {
  piece: PropTypes.object.isRequired,
  isTile: PropTypes.bool,
  location: PropTypes.string,
  today: PropTypes.string.isRequired,
  figure: PropTypes.string,
  caption: PropTypes.string,
  isChecked: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
  onLongPress: PropTypes.func.isRequired,
};
