import PropTypes from 'prop-types';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../../globalStyles';
import { piecesWithIds, selectTable } from '../../../selectors';
import { AppText, Photo, Tag, Touchable } from '../../../widgets';
import { markedNameOf, pictureOf, usePieceTag } from '../pieces/pieceDisplay';

const SIDE = 72;
// On a short screen the grid needs the room more.
const SMALL_SIDE = 48;
const SHORT_SCREEN = 700;

const ChosenPiece = memo(({ piece, side, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tag, isTagUrgent } = usePieceTag(piece);
  return (
    <Touchable
      label={t('removeNamed', { name: markedNameOf(piece) })}
      onPress={() => onRemove(piece.id)}
    >
      <Photo {...pictureOf(piece)} side={side} style={styles.photo} />
      {!!tag && (
        <View style={styles.tag}>
          <Tag lines={1} isUrgent={isTagUrgent}>
            {tag}
          </Tag>
        </View>
      )}
    </Touchable>
  );
});

ChosenPiece.propTypes = {
  piece: PropTypes.object.isRequired,
  side: PropTypes.number.isRequired,
  onRemove: PropTypes.func.isRequired,
};

/** The chosen pieces side by side; a tap takes one out. Its height is fixed, so the grid stays put. */
export const ChosenStrip = ({ ids, caption, onRemove }) => {
  const { t } = useTranslation('looks');
  const styles = useStyles();
  const scroll = useRef();
  const side = useWindowDimensions().height < SHORT_SCREEN ? SMALL_SIDE : SIDE;
  const pieces = useSelector(
    state => piecesWithIds([...ids], selectTable('jewelry')(state)),
    shallowEqual
  );

  return (
    <View style={styles.strip}>
      {pieces.length === 0 ? (
        <View style={[styles.placeholder, { height: side }]}>
          <AppText variant="small" tone="quiet" lines={2} maxFontSizeMultiplier={1.5} isCentered>
            {t('picker.hint')}
          </AppText>
        </View>
      ) : (
        <ScrollView
          ref={scroll}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scroll.current?.scrollToEnd()}
          contentContainerStyle={styles.photos}
        >
          {pieces.map(piece => (
            <ChosenPiece key={piece.id} {...{ piece, side, onRemove }} />
          ))}
        </ScrollView>
      )}
      <AppText variant="small" tone="quiet" lines={1} style={styles.caption}>
        {caption || t('picker.chosen', { count: pieces.length })}
      </AppText>
    </View>
  );
};

ChosenStrip.propTypes = {
  ids: PropTypes.instanceOf(Set).isRequired,
  caption: PropTypes.string,
  onRemove: PropTypes.func.isRequired,
};

const useStyles = themedStyles(colors => ({
  strip: { gap: SPACE.small, paddingVertical: SPACE.medium, backgroundColor: colors.panel },
  photos: { gap: SPACE.small, paddingHorizontal: SPACE.large },
  photo: { backgroundColor: colors.card },
  placeholder: {
    justifyContent: 'center',
    marginHorizontal: SPACE.large,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  tag: { position: 'absolute', left: 0, bottom: 0, maxWidth: '100%' },
  caption: { paddingHorizontal: SPACE.large },
}));
