import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, CHIP_GAP } from '../Chip';

/** Values used before, one tap each. */
export const Suggestions = ({ values, onPick }) =>
  values.length > 0 && (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {values.map((value, at) => (
        // eslint-disable-next-line react/no-array-index-key -- each keystroke retitles chips rather than mount new ones
        <Chip key={at} title={value} onPress={() => onPick(value)} />
      ))}
    </ScrollView>
  );

Suggestions.propTypes = {
  values: PropTypes.arrayOf(PropTypes.string).isRequired,
  onPick: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ row: { gap: CHIP_GAP } });
