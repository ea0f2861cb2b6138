import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  NO_OUTLINE,
  SPACE,
  themedStyles,
  TOUCH_SIZE,
  TYPE_SCALE,
  useColors,
} from '../../globalStyles';
import { Glyph } from '../Glyph';
import { IconAction } from '../IconAction';

export const SearchField = ({ label, placeholder, value, onChange, ...props }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Glyph name="magnify" tone="accent" />
      <TextInput
        aria-label={label ?? t('search')}
        placeholder={placeholder}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {!!value && <IconAction icon="close" label={t('clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
};

SearchField.propTypes = {
  label: PropTypes.string,
  placeholder: PropTypes.string,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

const useStyles = themedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    borderBottomWidth: 1,
    borderColor: colors.accent,
  },
  input: {
    ...TYPE_SCALE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.small,
    color: colors.text,
    ...NO_OUTLINE,
  },
}));
