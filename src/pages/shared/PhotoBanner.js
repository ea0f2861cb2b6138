import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { Photo, Tag, Touchable } from '../../widgets';
import { ROUTES } from '../routes';

// On a short screen the photo is less than square, which keeps the name and buttons in sight.
const MOST_OF_HEIGHT = 0.47;

/** A record's cover across the page. It opens the viewer, which has the other photos too. */
export const PhotoBanner = ({ record: { name, photos = [] } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  if (photos.length === 0) return null;
  const open = () => navigation.navigate(ROUTES.photoViewer, { title: name, photos, index: 0 });

  return (
    <Touchable label={t('photos.open')} onPress={open}>
      <Photo
        isFull
        name={photos[0].fileName}
        style={[styles.cover, { height: Math.min(width, height * MOST_OF_HEIGHT) }]}
      />
      {photos.length > 1 && (
        <View style={styles.count}>
          <Tag>{t('photos.position', { number: 1, total: photos.length })}</Tag>
        </View>
      )}
    </Touchable>
  );
};

PhotoBanner.propTypes = { record: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  cover: { width: '100%', borderRadius: 0 },
  count: { position: 'absolute', right: SPACE.medium, bottom: SPACE.medium },
});
