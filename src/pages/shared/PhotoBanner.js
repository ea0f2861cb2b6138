import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles';
import { Photo, Touchable } from '../../widgets';
import { ROUTES } from '../routes';

/** A record's cover, large, over its other photos. Each opens the viewer. */
export const PhotoBanner = ({ record: { name, photos = [] } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photos.length === 0) return null;
  const open = index => navigation.navigate(ROUTES.photoViewer, { title: name, photos, index });

  return (
    <>
      <Touchable label={t('photos.open')} onPress={() => open(0)}>
        <Photo isFull name={photos[0].fileName} style={styles.cover} />
      </Touchable>
      {photos.length > 1 && (
        <ScrollView horizontal contentContainerStyle={styles.strip}>
          {photos.map(({ fileName, caption }, index) => (
            <Touchable
              key={fileName}
              label={caption ?? t('photos.numbered', { number: index + 1 })}
              onPress={() => open(index)}
            >
              <Photo name={fileName} side={56} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </>
  );
};

PhotoBanner.propTypes = { record: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 3 / 2, borderRadius: 0 },
  strip: { gap: SPACE.small, paddingHorizontal: SPACE.large, paddingTop: SPACE.medium },
});
