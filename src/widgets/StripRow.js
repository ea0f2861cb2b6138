import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** One fact on a tinted strip, with a plain button as its `action`. */
export const StripRow = ({ icon, title, detail, tone, action }) => {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {icon && <Glyph name={icon} size={22} tone={tone} />}
      <View style={styles.words}>
        <AppText tone={tone}>{title}</AppText>
        {!!detail && (
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
};

StripRow.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  tone: PropTypes.string,
  action: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  strip: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.medium,
    paddingLeft: SPACE.regular,
    paddingRight: SPACE.regular - SPACE.medium,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.panel,
  },
  words: { flexGrow: 1, flexBasis: '45%', paddingVertical: SPACE.medium },
}));
