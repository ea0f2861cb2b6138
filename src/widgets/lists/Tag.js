import PropTypes from 'prop-types';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { AppText } from '../AppText';

/** A short mark, such as "Sold". */
export const Tag = ({ isUrgent, ...props }) => {
  const styles = useStyles();
  return (
    <AppText
      variant="small"
      tone={isUrgent ? 'onStrong' : 'text'}
      style={[styles.tag, isUrgent && styles.urgent]}
      {...props}
    />
  );
};

Tag.propTypes = { isUrgent: PropTypes.bool };

const useStyles = themedStyles(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.small + 2,
    paddingVertical: 1,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.tag,
    overflow: 'hidden',
  },
  urgent: { backgroundColor: colors.bad },
}));
