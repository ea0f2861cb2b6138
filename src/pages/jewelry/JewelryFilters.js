import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { STATUSES } from '../../records';
import {
  countTexts,
  listEntries,
  PIECE_TRAITS,
  selectEntries,
  selectLabels,
  selectToday,
} from '../../selectors';
import { foldText } from '../../utilities';
import { Chip, FilterRow, useDialogs } from '../../widgets';
import { FilterChip, useFilter, useLabelFilter } from '../shared';

// These are offered even where no piece has them.
const USUAL_STATUSES = ['owned', 'sold', 'given'];

const holdsOwned = status => !status || status === 'owned';

/** This filter always says what it shows, and clearing it returns to Owned. */
const useStatusFilter = (status, onChange, entriesOf) => {
  const { t } = useTranslation('jewelry');
  const { menu } = useDialogs();
  const title = t('fields:labels.status');
  const nameOf = value =>
    STATUSES.includes(value)
      ? t(`fields:choices.status.${value}`)
      : t(`statuses.${value ?? 'any'}`);
  const ask = () =>
    menu(
      title,
      [...STATUSES, undefined]
        .map(value => ({
          isUsual: !value || USUAL_STATUSES.includes(value),
          label: nameOf(value),
          count: entriesOf(value).length,
          isSelected: value === (status ?? undefined),
          onPress: () => onChange(value),
        }))
        .filter(({ isUsual, count, isSelected }) => isUsual || count > 0 || isSelected)
    );
  const clear = status === 'owned' ? undefined : () => onChange('owned');
  return { title, chosenLabel: nameOf(status), ask, clear };
};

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
 * The chips that narrow the list. The rarer filters wait behind "Filters" until they are in use. Each
 * choice is counted among the pieces that the other filters leave.
 */
export const JewelryFilters = memo(({ filters, onChange }) => {
  const { t } = useTranslation('jewelry');
  const { menu } = useDialogs();
  const store = useStore();
  const { traits } = filters;
  const entriesWith = change => {
    const state = store.getState();
    return listEntries(
      selectEntries(state),
      { query: '', filters: { ...filters, ...change } },
      {
        labels: selectLabels(state),
        today: selectToday(state),
      }
    ).entries;
  };
  const bind = key => [
    key,
    filters[key],
    value => onChange({ [key]: value }),
    () => entriesWith({ [key]: undefined }),
  ];

  const category = useLabelFilter(...bind('category'));
  // A location holds only owned pieces, so it and any other status replace each other.
  const atLocation = holdsOwned(filters.status) ? {} : { status: 'owned' };
  const withStatus = value => ({
    status: value,
    ...(!holdsOwned(value) && { location: undefined }),
  });
  const location = useLabelFilter(
    'location',
    filters.location,
    value => onChange({ location: value, ...(value && atLocation) }),
    () => entriesWith({ location: undefined, ...atLocation })
  );
  const status = useStatusFilter(
    filters.status,
    value => onChange(withStatus(value)),
    value => entriesWith(withStatus(value))
  );
  const period = useTextFilter(...bind('period'));
  const hasPeriods = () => selectEntries(store.getState()).some(({ piece }) => piece.period);
  const rarer = [
    useTextFilter(...bind('designer')),
    useTextFilter(...bind('material')),
    useTextFilter(...bind('stone')),
    period,
    useLabelFilter(...bind('collection')),
  ];

  const toggleTrait = trait =>
    onChange({
      traits: traits.includes(trait) ? traits.filter(other => other !== trait) : [...traits, trait],
    });
  const openMore = () =>
    menu(t('filters'), [
      ...rarer
        .filter(filter => filter !== period || hasPeriods())
        .map(({ title, chosenLabel, ask }) => ({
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
    <FilterRow>
      <FilterChip filter={status} />
      <FilterChip filter={category} />
      <FilterChip filter={location} />
      <Chip title={t('filters')} onPress={openMore} />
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
    </FilterRow>
  );
});

JewelryFilters.propTypes = {
  filters: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
