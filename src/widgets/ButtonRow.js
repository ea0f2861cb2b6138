import PropTypes from 'prop-types';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../globalStyles';

/** Buttons side by side, which stack when their words do not fit. */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

ButtonRow.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.medium },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
