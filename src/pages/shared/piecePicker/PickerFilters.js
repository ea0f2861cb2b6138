import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, FilterRow } from '../../../widgets';
import { FilterChip } from '../filters/FilterChip';
import { useLabelFilter } from '../filters/useFilter';

export const PickerFilters = memo(({ filters, onChange }) => {
  const { t } = useTranslation('looks');
  const category = useLabelFilter('category', filters.category, id => onChange({ category: id }));
  const location = useLabelFilter('location', filters.location, id => onChange({ location: id }));
  const isNotWornLately = !!filters.isNotWornLately;
  return (
    <FilterRow>
      <FilterChip filter={category} />
      <FilterChip filter={location} />
      <Chip
        role="checkbox"
        isActive={isNotWornLately}
        title={t('picker.notLately')}
        onPress={() => onChange({ isNotWornLately: !isNotWornLately })}
      />
    </FilterRow>
  );
});

PickerFilters.propTypes = {
  filters: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
