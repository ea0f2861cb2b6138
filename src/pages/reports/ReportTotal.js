import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { useMoney } from '../../hooks';
import { AppText } from '../../widgets';

export const ReportTotal = ({ label, total, children }) => {
  const money = useMoney();
  return (
    <View style={styles.line}>
      <View accessible style={styles.total}>
        <AppText variant="small" tone="quiet">
          {label}
        </AppText>
        <AppText variant="display">{money(total)}</AppText>
      </View>
      {children}
    </View>
  );
};

ReportTotal.propTypes = {
  label: PropTypes.string.isRequired,
  total: PropTypes.number.isRequired,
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
