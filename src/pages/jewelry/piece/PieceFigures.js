import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAmount, useAreAmountsHidden, useMoney } from '../../../hooks';
import { formatNumber } from '../../../localization';
import { costOf, foreignGainOf, gainOf, isForeignOnly, repairsOf } from '../../../records';
import { costPerWear, selectCurrency, selectWear } from '../../../selectors';
import { totalOf } from '../../../utilities';
import { FactRow, SectionCard } from '../../../widgets';

const whyNoGain = piece => {
  const keys = ['purchasePrice', 'soldAmount', 'soldFees'];
  if (keys.some(key => isForeignOnly(piece, key))) return 'otherCurrency';
  return costOf(piece) === undefined ? 'costUnknown' : 'saleAmountUnknown';
};

/** What follows from the piece's history and looks. An amount that History shows is not repeated. */
export const PieceFigures = ({ piece }) => {
  const { t } = useTranslation('piece');
  const money = useMoney();
  const amount = useAmount();
  const isHidden = useAreAmountsHidden();
  const ownCurrency = useSelector(selectCurrency);
  const wear = useSelector(selectWear).get(piece.id);
  const figure = (key, value) => value && { label: t(`figures.${key}`), value };

  const outcome = ({ amount: gain, currency }, isOneOfTwo) => {
    const key = gain < 0 ? 'loss' : 'gain';
    const label = t(`figures.${gain === 0 || isHidden ? 'outcome' : key}`);
    return {
      label: isOneOfTwo ? t('money.inOwnCurrency', { label, currency }) : label,
      value: money(Math.abs(gain), { currency }),
    };
  };

  const outcomes = () => {
    const gains = [foreignGainOf(piece), { amount: gainOf(piece), currency: ownCurrency }].filter(
      gain => gain?.amount !== undefined
    );
    if (gains.length === 0) return [figure('outcome', t(whyNoGain(piece)))];
    return gains.map(gain => outcome(gain, gains.length > 1));
  };

  const repairCosts = () => {
    const repairs = repairsOf(piece).filter(repair => amount(repair, 'cost'));
    if (repairs.length < 2) return undefined;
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

  const figures = [
    ...(piece.status === 'sold' ? outcomes() : []),
    figure('repairs', repairCosts()),
    figure('daysWorn', wear && formatNumber(wear.days)),
    piece.status !== 'sold' &&
      wear?.days > 1 &&
      figure('perWear', money(costPerWear(piece, wear), { isComputed: true })),
  ].filter(Boolean);
  if (figures.length === 0) return null;
  return (
    <SectionCard>
      {figures.map(({ label, value }) => (
        <FactRow key={label} isNamed label={label} value={value} />
      ))}
    </SectionCard>
  );
};

PieceFigures.propTypes = { piece: PropTypes.object.isRequired };
