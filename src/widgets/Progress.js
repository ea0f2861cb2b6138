import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { CORNER_RADIUS, SPACE } from '../globalStyles';
import { AppText } from './AppText';

/** Without a `fraction`, it shows only that work is going on. */
export const Progress = ({ label, fraction }) => (
  <View style={styles.progress}>
    <AppText variant="small" tone="quiet">
      {label}
    </AppText>
    <View style={styles.bar}>
      <ProgressBar
        aria-label={label}
        aria-valuenow={fraction && Math.round(fraction * 100)}
        indeterminate={fraction === undefined}
        progress={fraction}
        style={styles.bar}
      />
    </View>
  </View>
);

Progress.propTypes = { label: PropTypes.string.isRequired, fraction: PropTypes.number };

const styles = StyleSheet.create({
  progress: { gap: SPACE.small },
  bar: { height: 6, borderRadius: CORNER_RADIUS },
});
