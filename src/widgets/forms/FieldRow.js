import PropTypes from 'prop-types';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { scalable, SPACE } from '../../globalStyles';

/** Fields side by side, which stack on a narrow screen or with large text. */
export const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();
  const cells = Children.toArray(children);
  const flexBasis = scalable((cells.length > 2 ? 70 : 150) * fontScale);
  return (
    <View style={styles.row}>
      {cells.map(child => (
        <View key={child.key} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
};

FieldRow.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.medium },
  cell: { flexGrow: 1, flexShrink: 1 },
});
