import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { AppText } from '../AppText';

/** A short mark, such as "Sold". */
export const Tag = props => (
  <AppText variant="small" tone="onStrong" style={useStyles().tag} {...props} />
);

const useStyles = themedStyles(colors => ({
  tag: {
    paddingHorizontal: SPACE.small,
    paddingVertical: 1,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.strong,
    overflow: 'hidden',
  },
}));
