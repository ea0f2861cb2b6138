import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

/** While `isUp`, its content stays mounted but out of reach of touch, keyboard and screen reader. */
export const Shield = ({ isUp, style = styles.fill, children }) => (
  <View
    inert={isUp}
    aria-hidden={isUp}
    collapsable={false}
    style={[style, isUp && styles.untouchable]}
  >
    {children}
  </View>
);

Shield.propTypes = {
  isUp: PropTypes.bool.isRequired,
  style: PropTypes.any,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ fill: { flex: 1 }, untouchable: { pointerEvents: 'none' } });
