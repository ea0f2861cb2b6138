import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { coverOf } from '../../records';
import { inChunks } from '../../utilities';
import { Photo, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { PhotoBanner } from '../shared';

const MOST_SHOWN = 9;

/** Lines are about equally full, and pieces are smaller under the look's own photo. */
const columnsFor = (count, hasOwnPhoto) => {
  const [fewest, most] = hasOwnPhoto ? [3, 5] : [2, 3];
  return Math.max(fewest, Math.ceil(count / Math.ceil(count / most)));
};

/** The top of a look's page: its own photo, then those of its pieces, whole and side by side. */
export const LookBanner = ({ look, pieces }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown = pieces.filter(coverOf).slice(0, MOST_SHOWN);
  const hasOwnPhoto = !!coverOf(look);
  if (shown.length === 0) return <PhotoBanner record={look} />;
  if (shown.length === 1 && !hasOwnPhoto) return <PhotoBanner record={shown[0]} />;

  const columns = columnsFor(shown.length, hasOwnPhoto);
  const photos = shown.map(piece => piece.photos[0]);
  const open = index =>
    navigation.navigate(ROUTES.photoViewer, { title: look.name, photos, index });
  return (
    <>
      <PhotoBanner record={look} />
      <View style={styles.collage}>
        {inChunks(shown, columns).map(line => (
          <View key={line[0].id} style={styles.line}>
            {line.map(piece => (
              <Touchable
                key={piece.id}
                label={t('looks:openPhotoOf', { name: piece.name })}
                onPress={() => open(shown.indexOf(piece))}
                style={[styles.cell, { width: `${100 / columns}%` }]}
              >
                <Photo isSquare name={coverOf(piece)} />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </>
  );
};

LookBanner.propTypes = { look: PropTypes.object.isRequired, pieces: PropTypes.array.isRequired };

const HALF_GAP = SPACE.small / 2;

const styles = StyleSheet.create({
  collage: { paddingHorizontal: SPACE.large - HALF_GAP, paddingTop: SPACE.regular - HALF_GAP },
  line: { flexDirection: 'row', justifyContent: 'center' },
  cell: { padding: HALF_GAP },
});
