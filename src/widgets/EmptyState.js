import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** What a page says when it has nothing to show, with the buttons that lead on as children. */
export const EmptyState = ({ icon, title, message, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Glyph name={icon} size={44} tone="quiet" />
      </View>
      <AppText variant="figure" isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="quiet" isCentered>
          {message}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  empty: { gap: SPACE.medium, padding: SPACE.large, paddingTop: SPACE.large * 2 },
  badge: {
    alignSelf: 'center',
    padding: SPACE.large,
    marginBottom: SPACE.medium,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.panel,
  },
  actions: { gap: SPACE.medium, marginTop: SPACE.medium },
}));
