import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { Photo, Tag, Touchable } from '../../widgets';
import { ROUTES } from '../routes';

/** A record's cover across the page. It opens the viewer, which has the other photos too. */
export const PhotoBanner = ({ record: { name, photos = [] } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photos.length === 0) return null;
  const open = () => navigation.navigate(ROUTES.photoViewer, { title: name, photos, index: 0 });

  return (
    <Touchable label={t('photos.open')} onPress={open}>
      <Photo isFull name={photos[0].fileName} style={styles.cover} />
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
  cover: { width: '100%', aspectRatio: 1.3, borderRadius: 0 },
  count: { position: 'absolute', right: SPACE.medium, bottom: SPACE.medium },
});
