import PropTypes from 'prop-types';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../../globalStyles';
import { piecesWithIds, selectTable } from '../../../selectors';
import { AppText, Photo, Tag, Touchable } from '../../../widgets';
import { markedNameOf, pictureOf, tagOf } from '../pieceDisplay';

const SIDE = 72;

/** The chosen pieces side by side; a tap takes one out. Its height is fixed, so the grid stays put. */
export const ChosenStrip = ({ ids, caption, onRemove }) => {
  const { t } = useTranslation('looks');
  const styles = useStyles();
  const scroll = useRef();
  const pieces = useSelector(
    state => piecesWithIds([...ids], selectTable('jewelry')(state)),
    shallowEqual
  );

  return (
    <View style={styles.strip}>
      {pieces.length === 0 ? (
        <View style={styles.placeholder}>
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
            <Touchable
              key={piece.id}
              label={t('common:removeNamed', { name: markedNameOf(piece) })}
              onPress={() => onRemove(piece.id)}
            >
              <Photo {...pictureOf(piece)} side={SIDE} style={styles.photo} />
              {!!tagOf(piece) && (
                <View style={styles.tag}>
                  <Tag lines={1}>{tagOf(piece)}</Tag>
                </View>
              )}
            </Touchable>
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
    height: SIDE,
    justifyContent: 'center',
    marginHorizontal: SPACE.large,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  tag: { position: 'absolute', left: 2, bottom: 2, maxWidth: SIDE - 4 },
  caption: { paddingHorizontal: SPACE.large },
}));
