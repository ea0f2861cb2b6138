import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyState } from '../../../widgets';

export const NoMatches = ({ onClear }) => {
  const { t } = useTranslation();
  return (
    <EmptyState icon="magnify" title={t('noMatches')} message={t('noMatchesHint')}>
      <ActionButton title={t('clearFilters')} onPress={onClear} />
    </EmptyState>
  );
};

NoMatches.propTypes = { onClear: PropTypes.func.isRequired };
