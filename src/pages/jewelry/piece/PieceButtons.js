import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, themedStyles, TOUCH_SIZE } from '../../../globalStyles';
import { useIsTextLarge, useRecord } from '../../../hooks';
import { ActionButton, AppText, Glyph, Touchable } from '../../../widgets';
import { useWearToday } from '../../looks';
import { EVENT_ICONS } from './eventIcons';

/** Breaks a label at the space nearest to its middle, so that labels side by side are alike. */
const onTwoLines = label => {
  const middle = (label.length - 1) / 2;
  const [at] = [...label.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle) || a - b);
  return at ? `${label.slice(0, at)}\n${label.slice(at + 1)}` : label;
};

/** The piece's main actions, in equal cells, which take two rows with large text. */
export const PieceButtons = ({ piece, actions }) => {
  const { t } = useTranslation('piece');
  const { isWornToday, wearToday } = useWearToday(piece);
  const isTravelling = useRecord('travelItem', piece.id)?.deleted === false;
  const styles = useStyles();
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
          piece.status === 'lost' && ['claim', 'file-document-outline', actions.makeClaim],
          [`status.edit.${piece.status}`, 'pencil-outline', () => actions.mark(piece.status)],
          ['mark.owned', 'home-import-outline', actions.markOwned],
        ].filter(Boolean);

  return (
    <View style={[styles.row, isTextLarge && styles.wrapping]}>
      {buttons.map(([key, icon, onPress], at) => (
        <Touchable
          key={key}
          label={t(key)}
          style={[
            styles.button,
            isTextLarge ? styles.half : styles.cell,
            at > 0 && !isTextLarge && styles.divided,
          ]}
          onPress={onPress}
        >
          <Glyph name={icon} tone="accent" />
          <AppText variant="small" tone="accent" isCentered>
            {isTextLarge || buttons.length < 3 ? t(key) : onTwoLines(t(key))}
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

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACE.medium },
  button: { minHeight: TOUCH_SIZE, alignItems: 'center', gap: 2 },
  cell: { flex: 1 },
  half: { width: '50%' },
  divided: { borderLeftWidth: 1, borderColor: colors.line },
}));
