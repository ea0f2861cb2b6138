import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { STATUSES } from '../../records';
import {
  countTexts,
  findEntries,
  PIECE_TRAITS,
  selectEntries,
  selectLabels,
  selectToday,
} from '../../selectors';
import { foldText } from '../../utilities';
import { Chip, ChipRow, useDialogs } from '../../widgets';
import { FilterChip, useFilter, useLabelFilter } from '../shared';

const useTextFilter = (key, text, onChange, entriesOf) => {
  const { t } = useTranslation('jewelry');
  return useFilter({
    title: t(`textFilters.${key}.title`),
    anyLabel: t(`textFilters.${key}.any`),
    chosenLabel: text,
    isChosen: value => foldText(value) === foldText(text),
    optionsOf: () =>
      countTexts(entriesOf(), key).map(({ name, uses }) => ({
        value: name,
        label: name,
        count: uses,
      })),
    onChange,
  });
};

/**
 * The chips that narrow the list. The rarer filters wait behind "More" until they are in use. Each
 * choice is counted among the pieces that the other filters leave.
 */
export const JewelryFilters = memo(({ filters, onChange }) => {
  const { t } = useTranslation('jewelry');
  const { menu } = useDialogs();
  const store = useStore();
  const { traits } = filters;
  const entriesWith = change => {
    const state = store.getState();
    return findEntries(selectEntries(state), {
      filters: { ...filters, ...change },
      labels: selectLabels(state),
      today: selectToday(state),
    });
  };
  const bind = key => [
    key,
    filters[key],
    value => onChange({ [key]: value }),
    () => entriesWith({ [key]: undefined }),
  ];
  const statusName = value => t(`fields:choices.status.${value}`);

  const category = useLabelFilter(...bind('category'));
  // A location holds only owned pieces, so it and any other status replace each other.
  const statusAtLocation = filters.status === 'owned' ? 'owned' : undefined;
  const location = useLabelFilter(
    'location',
    filters.location,
    value => onChange({ location: value, ...(value && { status: statusAtLocation }) }),
    () => entriesWith({ location: undefined, status: statusAtLocation })
  );
  const status = useFilter({
    title: t('fields:labels.status'),
    anyLabel: t('anyStatus'),
    value: filters.status,
    chosenLabel: filters.status && statusName(filters.status),
    optionsOf: () => STATUSES.map(value => ({ value, label: statusName(value) })),
    onChange: value =>
      onChange({ status: value, ...(value && value !== 'owned' && { location: undefined }) }),
  });
  const rarer = [
    useTextFilter(...bind('designer')),
    useTextFilter(...bind('material')),
    useTextFilter(...bind('stone')),
    useLabelFilter(...bind('collection')),
  ];

  const toggleTrait = trait =>
    onChange({
      traits: traits.includes(trait) ? traits.filter(other => other !== trait) : [...traits, trait],
    });
  const openMore = () =>
    menu(t('moreFilters'), [
      ...rarer.map(({ title, chosenLabel, ask }) => ({
        label: title,
        detail: chosenLabel,
        onPress: ask,
      })),
      ...PIECE_TRAITS.map(trait => ({
        label: t(`traits.${trait}`),
        detail: trait === 'out' ? t('outHint') : undefined,
        count: entriesWith({ traits: [...traits, trait] }).length,
        isSelected: traits.includes(trait),
        onPress: () => toggleTrait(trait),
      })).filter(({ count, isSelected }) => count > 0 || isSelected),
    ]);

  return (
    <ChipRow>
      <FilterChip filter={category} />
      <FilterChip filter={location} />
      <FilterChip filter={status} />
      <Chip hasMenu title={t('more')} label={t('moreFilters')} onPress={openMore} />
      {rarer.map(
        filter => !!filter.chosenLabel && <FilterChip key={filter.title} filter={filter} />
      )}
      {traits.map(trait => (
        <Chip
          key={trait}
          isActive
          title={t(`traits.${trait}`)}
          onPress={openMore}
          onClear={() => toggleTrait(trait)}
          clearLabel={t('common:clearFilter', { name: t(`traits.${trait}`) })}
        />
      ))}
    </ChipRow>
  );
});

JewelryFilters.propTypes = {
  filters: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
