import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { coverOf, photographedIn } from '../../records';
import { Photo } from '../../widgets';
import { pictureOf } from '../shared';

/** Fills a small frame with the look's own photo or, without one, with up to `most` of its pieces. */
export const LookPicture = ({ look, pieces, most = 4, iconSize }) => {
  const shown = photographedIn(look, pieces).slice(0, coverOf(look) ? 1 : most);
  if (shown.length <= 1) {
    const picture = pictureOf(shown[0] ?? pieces[0] ?? look);
    return <Photo {...picture} iconSize={iconSize} style={styles.whole} />;
  }
  return (
    <View style={[styles.whole, styles.collage]}>
      {shown.map(piece => (
        <Photo key={piece.id} name={coverOf(piece)} style={styles.tile} />
      ))}
    </View>
  );
};

LookPicture.propTypes = {
  look: PropTypes.object.isRequired,
  pieces: PropTypes.array.isRequired,
  most: PropTypes.number,
  iconSize: PropTypes.number,
};

const styles = StyleSheet.create({
  whole: { position: 'absolute', inset: 0, borderRadius: 0 },
  collage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  tile: { width: '50%', height: '50%', borderRadius: 0 },
});
