import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { InputBox } from '../forms/InputBox';
import { Glyph } from '../Glyph';
import { IconAction } from '../IconAction';
import { AT_ONCE, WhenReadyContext } from '../usePress';

/** Not Paper's Searchbar, whose magnifier and idle cross are dead buttons to a screen reader. */
export const SearchField = memo(({ label, value, onChange, ...props }) => {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label ?? t('search')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Glyph name="magnify" tone="quiet" />}
      accessory={
        !!value && (
          // This press is not delayed while the app opens, or it would clear text typed after it.
          <WhenReadyContext value={AT_ONCE}>
            <IconAction icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
          </WhenReadyContext>
        )
      }
      {...{ value, onChange }}
      {...props}
    />
  );
});

SearchField.propTypes = {
  label: PropTypes.string,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
