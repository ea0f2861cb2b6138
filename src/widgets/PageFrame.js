import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';
import { Box } from './bareViews';

/** About how much of a title the header shows on a small phone. */
const HEADER_CHARACTERS = 26;

/** A page between its header and footer, where it has them, all clear of the status and home bars. */
export const PageFrame = ({
  title,
  leading,
  actions,
  footer,
  isAboveTabs,
  onFooterHeight,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Box style={[styles.page, !isAboveTabs && { paddingBottom: insets.bottom }]}>
      <Box style={{ height: insets.top }} />
      {!!(title || leading || actions) && (
        <Box style={styles.header}>
          {leading}
          {title ? (
            <AppText
              role="heading"
              aria-level={1}
              variant="title"
              lines={2}
              allowFontScaling={false}
              style={[
                styles.title,
                title.length > HEADER_CHARACTERS && styles.longTitle,
                !leading && styles.loneTitle,
              ]}
            >
              {title}
            </AppText>
          ) : (
            <Box style={styles.spacer} />
          )}
          {actions}
        </Box>
      )}
      <Box style={styles.body}>{children}</Box>
      {!!footer && (
        <View
          onLayout={event => onFooterHeight?.(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </View>
      )}
    </Box>
  );
};

PageFrame.propTypes = {
  title: PropTypes.string,
  leading: PropTypes.node,
  actions: PropTypes.node,
  footer: PropTypes.node,
  isAboveTabs: PropTypes.bool,
  onFooterHeight: PropTypes.func,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.card },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.medium,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  // As in the system's own bars, the title leaves room for the buttons at any text size.
  title: {
    flex: 1,
    minWidth: 0,
    marginLeft: SPACE.small,
    fontSize: 23,
    lineHeight: 27,
    textAlign: 'left',
  },
  longTitle: { fontSize: 18, lineHeight: 22 },
  spacer: { flex: 1 },
  loneTitle: { marginLeft: SPACE.medium },
  body: { flex: 1, backgroundColor: colors.ground },
  footer: {
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
