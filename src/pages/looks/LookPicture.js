import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { coverOf } from '../../records';
import { Photo } from '../../widgets';
import { pictureOf } from '../shared';

/** Fills its frame with the look's photo or, without one, with up to `most` of its pieces: in two lines, or one if `isWide`. */
export const LookPicture = ({ look, pieces, most = 4, isWide, iconSize = 26 }) => {
  const shown = [...pieces].sort((a, b) => !coverOf(a) - !coverOf(b)).slice(0, most);
  if (coverOf(look) || shown.length <= 1) {
    const picture = pictureOf(coverOf(look) || shown.length === 0 ? look : shown[0]);
    return (
      <Photo {...picture} iconSize={most === 1 ? iconSize : iconSize * 1.7} style={styles.whole} />
    );
  }
  const half = Math.ceil(shown.length / 2);
  const line = (start, end) => (
    <View style={styles.line}>
      {shown.slice(start, end).map(piece => (
        <Photo key={piece.id} {...pictureOf(piece)} iconSize={iconSize} style={styles.tile} />
      ))}
    </View>
  );
  return (
    <View style={[styles.whole, styles.mosaic]}>
      {line(0, isWide ? most : half)}
      {!isWide && line(half)}
    </View>
  );
};

LookPicture.propTypes = {
  look: PropTypes.object.isRequired,
  pieces: PropTypes.array.isRequired,
  most: PropTypes.number,
  isWide: PropTypes.bool,
  iconSize: PropTypes.number,
};

const styles = StyleSheet.create({
  whole: { position: 'absolute', inset: 0, borderRadius: 0 },
  mosaic: { gap: 2 },
  line: { flex: 1, flexDirection: 'row', gap: 2 },
  tile: { flex: 1, borderRadius: 0 },
});
