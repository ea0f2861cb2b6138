import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAmount, useAreAmountsHidden } from '../../hooks';
import { formatDate } from '../../localization';
import { selectWear } from '../../selectors';

const NO_FIGURE = {};

const dateText = date => date && formatDate(date);

/**
 * Gives a row's `figure` and `caption`: what the list is sorted by or, among pieces with an old
 * appraisal, that appraisal's date. Otherwise a row has none.
 */
export const useRowFigure = (order, traits) => {
  const { t } = useTranslation('jewelry');
  const amount = useAmount();
  const isHidden = useAreAmountsHidden();
  const wear = useSelector(state => (order === 'lastWorn' ? selectWear(state) : undefined));

  const figures = {
    price: ({ piece, price, isPriceForeign }) =>
      !isHidden && (price !== undefined || isPriceForeign) && amount(piece, 'purchasePrice'),
    value: ({ appraisal }) => !isHidden && appraisal && amount(appraisal, 'appraisedValue'),
    purchaseDate: ({ purchaseDate }) => dateText(purchaseDate),
    lastWorn: ({ id }) => dateText(wear.get(id)?.lastWorn),
  };
  if (traits.includes('staleAppraisal')) {
    return entry => {
      const date = dateText(entry.appraisal?.appraisalDate);
      const value = order === 'value' && figures.value(entry);
      return value
        ? { figure: value, caption: date }
        : { figure: date, caption: t('captions.value') };
    };
  }
  const figureOf = figures[order];
  const caption = figureOf && t(`captions.${order}`);
  return entry => {
    const figure = figureOf?.(entry);
    return figure ? { figure, caption } : NO_FIGURE;
  };
};
