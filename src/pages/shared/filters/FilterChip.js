import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../widgets';

/** The chip for a `filter` from `useFilter`. */
export const FilterChip = ({ filter: { title, chosenLabel, ask, clear } }) => {
  const { t } = useTranslation();
  return (
    <Chip
      hasMenu
      title={chosenLabel ?? title}
      label={chosenLabel ? `${title}: ${chosenLabel}` : title}
      isActive={!!chosenLabel}
      onPress={ask}
      onClear={chosenLabel ? clear : undefined}
      clearLabel={t('clearFilter', { name: chosenLabel })}
    />
  );
};

FilterChip.propTypes = { filter: PropTypes.object.isRequired };
