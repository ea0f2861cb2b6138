import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles';
import { AppText } from '../AppText';
import { Box } from '../bareViews';

/** A label above a control, and its error or hint below. */
export const FieldFrame = ({ label, error, hint, children }) => (
  <Box style={styles.field}>
    <AppText aria-hidden variant="small" tone="quiet">
      {label}
    </AppText>
    {children}
    {!!error && (
      <AppText role="alert" variant="small" tone="bad">
        {error}
      </AppText>
    )}
    {!error && !!hint && (
      <AppText variant="small" tone="quiet">
        {hint}
      </AppText>
    )}
  </Box>
);

FieldFrame.propTypes = {
  label: PropTypes.string.isRequired,
  error: PropTypes.string,
  hint: PropTypes.string,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ field: { gap: SPACE.small / 2 } });
