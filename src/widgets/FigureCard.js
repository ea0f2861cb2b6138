import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A figure under its label. Other props go to its frame, which is a button if it has `onPress`. */
export const FigureCard = ({ label, value, caption, tone, children, ...props }) => {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={styles.card} {...props}>
      <View
        {...(!props.onPress && {
          accessible: true,
          role: 'group',
          'aria-label': `${label}: ${value}`,
        })}
        style={styles.figure}
      >
        <AppText variant="small" tone="quiet">
          {label}
        </AppText>
        <AppText variant="title" tone={tone}>
          {value}
        </AppText>
      </View>
      {!!caption && (
        <AppText variant="small" tone="quiet">
          {caption}
        </AppText>
      )}
      {!!children && <View style={styles.below}>{children}</View>}
    </Frame>
  );
};

FigureCard.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  caption: PropTypes.string,
  tone: PropTypes.string,
  onPress: PropTypes.func,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  card: {
    flexGrow: 1,
    gap: 2,
    padding: SPACE.regular,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  figure: { gap: 2 },
  below: { marginTop: SPACE.small },
}));
