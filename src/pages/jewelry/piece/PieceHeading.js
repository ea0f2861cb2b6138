import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../../globalStyles';
import { selectLabels } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { AppText, Glyph, HEADER_CHARACTERS, Tag, Touchable } from '../../../widgets';
import { tagOf, useLocationName } from '../../shared';

/** Where the piece is, which a tap changes, or that it is gone; then what it is, in a line. */
export const PieceHeading = ({ piece, onMove }) => {
  const { t } = useTranslation('piece');
  const location = useLocationName(piece);
  const category = useSelector(selectLabels).category.byId.get(piece.categoryId)?.name;
  const tag = tagOf(piece);
  const place = location ?? t('noLocation');
  const summary = joinParts(category, piece.designer, piece.material);

  return (
    <View>
      {piece.name.length > HEADER_CHARACTERS && <AppText variant="figure">{piece.name}</AppText>}
      {tag ? (
        <View style={styles.line}>
          <Tag>{tag}</Tag>
          {!!location && (
            <AppText tone="quiet" style={styles.place}>
              {t('lastKept', { location })}
            </AppText>
          )}
        </View>
      ) : (
        <Touchable onPress={onMove} style={styles.line}>
          <Glyph name="map-marker-outline" tone="accent" />
          <AppText
            variant={location ? 'figure' : 'name'}
            tone={location ? 'text' : 'quiet'}
            style={styles.place}
          >
            {place}
          </AppText>
          <AppText variant="control" tone="accent">
            {t(location ? 'jewelry:selection.move' : 'common:choose')}
          </AppText>
        </Touchable>
      )}
      {!!summary && <AppText tone="quiet">{summary}</AppText>}
    </View>
  );
};

PieceHeading.propTypes = { piece: PropTypes.object.isRequired, onMove: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  line: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  place: { flex: 1 },
});
