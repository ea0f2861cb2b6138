import PropTypes from 'prop-types';

const STYLE = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

/** One element, where react-native-web's Image draws three and renders them three times. */
export const FramedImage = ({ address, fit, onError }) => (
  <img
    data-testid="photo"
    alt=""
    src={address}
    decoding="async"
    onError={onError}
    style={{ ...STYLE, objectFit: fit }}
  />
);

FramedImage.propTypes = {
  address: PropTypes.string.isRequired,
  fit: PropTypes.oneOf(['cover', 'contain']).isRequired,
  onError: PropTypes.func.isRequired,
};
