import { ADD_BUTTON_SIZE, CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { Glyph } from './Glyph';
import { memoWithHandlers } from './memoWithHandlers';
import { Touchable } from './Touchable';

/** The "+" that floats over a list. */
export const AddButton = memoWithHandlers(props => {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      <Glyph name="plus" size={28} tone="onAccent" />
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    right: SPACE.large,
    bottom: SPACE.large,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS * 2,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
