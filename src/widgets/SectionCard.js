import PropTypes from 'prop-types';
import { Children } from 'react';
import { Card } from 'react-native-paper';

import { CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';
import { Box } from './bareViews';

/**
 * A card. Its tinted strip holds `title` and a plain button as `action`, or any `header`. With
 * neither it is a group of rows. A title with nothing under it is a plain row. `isPadded` suits
 * loose content.
 */
export const SectionCard = ({ title, action, header, isPadded, children }) => {
  const styles = useStyles();
  return (
    <Card mode="contained" style={styles.card}>
      <Box style={styles.clip}>
        {header && <Box style={styles.strip}>{header}</Box>}
        {title && (
          <Box style={[Children.count(children) > 0 && styles.strip, styles.titleRow]}>
            <AppText role="heading" aria-level={2} variant="name" style={styles.title}>
              {title}
            </AppText>
            {action}
          </Box>
        )}
        {!!children && <Box style={isPadded && styles.padded}>{children}</Box>}
      </Box>
    </Card>
  );
};

SectionCard.propTypes = {
  title: PropTypes.string,
  action: PropTypes.node,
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
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACE.regular - SPACE.medium,
  },
  title: {
    maxWidth: '100%',
    paddingLeft: SPACE.regular,
    paddingRight: SPACE.medium,
    paddingVertical: 11,
  },
  padded: { padding: SPACE.regular, gap: SPACE.regular },
}));
