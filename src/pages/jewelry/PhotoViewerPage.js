import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE, VIEWER_COLORS } from '../../globalStyles';
import { joinParts } from '../../utilities';
import { AppText, IconAction, usePhotoAddress, ZoomablePhoto } from '../../widgets';

const ZOOM_STEP = 1.6;

const LightAction = props => <IconAction color={VIEWER_COLORS.text} {...props} />;

/** Shows `photos` full screen, from `index`. The buttons do what the gestures do. */
export const PhotoViewerPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, photos, index: firstIndex } = useRoute().params;
  const [index, setIndex] = useState(firstIndex);
  const zoomable = useRef();
  const { fileName, caption } = photos[index];
  const address = usePhotoAddress(fileName, 'full');
  const hasSeveral = photos.length > 1;

  const step = by => setIndex(current => (photos[current + by] ? current + by : current));
  const zoomBy = factor => zoomable.current?.zoomBy(factor);

  return (
    <SafeAreaView style={styles.page}>
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <LightAction icon="close" label={t('close')} onPress={navigation.goBack} />
        <AppText role="heading" aria-level={1} variant="name" lines={1} style={styles.words}>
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
        <AppText isCentered aria-live="polite" style={styles.words}>
          {joinParts(
            caption,
            hasSeveral && t('photos.position', { number: index + 1, total: photos.length })
          )}
        </AppText>
        {hasSeveral && (
          <LightAction
            icon="chevron-right"
            label={t('photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => step(1)}
          />
        )}
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: VIEWER_COLORS.ground },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.medium,
  },
  words: { flex: 1, color: VIEWER_COLORS.text },
  missing: { flex: 1, justifyContent: 'center', padding: SPACE.large },
  light: { color: VIEWER_COLORS.text },
});
