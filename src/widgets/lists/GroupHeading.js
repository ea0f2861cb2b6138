import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

/** The heading of a group of rows, which may lead to a page of its own. */
export const GroupHeading = ({ title, detail, onPress }) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.heading} {...(onPress && { onPress })}>
      <AppText
        {...(!onPress && { role: 'heading', 'aria-level': 2 })}
        variant="heading"
        style={styles.title}
      >
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="control" tone={onPress ? 'accent' : 'quiet'}>
          {detail}
        </AppText>
      )}
      {onPress && <Glyph name="chevron-right" size={18} tone="accent" />}
    </Frame>
  );
};

GroupHeading.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  onPress: PropTypes.func,
};

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
  title: { flex: 1, marginRight: SPACE.medium },
});
