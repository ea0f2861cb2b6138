import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { STATUSES } from '../../records';
import { PIECE_TRAITS } from '../../selectors';
import { Chip, ChipRow, useDialogs } from '../../widgets';
import { FilterChip, useFilter, useLabelFilter } from '../shared';

/** The chips that narrow the list. The rarer filters wait behind "More" until they are in use. */
export const JewelryFilters = ({ filters, onChange }) => {
  const { t } = useTranslation('jewelry');
  const { menu } = useDialogs();
  const { traits } = filters;
  const setter = key => value => onChange({ [key]: value });
  const statusName = value => t(`fields:choices.status.${value}`);

  const category = useLabelFilter('category', filters.category, setter('category'));
  const location = useLabelFilter('location', filters.location, setter('location'));
  const collection = useLabelFilter('collection', filters.collection, setter('collection'));
  const status = useFilter({
    title: t('fields:labels.status'),
    anyLabel: t('anyStatus'),
    value: filters.status,
    chosenLabel: filters.status && statusName(filters.status),
    optionsOf: () => STATUSES.map(value => ({ value, label: statusName(value) })),
    onChange: setter('status'),
  });

  const toggleTrait = trait =>
    onChange({
      traits: traits.includes(trait) ? traits.filter(other => other !== trait) : [...traits, trait],
    });
  const openMore = () =>
    menu(t('moreFilters'), [
      { label: collection.title, detail: collection.chosenLabel, onPress: collection.ask },
      ...PIECE_TRAITS.map(trait => ({
        label: t(`traits.${trait}`),
        isSelected: traits.includes(trait),
        onPress: () => toggleTrait(trait),
      })),
    ]);

  return (
    <ChipRow>
      <FilterChip filter={category} />
      <FilterChip filter={location} />
      <FilterChip filter={status} />
      <Chip hasMenu title={t('more')} label={t('moreFilters')} onPress={openMore} />
      {!!collection.chosenLabel && <FilterChip filter={collection} />}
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
};

JewelryFilters.propTypes = {
  filters: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
