import PropTypes from 'prop-types';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { useAmount, useAreAmountsHidden } from '../../hooks';
import { formatDate, translate } from '../../localization';
import { openStayOf } from '../../records';
import { selectWear } from '../../selectors';
import { memoizeByValue } from '../../utilities';
import { PieceRow } from '../shared';

const CAPTION_BY_ORDER = {
  price: 'paid',
  value: 'appraised',
  purchaseDate: 'bought',
  lastWorn: 'lastWorn',
};

const captionOf = memoizeByValue(key => translate(`jewelry:captions.${key}`));

/** A piece that is gone or out has a tag in the figure's place. */
const worthOf = ({ piece, status, value, isValueForeign }) =>
  status === 'owned' &&
  !openStayOf(piece) &&
  (value !== undefined || isValueForeign ? 'appraised' : 'paid');

/** A row of the jewelry list. Its figure is the one that the list is sorted by, or else its worth. */
export const JewelryRow = memo(({ entry, order, isChecked, ...props }) => {
  const amount = useAmount();
  const isHidden = useAreAmountsHidden();
  const lastWorn = useSelector(state =>
    order === 'lastWorn' ? selectWear(state).get(entry.id)?.lastWorn : undefined
  );
  const { piece, price, isPriceForeign, appraisal, purchaseDate } = entry;
  const isPriced = price !== undefined || isPriceForeign;

  const figures = {
    paid: () => !isHidden && isPriced && amount(piece, 'purchasePrice'),
    appraised: () => !isHidden && appraisal && amount(appraisal, 'appraisedValue'),
    bought: () => purchaseDate && formatDate(purchaseDate),
    lastWorn: () => lastWorn && formatDate(lastWorn),
  };
  // The checkbox takes the figure's room.
  const caption = isChecked === undefined && (CAPTION_BY_ORDER[order] ?? worthOf(entry));
  const figure = figures[caption]?.() || undefined;

  return (
    <PieceRow
      piece={piece}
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
