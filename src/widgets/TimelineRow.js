import PropTypes from 'prop-types';
import { View } from 'react-native';

import { lineAbove, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Box } from './bareViews';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/** One event in a story, which may lead to a page. A figure takes the arrow's place, so that figures line up. */
export const TimelineRow = ({ icon, title, detail, figure, onPress }) => {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible style={styles.row} {...(onPress && { onPress })}>
      <Glyph name={icon} size={20} tone="quiet" />
      <Box style={styles.words}>
        <AppText>{title}</AppText>
        {!!detail && (
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
        )}
      </Box>
      {!!figure && <AppText variant="control">{figure}</AppText>}
      {onPress && !figure && <Glyph name="chevron-right" size={20} tone="quiet" />}
    </Frame>
  );
};

TimelineRow.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  figure: PropTypes.string,
  onPress: PropTypes.func,
};

const useStyles = themedStyles(colors => ({
  row: {
    ...lineAbove(colors),
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.medium,
    paddingHorizontal: SPACE.regular,
    paddingVertical: SPACE.medium,
  },
  words: { flexGrow: 1, flexBasis: '50%' },
}));
