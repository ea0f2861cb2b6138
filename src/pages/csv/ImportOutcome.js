import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { appraisedValueOf, costOf, isGift, isOwned, STATUSES } from '../../records';
import { groupInto, totalOf } from '../../utilities';
import { FigureStrip } from '../../widgets';

const knownTotalOf = (pieces, amountOf) => {
  const { total, unknown } = totalOf(pieces, amountOf);
  return unknown < pieces.length ? total : undefined;
};

const outcomeOf = ({ pieces, added }) => ({
  byStatus: groupInto(pieces, piece => piece.status),
  gifts: pieces.filter(isGift).length,
  photos: added.reduce((sum, row) => sum + (row.pictures?.length ?? 0), 0),
  paid: knownTotalOf(pieces, costOf),
  // As everywhere in the app, only owned pieces count towards the totals.
  appraised: knownTotalOf(pieces.filter(isOwned), appraisedValueOf),
  sales: knownTotalOf(pieces, piece => piece.soldAmount),
});

/** What the new pieces come to, so that a misreading shows before anything is stored. */
export const ImportOutcome = ({ plan }) => {
  const { t } = useTranslation('csv');
  const money = useMoney();
  const { byStatus, gifts, photos, paid, appraised, sales } = useMemo(
    () => outcomeOf(plan),
    [plan]
  );

  const counted = (key, count, tone) => ({
    label: t(`figures.${key}`, { count }),
    value: formatNumber(count),
    tone,
  });
  const summed = (key, total) =>
    total !== undefined && {
      label: t(`figures.${key}`),
      value: money(total, { currency: plan.currency }),
    };
  const ofStatus = status =>
    (!['lost', 'remade'].includes(status) || byStatus.has(status)) &&
    counted(status, byStatus.get(status)?.length ?? 0);

  return (
    plan.pieces.length > 0 && (
      <>
        <FigureStrip figures={[...STATUSES.map(ofStatus), counted('gifts', gifts)]} />
        <FigureStrip
          figures={[
            summed('paid', paid),
            summed('appraised', appraised),
            summed('sales', sales),
            photos > 0 && counted('photos', photos),
            plan.problems.length > 0 && counted('problems', plan.problems.length, 'bad'),
          ]}
        />
      </>
    )
  );
};

ImportOutcome.propTypes = { plan: PropTypes.object.isRequired };
