import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';

/** A few headline figures side by side. Falsy entries are left out. */
export const FigureStrip = ({ figures }) => {
  const styles = useStyles();
  const shown = figures.filter(Boolean);
  if (shown.length === 0) return null;
  return (
    <View style={styles.strip}>
      {shown.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="figure" tone={tone} isCentered>
            {value}
          </AppText>
          <AppText variant="small" tone="quiet" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

FigureStrip.propTypes = { figures: PropTypes.array.isRequired };

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.medium,
    paddingVertical: SPACE.medium,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.panel,
  },
  figure: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 4 },
}));
