import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/** A line of a menu or a settings card. */
export const MenuRow = ({ icon, title, detail, value, tone, endIcon, children, ...props }) => (
  <Touchable style={styles.row} {...props}>
    {icon && <Glyph name={icon} tone={tone ?? 'accent'} />}
    <View style={styles.words}>
      <AppText variant="name" tone={tone}>
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="small" tone="quiet">
          {detail}
        </AppText>
      )}
    </View>
    {!!value && <AppText tone="quiet">{value}</AppText>}
    {endIcon && <Glyph name={endIcon} size={20} tone={tone ?? 'quiet'} />}
    {children}
  </Touchable>
);

MenuRow.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  value: PropTypes.string,
  tone: PropTypes.string,
  endIcon: PropTypes.string,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE + SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  words: { flex: 1 },
});
