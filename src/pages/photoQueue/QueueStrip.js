import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { findPhoto } from '../../records';
import { selectPhotoQueue } from '../../selectors';
import { CheckBadge, Photo, Touchable } from '../../widgets';

const SHOWN_BEHIND = 2;

/** A photo counts as filed only once its piece is stored. */
const stateOf = (photo, storedQueue) => {
  if (photo.pieceId) return findPhoto(storedQueue, photo.id)?.pieceId ? 'filed' : 'saving';
  return photo.isDropped ? 'dropped' : 'waiting';
};

/** The photos around the one at `index`, those that are done ticked. A tap goes to one. */
export const QueueStrip = ({ photos, index, onChoose }) => {
  const { t } = useTranslation('photoQueue');
  const styles = useStyles();
  const storedQueue = useSelector(selectPhotoQueue);
  // Six tiles are too small for a thumb on the narrowest phones.
  const places = useWindowDimensions().width < 360 ? 5 : 6;
  const first = Math.max(0, Math.min(index - SHOWN_BEHIND, photos.length - places));

  return (
    <View style={styles.strip}>
      {Array.from({ length: places }, (_, place) => first + place).map(at => {
        const photo = photos[at];
        if (!photo) return <View key={at} style={styles.tile} />;
        const state = stateOf(photo, storedQueue);
        return (
          <Touchable
            key={photo.id}
            label={t(`tile.${state}`, { number: at + 1 })}
            aria-current={at === index}
            onPress={() => onChoose(photo.id)}
            style={styles.tile}
          >
            <Photo
              name={photo.isReady && !photo.isDropped ? photo.fileName : undefined}
              icon={photo.isDropped ? 'delete-outline' : 'timer-sand'}
              iconSize={20}
              style={styles.photo}
            />
            {at === index && <View style={styles.outline} />}
            {state === 'filed' && <CheckBadge style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
};

QueueStrip.propTypes = {
  photos: PropTypes.array.isRequired,
  index: PropTypes.number.isRequired,
  onChoose: PropTypes.func.isRequired,
};

const useStyles = themedStyles(colors => ({
  strip: { flexDirection: 'row', gap: SPACE.small },
  tile: { flex: 1, aspectRatio: 1 },
  photo: { flex: 1 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: CORNER_RADIUS,
  },
  badge: { top: 3, right: 3, padding: 0 },
}));
