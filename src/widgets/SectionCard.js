import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Card } from 'react-native-paper';

import { CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';

/** A card under a tinted strip, which holds `title` or any `header`. `isPadded` suits loose content. */
export const SectionCard = ({ title, header, isPadded, children }) => {
  const styles = useStyles();
  return (
    <Card mode="contained" style={styles.card}>
      <View style={styles.clip}>
        {header && <View style={styles.strip}>{header}</View>}
        {title && (
          <AppText
            role="heading"
            aria-level={2}
            variant="name"
            style={[styles.strip, styles.title]}
          >
            {title}
          </AppText>
        )}
        {!!children && <View style={isPadded && styles.padded}>{children}</View>}
      </View>
    </Card>
  );
};

SectionCard.propTypes = {
  title: PropTypes.string,
  header: PropTypes.node,
  isPadded: PropTypes.bool,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  card: { borderRadius: CORNER_RADIUS, backgroundColor: colors.card },
  clip: {
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  strip: { backgroundColor: colors.panel },
  title: { paddingHorizontal: SPACE.medium, paddingVertical: SPACE.medium },
  padded: { padding: SPACE.medium, gap: SPACE.medium },
}));
