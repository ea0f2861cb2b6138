import PropTypes from 'prop-types';

import { useMoney } from '../../../hooks';
import { PieceRow } from '../../shared';
import { describeGift } from './giftText';

export const GiftRow = ({ gift, grouping, ...props }) => {
  const money = useMoney();
  return (
    <PieceRow
      piece={gift.piece}
      subtitle={describeGift(gift, grouping)}
      figure={gift.isOwned ? money(gift.value) : undefined}
      {...(gift.side === 'given' && { tag: undefined })}
      {...props}
    />
  );
};

GiftRow.propTypes = { gift: PropTypes.object.isRequired, grouping: PropTypes.string };
