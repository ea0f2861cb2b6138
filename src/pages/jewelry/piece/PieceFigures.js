import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoney } from '../../../hooks';
import { formatNumber } from '../../../localization';
import { appraisedValueOf, costOf, gainOf } from '../../../records';
import { costPerWear, selectWear } from '../../../selectors';
import { FigureStrip } from '../../../widgets';

/** Paid and appraised, what a sale made, and how much the piece is worn. Unknown ones stay out. */
export const PieceFigures = ({ piece }) => {
  const { t } = useTranslation('piece');
  const money = useMoney();
  const wear = useSelector(selectWear).get(piece.id);
  const gain = gainOf(piece);

  const amount = (key, hundredths, { tone, isComputed } = {}) =>
    hundredths !== undefined && {
      label: t(`figures.${key}`),
      value: money(hundredths, { isBrief: true, isComputed }),
      tone,
    };
  const outcome = () => {
    if (gain === undefined) {
      const value = t(costOf(piece) === undefined ? 'costUnknown' : 'saleAmountUnknown');
      return { label: t('figures.outcome'), value };
    }
    return gain < 0
      ? amount('loss', -gain, { tone: 'bad' })
      : amount('gain', gain, { tone: 'good' });
  };

  return (
    <FigureStrip
      figures={[
        amount('paid', costOf(piece)),
        amount('appraised', appraisedValueOf(piece)),
        amount('soldFor', piece.soldAmount),
        piece.status === 'sold' && outcome(),
        wear && {
          label: t('figures.daysWorn', { count: wear.days }),
          value: formatNumber(wear.days),
        },
        piece.status !== 'sold' &&
          amount('perWear', costPerWear(piece, wear), { isComputed: true }),
      ]}
    />
  );
};

PieceFigures.propTypes = { piece: PropTypes.object.isRequired };
