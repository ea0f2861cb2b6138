import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../globalStyles';

/** The fields that open under one row of a form's card. */
export const SectionFields = ({ children }) => <View style={styles.fields}>{children}</View>;

SectionFields.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  fields: {
    gap: SPACE.regular,
    paddingHorizontal: SPACE.regular,
    paddingBottom: SPACE.regular + SPACE.small,
  },
});
