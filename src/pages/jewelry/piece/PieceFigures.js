import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAmount, useAreAmountsHidden, useMoney } from '../../../hooks';
import { formatNumber } from '../../../localization';
import { costOf, gainOf, isForeignOnly, latestAppraisalOf, repairsOf } from '../../../records';
import { costPerWear, selectWear } from '../../../selectors';
import { totalOf } from '../../../utilities';
import { FigureStrip } from '../../../widgets';

const whyNoGain = piece => {
  const keys = ['purchasePrice', 'soldAmount', 'soldFees'];
  if (keys.some(key => isForeignOnly(piece, key))) return 'otherCurrency';
  return costOf(piece) === undefined ? 'costUnknown' : 'saleAmountUnknown';
};

/** The piece's cost, worth, sale result and wear. A figure that is unknown is not shown. */
export const PieceFigures = ({ piece }) => {
  const { t } = useTranslation('piece');
  const money = useMoney();
  const amount = useAmount();
  const isHidden = useAreAmountsHidden();
  const wear = useSelector(selectWear).get(piece.id);
  const figure = (key, value, tone) => value && { label: t(`figures.${key}`), value, tone };

  const outcome = () => {
    const gain = gainOf(piece);
    if (gain === undefined) return figure('outcome', t(whyNoGain(piece)));
    if (gain === 0 || isHidden) return figure('outcome', money(gain));
    return gain < 0 ? figure('loss', money(-gain), 'bad') : figure('gain', money(gain), 'good');
  };

  const repairCosts = () => {
    const repairs = repairsOf(piece);
    const { total, unknown } = totalOf(repairs, repair => repair.cost);
    return [
      unknown < repairs.length && money(total),
      ...repairs
        .filter(repair => isForeignOnly(repair, 'cost'))
        .map(repair => amount(repair, 'cost')),
    ]
      .filter(Boolean)
      .join(' + ');
  };

  return (
    <FigureStrip
      figures={[
        figure('paid', amount({ ...piece, purchasePrice: costOf(piece) }, 'purchasePrice')),
        figure('repairs', repairCosts()),
        figure('appraised', amount(latestAppraisalOf(piece) ?? {}, 'appraisedValue')),
        figure('soldFor', amount(piece, 'soldAmount')),
        piece.status === 'sold' && outcome(),
        wear && {
          label: t('figures.daysWorn', { count: wear.days }),
          value: formatNumber(wear.days),
        },
        piece.status !== 'sold' &&
          figure('perWear', money(costPerWear(piece, wear), { isComputed: true })),
      ]}
    />
  );
};

PieceFigures.propTypes = { piece: PropTypes.object.isRequired };
