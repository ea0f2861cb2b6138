import { useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, VIEWER_COLORS } from '../../globalStyles';
import { joinParts } from '../../utilities';
import { AppText, LiveText, usePhotoAddress, ZoomablePhoto } from '../../widgets';
import { ViewerAction, ViewerFrame } from '../shared';

const ZOOM_STEP = 1.6;

/** Shows `photos` full screen, from `index`. The buttons do what the gestures do. */
export const PhotoViewerPage = () => {
  const { t } = useTranslation();
  const { title, photos, index: firstIndex } = useRoute().params;
  const [index, setIndex] = useState(firstIndex);
  const zoomable = useRef();
  const { fileName, caption } = photos[index];
  const address = usePhotoAddress(fileName, 'full');
  const hasSeveral = photos.length > 1;

  const step = by => setIndex(current => (photos[current + by] ? current + by : current));
  const zoomBy = factor => zoomable.current?.zoomBy(factor);

  const header = (
    <>
      <AppText
        role="heading"
        aria-level={1}
        variant="name"
        lines={1}
        style={[styles.words, styles.light]}
      >
        {title}
      </AppText>
      <ViewerAction
        icon="magnify-minus-outline"
        label={t('photos.zoomOut')}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <ViewerAction
        icon="magnify-plus-outline"
        label={t('photos.zoomIn')}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </>
  );
  const footer = (
    <>
      {hasSeveral && (
        <ViewerAction
          icon="chevron-left"
          label={t('photos.previous')}
          isDisabled={index === 0}
          onPress={() => step(-1)}
        />
      )}
      <LiveText isCentered frameStyle={styles.words} style={styles.light}>
        {joinParts(
          caption,
          hasSeveral && t('photos.position', { number: index + 1, total: photos.length })
        )}
      </LiveText>
      {hasSeveral && (
        <ViewerAction
          icon="chevron-right"
          label={t('photos.next')}
          isDisabled={index === photos.length - 1}
          onPress={() => step(1)}
        />
      )}
    </>
  );

  return (
    <ViewerFrame {...{ header, footer }} onStep={step}>
      {address ? (
        <ZoomablePhoto
          key={fileName}
          ref={zoomable}
          address={address}
          label={caption ?? title}
          onSwipe={step}
        />
      ) : (
        <View style={styles.missing}>
          <AppText isCentered style={styles.light}>
            {address === null && t('photos.missing')}
          </AppText>
        </View>
      )}
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: 0 },
  missing: { flex: 1, justifyContent: 'center', padding: SPACE.large },
  light: { color: VIEWER_COLORS.text },
});
