import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { NO_LABEL, selectLabelCounts, selectLabels } from '../../selectors';
import { useDialogs } from '../../widgets';

const ANY = '(any)';

/**
 * A filter to one of `optionsOf()`, for `FilterChip`. It is on while `chosenLabel` is set; `ask`
 * opens the choices and `clear` switches it off.
 */
export const useFilter = ({ title, anyLabel, value, chosenLabel, optionsOf, onChange }) => {
  const { choose } = useDialogs();
  const ask = async () => {
    const options = [{ value: ANY, label: anyLabel }, ...optionsOf()].map(option => ({
      ...option,
      isSelected: option.value === (chosenLabel ? value : ANY),
    }));
    const chosen = await choose({ title, options });
    if (chosen !== undefined) onChange(chosen === ANY ? undefined : chosen);
  };
  return { title, chosenLabel, ask, clear: () => onChange(undefined) };
};

export const useLabelFilter = (type, value, onChange) => {
  const { t } = useTranslation();
  const store = useStore();
  const { list, byId } = useSelector(selectLabels)[type];
  const noLabel = t(`labels.${type}.none`);
  return useFilter({
    title: t(`labels.${type}.one`),
    anyLabel: t(`labels.${type}.any`),
    value: byId.get(value)?.id ?? value,
    chosenLabel: value === NO_LABEL ? noLabel : byId.get(value)?.name,
    optionsOf: () => {
      const counts = selectLabelCounts(store.getState());
      return [
        ...list.map(({ id, name }) => ({ value: id, label: name, count: counts.get(id) ?? 0 })),
        { value: NO_LABEL, label: noLabel },
      ];
    },
    onChange,
  });
};

export const useYearFilter = (year, yearsOf, onChange) => {
  const { t } = useTranslation();
  return useFilter({
    title: t(year ? 'year' : 'allYears'),
    anyLabel: t('allYears'),
    value: year,
    chosenLabel: year,
    optionsOf: () => yearsOf().map(value => ({ value, label: value })),
    onChange,
  });
};
