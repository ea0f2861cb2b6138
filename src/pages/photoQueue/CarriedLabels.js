import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useTask } from '../../hooks';
import { selectLabels } from '../../selectors';
import { AppText, Chip, ChipRow, Glyph, Touchable } from '../../widgets';
import { useLabelChooser } from '../shared';

/** The category and location, which stay as they are from one piece to the next. */
export const CarriedLabels = ({ queue, lastPiece }) => {
  const { t } = useTranslation('photoQueue');
  const { category, location } = useSelector(selectLabels);
  const chooseLabel = useLabelChooser();
  const { run } = useTask();
  const place = location.byId.get(queue.locationId);
  const shown = queue.shownCategoryIds.filter(id => category.byId.has(id));

  const set = action => run(action, { mayOverlap: true });
  const choose = async (type, currentId, actionFor) => {
    const answer = await chooseLabel(type, currentId);
    if (answer) set(actionFor(answer.id));
  };

  return (
    <>
      <ChipRow role="group" aria-label={t('common:labels.category.one')}>
        {shown.map(id => (
          <Chip
            key={id}
            role="checkbox"
            title={category.byId.get(id).name}
            isActive={id === queue.categoryId}
            onPress={() =>
              set(PhotoQueueActions.setCategory(id === queue.categoryId ? undefined : id))
            }
          />
        ))}
        <Chip
          title={t('moreCategories')}
          onPress={() => choose('category', queue.categoryId, PhotoQueueActions.setCategory)}
        />
      </ChipRow>
      <Touchable
        label={place && `${t('common:labels.location.one')}: ${place.name}`}
        onPress={() => choose('location', queue.locationId, PhotoQueueActions.setLocation)}
        style={styles.location}
      >
        <Glyph name="map-marker-outline" tone="accent" />
        <AppText tone={place ? 'text' : 'quiet'} style={styles.name}>
          {place?.name ?? t('chooseLocation')}
        </AppText>
        {!!place && place.id === lastPiece?.locationId && (
          <AppText variant="small" tone="quiet">
            {t('asLast')}
          </AppText>
        )}
      </Touchable>
    </>
  );
};

CarriedLabels.propTypes = { queue: PropTypes.object.isRequired, lastPiece: PropTypes.object };

const styles = StyleSheet.create({
  location: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.medium,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
});
