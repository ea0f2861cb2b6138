import PropTypes from 'prop-types';
import { View } from 'react-native';

import { AppText } from './AppText';

/** Text that a screen reader reads again when it changes. Phones honour that only on a View. */
export const LiveText = ({ frameStyle, ...props }) => (
  <View aria-live="polite" collapsable={false} style={frameStyle}>
    <AppText {...props} />
  </View>
);

LiveText.propTypes = { frameStyle: PropTypes.any };
