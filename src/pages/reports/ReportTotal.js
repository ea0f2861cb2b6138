import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { AppText } from '../../widgets';
import { GapsLine } from './GapsLine';

/** A report's headline figure beside its control, over its `gaps` and other `notes`. */
export const ReportTotal = ({ label, figure, gaps = {}, notes = [], children }) => (
  <View style={styles.frame}>
    <View style={styles.line}>
      <View accessible style={styles.total}>
        <AppText variant="small" tone="quiet">
          {label}
        </AppText>
        <AppText variant="title">{figure}</AppText>
      </View>
      {children}
    </View>
    {notes.filter(Boolean).map(note => (
      <AppText key={note} variant="small" tone="quiet">
        {note}
      </AppText>
    ))}
    <GapsLine gaps={gaps} />
  </View>
);

ReportTotal.propTypes = {
  label: PropTypes.string.isRequired,
  figure: PropTypes.string.isRequired,
  gaps: PropTypes.object,
  notes: PropTypes.array,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  frame: { gap: 2, paddingVertical: SPACE.small },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.medium,
  },
  total: { maxWidth: '100%' },
});
