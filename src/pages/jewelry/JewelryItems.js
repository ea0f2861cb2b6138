import PropTypes from 'prop-types';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { useMoney } from '../../hooks';
import { formatDate, translate } from '../../localization';
import { selectWear } from '../../selectors';
import { memoizeByValue } from '../../utilities';
import { GridTile } from '../../widgets';
import { pictureOf, PieceRow, tagOf } from '../shared';

const captionOf = memoizeByValue(key => translate(`jewelry:captions.${key}`));

/** A row of the jewelry list. Its figure is the one that the list is sorted by, or else its worth. */
export const JewelryRow = memo(({ entry, order, isChecked, ...props }) => {
  const money = useMoney();
  const lastWorn = useSelector(state =>
    order === 'lastWorn' ? selectWear(state).get(entry.id)?.lastWorn : undefined
  );
  const { price, value, purchaseDate, status } = entry;

  const paid = [money(price), 'paid'];
  const appraised = [money(value), 'appraised'];
  const worth = value === undefined ? paid : appraised;
  const [sortedFigure, caption] =
    {
      price: paid,
      value: appraised,
      purchaseDate: [purchaseDate && formatDate(purchaseDate), 'bought'],
      lastWorn: [lastWorn && formatDate(lastWorn), 'lastWorn'],
    }[order] ?? (status === 'owned' ? worth : []);
  // The checkbox takes the figure's room.
  const figure = isChecked === undefined ? sortedFigure : undefined;

  return (
    <PieceRow
      piece={entry.piece}
      figure={figure}
      caption={figure && captionOf(caption)}
      isChecked={isChecked}
      {...props}
    />
  );
});

JewelryRow.propTypes = {
  entry: PropTypes.object.isRequired,
  order: PropTypes.string.isRequired,
  isChecked: PropTypes.bool,
};

export const JewelryTile = memo(({ entry: { id, piece }, isChecked, onPress, onLongPress }) => (
  <GridTile
    picture={pictureOf(piece)}
    title={piece.name}
    tag={tagOf(piece)}
    isChecked={isChecked}
    onPress={() => onPress(id)}
    onLongPress={() => onLongPress(id)}
  />
));

JewelryTile.propTypes = {
  entry: PropTypes.object.isRequired,
  isChecked: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
  onLongPress: PropTypes.func.isRequired,
};
