import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { AppText, checkboxRole, Glyph, Touchable } from '../../widgets';

/** One value that a row would change, with its own tick. One that is not ticked at first says why. */
export const RowChange = ({ change, text, isAccepted, onTick }) => {
  const { t } = useTranslation('csv');
  return (
    <Touchable
      {...checkboxRole(isAccepted)}
      label={text}
      style={styles.change}
      onPress={() => onTick([change], !isAccepted)}
    >
      <View style={styles.words}>
        <AppText variant="small">{text}</AppText>
        {!change.isTicked && (
          <AppText variant="small" tone="quiet">
            {t(change.isEditedInApp ? 'changed.editedInApp' : 'changed.emptied')}
          </AppText>
        )}
      </View>
      <Glyph
        name={isAccepted ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={isAccepted ? 'accent' : 'quiet'}
      />
    </Touchable>
  );
};

RowChange.propTypes = {
  change: PropTypes.object.isRequired,
  text: PropTypes.string.isRequired,
  isAccepted: PropTypes.bool.isRequired,
  onTick: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  change: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingLeft: SPACE.large,
    paddingRight: SPACE.large,
    paddingBottom: SPACE.small,
  },
  words: { flex: 1 },
});
