import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, ProgressBar } from 'react-native-paper';

import { CORNER_RADIUS, SPACE } from '../globalStyles';
import { AppText } from './AppText';

/**
 * Without a `fraction`, it shows only that work is going on. That takes a spinner, since Paper's
 * indeterminate bar can go on animating after it is unmounted.
 */
export const Progress = ({ label, fraction }) => (
  <View style={styles.progress}>
    {fraction === undefined && <ActivityIndicator aria-label={label} />}
    <AppText variant="small" tone="quiet" isCentered={fraction === undefined}>
      {label}
    </AppText>
    {fraction !== undefined && (
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          aria-valuenow={Math.round(fraction * 100)}
          progress={fraction}
          style={styles.bar}
        />
      </View>
    )}
  </View>
);

Progress.propTypes = { label: PropTypes.string.isRequired, fraction: PropTypes.number };

const styles = StyleSheet.create({
  progress: { gap: SPACE.small },
  bar: { height: 6, borderRadius: CORNER_RADIUS },
});
