import PropTypes from 'prop-types';
import { TextInput } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import {
  CORNER_RADIUS,
  NO_OUTLINE,
  SPACE,
  themedStyles,
  TYPE_SCALE,
  useColors,
} from '../../globalStyles';
import { Box } from '../bareViews';

const ANY_TEXT_SIZE = 0;

/** Paper's input with no floating label, between an optional `leading` and `accessory`. */
export const InputBox = ({ leading, accessory, placeholder, onChange, ...props }) => {
  const styles = useStyles();
  const colors = useColors();
  // Paper fixes the input's height and font size, and measures it for the label. Large text needs
  // neither, and measuring would lay out and render every field twice.
  const renderInput = ({ style, onLayout, ...input }) => (
    <Box style={[styles.row, leading && styles.withLeading]}>
      {leading}
      <TextInput
        {...input}
        placeholder={placeholder}
        placeholderTextColor={colors.quiet}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          accessory && styles.beforeAccessory,
        ]}
      />
      {accessory}
    </Box>
  );
  return (
    <PaperTextInput
      dense
      mode="outlined"
      autoComplete="off"
      maxFontSizeMultiplier={ANY_TEXT_SIZE}
      // Not the accent, which is too near the colour of an error.
      activeOutlineColor={colors.strong}
      outlineStyle={styles.outline}
      onChangeText={onChange}
      render={renderInput}
      {...props}
    />
  );
};

InputBox.propTypes = {
  leading: PropTypes.node,
  accessory: PropTypes.node,
  placeholder: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};

const useStyles = themedStyles(colors => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  outline: { borderRadius: CORNER_RADIUS, backgroundColor: colors.card },
  input: {
    ...TYPE_SCALE.input,
    ...NO_OUTLINE,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACE.medium,
    color: colors.text,
  },
  withLeading: { paddingLeft: SPACE.medium },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  beforeAccessory: { paddingRight: 0 },
}));
