import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';

export const Progress = ({ label, fraction }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="small" tone="quiet">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

Progress.propTypes = { label: PropTypes.string.isRequired, fraction: PropTypes.number.isRequired };

const useStyles = themedStyles(colors => ({
  progress: { gap: SPACE.small },
  track: { borderRadius: CORNER_RADIUS, backgroundColor: colors.line, overflow: 'hidden' },
  bar: { height: 6, backgroundColor: colors.accent },
}));
