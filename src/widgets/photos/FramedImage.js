import PropTypes from 'prop-types';
import { Image, StyleSheet } from 'react-native';

/** A picture over the whole of its parent. */
export const FramedImage = ({ address, fit, onError }) => (
  <Image
    testID="photo"
    source={{ uri: address }}
    resizeMode={fit}
    fadeDuration={0}
    onError={onError}
    style={styles.image}
  />
);

FramedImage.propTypes = {
  address: PropTypes.string.isRequired,
  fit: PropTypes.oneOf(['cover', 'contain']).isRequired,
  onError: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
