import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles';
import { Box } from '../bareViews';
import { Photo } from './Photo';

/**
 * The first of `pictures`, each `{ name, icon }`, in a row of squares. Those without a photo are left
 * out, unless none has one.
 */
export const PhotoStrip = ({ pictures, columns }) => {
  const photographed = pictures.filter(picture => picture.name);
  const shown = photographed.length > 0 ? photographed : pictures;
  return (
    <Box style={styles.strip}>
      {Array.from({ length: columns }, (_, at) => (
        <Box key={at} style={styles.cell}>
          {shown[at] && (
            <Photo isSquare name={shown[at].name} icon={shown[at].icon} iconSize={120 / columns} />
          )}
        </Box>
      ))}
    </Box>
  );
};

PhotoStrip.propTypes = {
  pictures: PropTypes.array.isRequired,
  columns: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACE.small },
  cell: { flex: 1 },
});
