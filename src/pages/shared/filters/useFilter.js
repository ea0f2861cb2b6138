import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { countLabels, NO_LABEL, selectEntries, selectLabels } from '../../../selectors';
import { useDialogs } from '../../../widgets';

const ANY = '(any)';

/**
 * A filter to one of `optionsOf()`, for `FilterChip`. It is on while `chosenLabel` is set; `ask`
 * opens the choices and `clear` switches it off.
 */
export const useFilter = ({
  title,
  anyLabel,
  value,
  chosenLabel,
  isChosen = other => other === value,
  optionsOf,
  onChange,
}) => {
  const { choose } = useDialogs();
  const ask = async () => {
    const options = [
      { value: ANY, label: anyLabel, isSelected: !chosenLabel },
      ...optionsOf().map(option => ({
        ...option,
        isSelected: !!chosenLabel && isChosen(option.value),
      })),
    ];
    const chosen = await choose({ title, options });
    if (chosen !== undefined) onChange(chosen === ANY ? undefined : chosen);
  };
  return { title, chosenLabel, ask, clear: () => onChange(undefined) };
};

/** Each label is counted among `entriesOf()`, or else among all pieces. */
export const useLabelFilter = (type, value, onChange, entriesOf) => {
  const { t } = useTranslation();
  const store = useStore();
  const labels = useSelector(selectLabels);
  const { list, byId } = labels[type];
  const noLabel = t(`labels.${type}.none`);
  return useFilter({
    title: t(`labels.${type}.one`),
    anyLabel: t(`labels.${type}.any`),
    value: byId.get(value)?.id ?? value,
    chosenLabel: value === NO_LABEL ? noLabel : byId.get(value)?.name,
    optionsOf: () => {
      const counts = countLabels(entriesOf?.() ?? selectEntries(store.getState()), labels);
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
