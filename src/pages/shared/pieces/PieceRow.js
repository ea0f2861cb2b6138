import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { selectLabels } from '../../../selectors';
import { ItemRow } from '../../../widgets';
import { ROUTES } from '../../routes';
import { pictureOf, usePieceTag } from './pieceDisplay';

export const useLocationName = piece =>
  useSelector(state => selectLabels(state).location.byId.get(piece.locationId)?.name);

/**
 * A row that opens a piece's page. It shows the designer and, for an owned piece, the location.
 * Props of `ItemRow` replace any of that; `onPress` and `onLongPress` get the piece's id.
 */
export const PieceRow = memo(({ piece, onPress, onLongPress, ...props }) => {
  const navigation = useNavigation();
  const location = useLocationName(piece);
  const { id } = piece;
  return (
    <ItemRow
      picture={pictureOf(piece)}
      title={piece.name}
      subtitle={[piece.designer, piece.status === 'owned' && location].filter(Boolean)}
      {...usePieceTag(piece)}
      onPress={() => (onPress ? onPress(id) : navigation.push(ROUTES.piece, { id }))}
      onLongPress={onLongPress && (() => onLongPress(id))}
      {...props}
    />
  );
});

PieceRow.propTypes = {
  piece: PropTypes.object.isRequired,
  onPress: PropTypes.func,
  onLongPress: PropTypes.func,
};
