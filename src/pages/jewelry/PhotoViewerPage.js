import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_OUTLINE, SPACE, VIEWER_COLORS } from '../../globalStyles';
import { joinParts } from '../../utilities';
import {
  AppText,
  IconAction,
  LiveText,
  useKeyboardFocus,
  usePhotoAddress,
  ZoomablePhoto,
} from '../../widgets';

const ZOOM_STEP = 1.6;

const LightAction = props => <IconAction isRepeatable color={VIEWER_COLORS.text} {...props} />;

/** Shows `photos` full screen, from `index`. The buttons do what the gestures do. */
export const PhotoViewerPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, photos, index: firstIndex } = useRoute().params;
  const [index, setIndex] = useState(firstIndex);
  const zoomable = useRef();
  const page = useKeyboardFocus();
  const { top, bottom } = useSafeAreaInsets();
  const { fileName, caption } = photos[index];
  const address = usePhotoAddress(fileName, 'full');
  const hasSeveral = photos.length > 1;

  const step = by => setIndex(current => (photos[current + by] ? current + by : current));
  const zoomBy = factor => zoomable.current?.zoomBy(factor);
  const keys = { Escape: navigation.goBack, ArrowLeft: () => step(-1), ArrowRight: () => step(1) };

  return (
    <View
      ref={page}
      tabIndex={-1}
      onKeyDown={({ key }) => keys[key]?.()}
      style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <LightAction
          isRepeatable={false}
          icon="close"
          label={t('close')}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          aria-level={1}
          variant="name"
          lines={1}
          style={[styles.words, styles.light]}
        >
          {title}
        </AppText>
        <LightAction
          icon="magnify-minus-outline"
          label={t('photos.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <LightAction
          icon="magnify-plus-outline"
          label={t('photos.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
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
      <View style={styles.bar}>
        {hasSeveral && (
          <LightAction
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
          <LightAction
            icon="chevron-right"
            label={t('photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => step(1)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { ...NO_OUTLINE, flex: 1, backgroundColor: VIEWER_COLORS.ground },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.medium,
  },
  words: { flex: 1, minWidth: 0 },
  missing: { flex: 1, justifyContent: 'center', padding: SPACE.large },
  light: { color: VIEWER_COLORS.text },
});
