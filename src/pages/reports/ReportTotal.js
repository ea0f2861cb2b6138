import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { AppText } from '../../widgets';

/** A report's headline figure beside its control, over `notes` that say what it leaves out. */
export const ReportTotal = ({ label, figure, notes = [], children }) => (
  <View>
    <View style={styles.line}>
      <View accessible style={styles.total}>
        <AppText variant="small" tone="quiet">
          {label}
        </AppText>
        <AppText variant="display">{figure}</AppText>
      </View>
      {children}
    </View>
    {notes.filter(Boolean).map(note => (
      <AppText key={note} variant="small" tone="quiet">
        {note}
      </AppText>
    ))}
  </View>
);

ReportTotal.propTypes = {
  label: PropTypes.string.isRequired,
  figure: PropTypes.string.isRequired,
  notes: PropTypes.array,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.medium,
  },
  total: { maxWidth: '100%' },
});
