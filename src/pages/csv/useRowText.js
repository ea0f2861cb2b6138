import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMoney } from '../../hooks';
import { formatNumber, labelOf } from '../../localization';
import { finderOf, JEWELRY_FIELDS, showValue } from '../../records';
import { selectTables } from '../../selectors';
import { clipText, joinParts } from '../../utilities';
import { useSheetCellText } from './useSheetCellText';

const LONGEST_SHOWN = 1000;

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
    const changesOf = ({ stored, changes, changedFields, pictures }) => [
      ...changedFields.map(field =>
        t('changed.change', {
          label: labelOf(field),
          before: show(field, stored) || t('changed.empty'),
          after: show(field, { ...stored, ...changes }) || t('changed.empty'),
        })
      ),
      ...(pictures ? [t('changed.photo')] : []),
    ];
    const titleOf = ({ piece, cells }) => piece?.name ?? sheetCellText(joinParts(...cells));
    const priceField = JEWELRY_FIELDS.find(({ key }) => key === 'purchasePrice');
    return { factsOf, changesOf, titleOf, priceOf: piece => show(priceField, piece) };
  }, [t, tables, money, sheetCellText, currency, newLabels]);
};
