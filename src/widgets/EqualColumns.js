import PropTypes from 'prop-types';
import { Children, cloneElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { scalable, SPACE } from '../globalStyles';
import { Box } from './bareViews';

/** Children side by side in equal widths. They stack where one would be narrower than `minWidth`. */
export const EqualColumns = ({ minWidth, children }) => {
  const flexBasis = scalable(minWidth * useWindowDimensions().fontScale);
  return (
    <Box style={styles.row}>
      {Children.toArray(children).map(child => (
        <Box key={child.key} style={[styles.column, { flexBasis }]}>
          {child}
        </Box>
      ))}
    </Box>
  );
};

EqualColumns.propTypes = { minWidth: PropTypes.number.isRequired, children: PropTypes.node };

/** Buttons of one width and one height. */
export const ButtonRow = ({ children }) => (
  <EqualColumns minWidth={130}>
    {Children.toArray(children).map(button => cloneElement(button, { style: styles.tall }))}
  </EqualColumns>
);

ButtonRow.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.medium, rowGap: SPACE.regular },
  tall: { flexGrow: 1 },
  column: { flexGrow: 1, maxWidth: '100%', gap: SPACE.small },
});
