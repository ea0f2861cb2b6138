import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE, TOUCH_SIZE } from '../../../globalStyles';
import { useEditGuard } from '../../../hooks';
import { selectToday } from '../../../selectors';
import { AppText, IconAction, Touchable } from '../../../widgets';
import { ROUTES } from '../../routes';
import { useWearAgain } from './useWearAgain';

/**
 * The links that repeat a card's look. Buttons would mount several times as many views in a list.
 */
export const WearAgainLinks = ({ look }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const wearAgain = useWearAgain();
  const isTodays = useSelector(state => look.dateWorn === selectToday(state));
  const pickDays = guard(() => navigation.push(ROUTES.wearAgain, { id: look.id }));

  return (
    <View style={styles.links}>
      <Touchable
        accessibilityHint={look.name}
        onPress={isTodays ? pickDays : () => wearAgain(look)}
        style={styles.link}
      >
        <AppText variant="control" tone="accent">
          {t(isTodays ? 'wearAgainOn' : 'wearAgain')}
        </AppText>
      </Touchable>
      {!isTodays && (
        <IconAction
          icon="calendar-multiple-check"
          tone="accent"
          label={t('wearAgainOn')}
          accessibilityHint={look.name}
          onPress={pickDays}
        />
      )}
    </View>
  );
};

WearAgainLinks.propTypes = { look: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  links: { flexDirection: 'row', marginTop: -SPACE.medium },
  link: {
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.medium,
  },
});
