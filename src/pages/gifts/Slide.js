import PropTypes from 'prop-types';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { DARK_COLORS, scalable, SPACE, VIEWER_COLORS } from '../../globalStyles';
import { albumPageOf } from '../../records';
import { joinParts } from '../../utilities';
import { AppText, Glyph, Photo, usePhotoAddress } from '../../widgets';
import { pictureOf } from '../shared';

const PHOTO_SHARE_OF_HEIGHT = 0.68;

/** A photo's height over its width, which is taken as square until it is known. */
const useProportion = photoName => {
  const address = usePhotoAddress(photoName, 'full');
  const [proportion, setProportion] = useState(1);
  useEffect(() => {
    // A photo that cannot be measured shows as missing, in a square.
    if (address)
      Image.getSize(
        address,
        (width, height) => setProportion(height / width),
        () => {}
      );
  }, [address]);
  return proportion;
};

/** One page of the slideshow. A long story scrolls, and a piece without a photo is a title page. */
export const Slide = memo(({ gift, width, height, isCurrent }) => {
  const { t } = useTranslation('gifts');
  const { name, photoName, captionParts, story } = albumPageOf(gift);
  const proportion = useProportion(photoName);
  const photoSize = { width, height: Math.min(width * proportion, height * PHOTO_SHARE_OF_HEIGHT) };
  const isCentered = !photoName;
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      style={{ width, height }}
      contentContainerStyle={styles.content}
    >
      {photoName ? (
        <Photo isFull name={photoName} style={[styles.photo, photoSize]} />
      ) : (
        <View style={styles.icon}>
          <Glyph
            name={pictureOf(gift.piece).icon ?? 'diamond-stone'}
            size={56}
            color={DARK_COLORS.outline}
          />
        </View>
      )}
      <View style={styles.words}>
        <AppText
          role="heading"
          aria-level={1}
          variant="display"
          {...{ isCentered }}
          style={styles.light}
        >
          {name}
        </AppText>
        {captionParts.length > 0 && (
          <AppText {...{ isCentered }} style={styles.caption}>
            {joinParts(...captionParts)}
          </AppText>
        )}
        {!!story && (
          <AppText variant="name" {...{ isCentered }} style={[styles.light, styles.story]}>
            {t('quoted', { story })}
          </AppText>
        )}
      </View>
    </ScrollView>
  );
});

Slide.propTypes = {
  gift: PropTypes.object.isRequired,
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
  isCurrent: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACE.large * 2 },
  photo: { borderRadius: 0, backgroundColor: VIEWER_COLORS.ground },
  icon: { alignItems: 'center' },
  words: { gap: SPACE.small, padding: SPACE.large },
  light: { color: VIEWER_COLORS.text },
  caption: { color: DARK_COLORS.quiet },
  story: { marginTop: SPACE.medium, fontSize: scalable(19), lineHeight: scalable(27) },
});
