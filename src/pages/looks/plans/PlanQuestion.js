import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, themedStyles } from '../../../globalStyles';
import { ActionButton, AppText } from '../../../widgets';
import { usePlanActions } from './usePlanActions';

/** Asks, from a plan's day on, whether it was worn. Until the user says so, it is not counted. `isMain` fills its button. */
export const PlanQuestion = ({ plan, isMain, onDropped, style }) => {
  const { t } = useTranslation('looks');
  const styles = useStyles();
  const { confirm, move, drop } = usePlanActions(plan, onDropped);
  const button = (key, onPress, props) => (
    <ActionButton
      title={t(`plan.${key}`)}
      accessibilityHint={plan.name}
      onPress={onPress}
      style={styles.button}
      {...props}
    />
  );
  return (
    <View style={[styles.question, style]}>
      <AppText variant="name">{t('plan.question')}</AppText>
      <View style={styles.buttons}>
        {button('yes', confirm, { variant: isMain ? 'filled' : 'outlined' })}
        {button('move', move, { variant: 'plain', isFlush: true })}
        {button('drop', drop, { variant: 'plain', isFlush: true })}
      </View>
    </View>
  );
};

PlanQuestion.propTypes = {
  plan: PropTypes.object.isRequired,
  isMain: PropTypes.bool,
  onDropped: PropTypes.func,
  style: PropTypes.any,
};

const useStyles = themedStyles(colors => ({
  question: { gap: SPACE.medium, padding: SPACE.medium, backgroundColor: colors.panel },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  button: { flexGrow: 1 },
}));
