import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { AppText } from '../AppText';
import { Box } from '../bareViews';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

/** The heading of a group of rows. It may lead to a page of its own, or end in a plain button as `action`. */
export const GroupHeading = ({ title, subtitle, detail, action, onPress }) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.heading, !!action && styles.withAction]} {...(onPress && { onPress })}>
      <Box style={styles.words}>
        <AppText
          {...(!onPress && { role: 'heading', 'aria-level': 2 })}
          variant="heading"
          style={styles.title}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" tone="quiet">
            {subtitle}
          </AppText>
        )}
      </Box>
      {!!detail && (
        <AppText variant="control" tone="quiet">
          {detail}
        </AppText>
      )}
      {action}
      {onPress && <Glyph name="chevron-right" size={22} tone="quiet" />}
    </Frame>
  );
};

GroupHeading.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  detail: PropTypes.string,
  action: PropTypes.node,
  onPress: PropTypes.func,
};

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.small,
    paddingHorizontal: SPACE.large,
  },
  title: { textAlign: 'left' },
  withAction: { paddingRight: SPACE.large - SPACE.medium },
  words: { flexGrow: 1, flexBasis: '40%', paddingVertical: SPACE.small },
});
