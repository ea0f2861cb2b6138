import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../../globalStyles';
import { useIsTextLarge, useRecord } from '../../../hooks';
import { ActionButton, AppText, Glyph, Touchable } from '../../../widgets';
import { useWearToday } from '../../looks';
import { EVENT_ICONS } from './eventIcons';

/** The piece's main actions, in one quiet row, or more with large text. */
export const PieceButtons = ({ piece, actions }) => {
  const { t } = useTranslation('piece');
  const { isWornToday, wearToday } = useWearToday(piece);
  const isTravelling = useRecord('travelItem', piece.id)?.deleted === false;
  const isTextLarge = useIsTextLarge();

  if (piece.deleted) {
    return <ActionButton variant="filled" title={t('restore')} onPress={actions.restore} />;
  }
  const buttons =
    piece.status === 'owned'
      ? [
          isWornToday
            ? ['looks:wornToday', 'check', wearToday]
            : ['looks:wearToday', 'hanger', wearToday],
          isTravelling
            ? ['lists:travel.takeOff', 'bag-suitcase-off-outline', actions.unpack]
            : ['lists:travel.putOn', 'bag-suitcase-outline', actions.pack],
          ['mark.sold', EVENT_ICONS.sold, () => actions.mark('sold')],
          ['mark.given', EVENT_ICONS.given, () => actions.mark('given')],
        ]
      : [
          [`status.edit.${piece.status}`, 'pencil-outline', () => actions.mark(piece.status)],
          ['mark.owned', 'home-import-outline', actions.markOwned],
        ];

  return (
    <View style={[styles.row, isTextLarge && styles.wrapping]}>
      {buttons.map(([key, icon, onPress]) => (
        <Touchable key={key} style={styles.button} onPress={onPress}>
          <Glyph name={icon} tone="accent" />
          <AppText variant="small" tone="accent" isCentered>
            {t(key)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

PieceButtons.propTypes = {
  piece: PropTypes.object.isRequired,
  actions: PropTypes.object.isRequired,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.small },
  wrapping: { flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: SPACE.small,
  },
});
