import PropTypes from 'prop-types';
import { memo, useState } from 'react';

import { CORNER_RADIUS, themedStyles } from '../../globalStyles';
import { Box } from '../bareViews';
import { Glyph } from '../Glyph';
import { FramedImage } from './FramedImage';
import { usePhotoAddress } from './photoSource';

/**
 * A stored photo, shown whole, from its thumbnail unless `isFull`. Without one, `icon` stands in. Its
 * frame is a square of `side`, or as wide as its parent if it `isSquare`.
 */
export const Photo = memo(
  ({ name, side, isSquare, isFull, fit = 'contain', icon = 'diamond-stone', iconSize, style }) => {
    const styles = useStyles();
    const address = usePhotoAddress(name, isFull ? 'full' : 'thumbnail');
    const [brokenAddress, setBrokenAddress] = useState(null);
    const isMissing = address === null || address === brokenAddress;
    return (
      <Box
        aria-hidden
        style={[
          styles.frame,
          side && { width: side, height: side },
          isSquare && styles.square,
          style,
        ]}
      >
        {isMissing && (
          <Glyph
            name={name ? 'image-off-outline' : icon}
            size={iconSize ?? (side ?? 80) / 2}
            tone="outline"
          />
        )}
        {!isMissing && !!address && (
          <FramedImage address={address} fit={fit} onError={() => setBrokenAddress(address)} />
        )}
      </Box>
    );
  }
);

Photo.propTypes = {
  name: PropTypes.string,
  side: PropTypes.number,
  isSquare: PropTypes.bool,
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
  square: { width: '100%', aspectRatio: 1 },
}));
