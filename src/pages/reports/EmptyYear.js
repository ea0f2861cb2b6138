import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyState } from '../../widgets';

/** For a chosen year whose last piece has since been changed or deleted. */
export const EmptyYear = ({ title, onClear }) => {
  const { t } = useTranslation('reports');
  return (
    <EmptyState icon="calendar-blank-outline" title={title}>
      <ActionButton title={t('showAllYears')} onPress={onClear} />
    </EmptyState>
  );
};

EmptyYear.propTypes = { title: PropTypes.string.isRequired, onClear: PropTypes.func.isRequired };
