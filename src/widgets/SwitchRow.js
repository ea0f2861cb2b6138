import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACE, TOUCH_SIZE, useColors } from '../globalStyles';
import { AppText } from './AppText';
import { Shield } from './Shield';
import { Touchable } from './Touchable';

/** The whole row is the switch, so that it is an easy target and one stop for a screen reader. */
export const SwitchRow = ({ title, detail, isOn, onChange, isDisabled }) => {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText variant="name">{title}</AppText>
        {!!detail && (
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      <Shield isUp style={styles.switch}>
        <Switch value={isOn} color={colors.accent} />
      </Shield>
    </Touchable>
  );
};

SwitchRow.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  isOn: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
  isDisabled: PropTypes.bool,
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  words: { flex: 1 },
  switch: { flexShrink: 0 },
});
