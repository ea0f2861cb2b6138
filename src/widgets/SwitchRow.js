import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '../globalStyles';
import { MenuRow } from './MenuRow';
import { Inert } from './Inert';

/** A `MenuRow` that is a switch as a whole: an easy target, and one stop for a screen reader. */
export const SwitchRow = ({ title, isOn, onChange, ...props }) => {
  const colors = useColors();
  return (
    <MenuRow
      role="switch"
      title={title}
      label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      {...props}
    >
      <Inert isInert style={styles.switch}>
        <Switch value={isOn} color={colors.accent} />
      </Inert>
    </MenuRow>
  );
};

SwitchRow.propTypes = {
  title: PropTypes.string.isRequired,
  isOn: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ switch: { flexShrink: 0 } });
