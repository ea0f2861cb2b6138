import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../../globalStyles';
import { selectCurrency } from '../../../selectors';
import { AppText, TextField } from '../../../widgets';

export const MoneyField = props => {
  const currency = useSelector(selectCurrency);
  const code = (
    <AppText variant="small" tone="quiet" style={styles.code}>
      {currency}
    </AppText>
  );
  return <TextField inputMode="decimal" accessory={code} {...props} />;
};

const styles = StyleSheet.create({
  code: { alignSelf: 'center', paddingHorizontal: SPACE.medium },
});
