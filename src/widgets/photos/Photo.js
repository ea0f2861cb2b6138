import PropTypes from 'prop-types';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, themedStyles } from '../../globalStyles';
import { Glyph } from '../Glyph';
import { FramedImage } from './FramedImage';
import { usePhotoAddress } from './photoSource';

/** A stored photo, from its thumbnail unless `isFull`. Without one, `icon` stands in. */
export const Photo = memo(
  ({ name, side, isFull, fit, icon = 'diamond-stone', iconSize, style }) => {
    const styles = useStyles();
    const address = usePhotoAddress(name, isFull ? 'full' : 'thumbnail');
    const [brokenAddress, setBrokenAddress] = useState(null);
    const isMissing = address === null || address === brokenAddress;
    return (
      <View aria-hidden style={[styles.frame, side && { width: side, height: side }, style]}>
        {isMissing && (
          <Glyph
            name={name ? 'image-off-outline' : icon}
            size={iconSize ?? (side ?? 80) / 2}
            tone="outline"
          />
        )}
        {!isMissing && !!address && (
          <FramedImage
            address={address}
            fit={fit ?? (isFull ? 'contain' : 'cover')}
            onError={() => setBrokenAddress(address)}
          />
        )}
      </View>
    );
  }
);

Photo.propTypes = {
  name: PropTypes.string,
  side: PropTypes.number,
  isFull: PropTypes.bool,
  fit: PropTypes.oneOf(['cover', 'contain']),
  icon: PropTypes.string,
  iconSize: PropTypes.number,
  style: PropTypes.any,
};

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
}));
