import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { InputBox } from '../forms/InputBox';
import { Glyph } from '../Glyph';
import { IconAction } from '../IconAction';

/** Not Paper's Searchbar, whose magnifier and idle cross are dead buttons to a screen reader. */
export const SearchField = ({ label, value, onChange, ...props }) => {
  const { t } = useTranslation();
  return (
    <InputBox
      isUnderlined
      aria-label={label ?? t('search')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Glyph name="magnify" tone="accent" />}
      accessory={
        !!value && <IconAction icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
      }
      {...{ value, onChange }}
      {...props}
    />
  );
};

SearchField.propTypes = {
  label: PropTypes.string,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
