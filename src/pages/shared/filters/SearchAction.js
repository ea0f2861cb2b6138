import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { IconAction } from '../../../widgets';

/** For the header of a page whose search field stays out of sight until it is asked for. */
export const SearchAction = ({ isSearching, onChange }) => {
  const { t } = useTranslation();
  return (
    <IconAction
      icon={isSearching ? 'magnify-close' : 'magnify'}
      label={t(isSearching ? 'closeSearch' : 'search')}
      onPress={() => onChange({ isSearching: !isSearching, query: '' })}
    />
  );
};

SearchAction.propTypes = { isSearching: PropTypes.bool, onChange: PropTypes.func.isRequired };
