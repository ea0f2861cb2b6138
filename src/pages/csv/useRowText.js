import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoney } from '../../hooks';
import { formatNumber, labelOf } from '../../localization';
import { finderOf, JEWELRY_FIELDS, showValue, STATUS_FIELDS } from '../../records';
import { selectTables } from '../../selectors';
import { clipText, joinParts } from '../../utilities';
import { useSheetCellText } from './useSheetCellText';

const LONGEST_SHOWN = 1000;
const PURCHASE_FIELDS = JEWELRY_FIELDS.filter(({ key }) =>
  ['purchasePrice', 'purchaseDate'].includes(key)
);

/** Puts a plan's rows into words. Their labels and currency may be ones that are not stored yet. */
export const useRowText = ({ currency, newLabels }) => {
  const { t } = useTranslation('csv');
  const tables = useSelector(selectTables);
  const money = useMoney();
  const sheetCellText = useSheetCellText();

  return useMemo(() => {
    const context = {
      currency,
      find: finderOf(tables, newLabels),
      showMoney: (hundredths, code) => money(hundredths, { currency: code }),
    };
    const showStone = ({ type, count, carat, color, cut, clarity }) =>
      joinParts(
        t('piece:stones', { type, number: count }),
        carat && t('piece:units.carat', { value: formatNumber(carat) }),
        ...[color, cut, clarity]
      );
    const show = (field, record) =>
      clipText(
        field.key === 'gemstones'
          ? (record.gemstones ?? []).map(showStone).join('; ')
          : showValue(field, record, context),
        LONGEST_SHOWN
      );

    const factsOf = piece =>
      JEWELRY_FIELDS.map(field => ({ label: labelOf(field), value: show(field, piece) })).filter(
        ({ value }) => value
      );
    const changeOf = ({ stored }, { field, applyTo, isEmptied }) => {
      if (field.key === 'photos') return t(isEmptied ? 'changed.noPhoto' : 'changed.photo');
      const [before, after] = [stored, applyTo(stored)].map(piece =>
        [field, ...((field.key === 'status' && STATUS_FIELDS[piece.status]) || [])]
          .map(one => show(one, piece))
          .filter(Boolean)
          .join(', ')
          .split('\n')
      );
      // Of several lines, only those that differ are shown.
      const own = (lines, others) =>
        lines.filter(line => !others.includes(line)).join('\n') || t('changed.empty');
      const label = labelOf(field);
      return t('changed.change', { label, before: own(before, after), after: own(after, before) });
    };
    const titleOf = ({ piece, cells }) => piece?.name ?? sheetCellText(joinParts(...cells));
    const priceOf = piece => show(PURCHASE_FIELDS[0], piece);
    const purchaseOf = piece => joinParts(...PURCHASE_FIELDS.map(field => show(field, piece)));
    const summaryOfId = id => {
      const piece = context.find('jewelry', id);
      return joinParts(piece?.name, piece && purchaseOf(piece));
    };
    return { factsOf, changeOf, titleOf, priceOf, purchaseOf, summaryOfId };
  }, [t, tables, money, sheetCellText, currency, newLabels]);
};
