import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useTask } from '../../hooks';
import { selectLabels } from '../../selectors';
import { Chip, ChipRow } from '../../widgets';
import { useLabelChooser } from '../shared';

/** The new piece's category and location. What the user picks stays for the next piece. */
export const CarriedLabels = memo(({ photoId, categoryId, shownCategoryIds, locationId }) => {
  const { t } = useTranslation('photoQueue');
  const { category, location } = useSelector(selectLabels);
  const chooseLabel = useLabelChooser();
  const { run } = useTask();
  const place = location.byId.get(locationId);
  const usual = shownCategoryIds.filter(id => category.byId.has(id));
  // A category that the name proposes takes the last place, so that the other chips stay put.
  const shown =
    !categoryId || usual.includes(categoryId) ? usual : [...usual.slice(0, -1), categoryId];

  const setCategory = id => run(PhotoQueueActions.setCategory(id, photoId), { mayOverlap: true });
  const setLocation = id => run(PhotoQueueActions.setLocation(id), { mayOverlap: true });
  const choose = async (type, currentId, set) => {
    const answer = await chooseLabel(type, currentId);
    if (answer) set(answer.id);
  };

  return (
    <View style={styles.rows}>
      <ChipRow role="group" aria-label={t('common:labels.category.one')}>
        {shown.map(id => (
          <Chip
            key={id}
            role="checkbox"
            title={category.byId.get(id).name}
            isActive={id === categoryId}
            onPress={() => setCategory(id === categoryId ? undefined : id)}
          />
        ))}
        <Chip
          title={t('otherCategory')}
          onPress={() => choose('category', categoryId, setCategory)}
        />
      </ChipRow>
      <ChipRow>
        <Chip
          hasMenu
          title={place?.name ?? t('common:labels.location.one')}
          label={place ? `${t('common:labels.location.one')}: ${place.name}` : t('chooseLocation')}
          isActive={!!place}
          onPress={() => choose('location', locationId, setLocation)}
        />
      </ChipRow>
    </View>
  );
});

CarriedLabels.propTypes = {
  photoId: PropTypes.string.isRequired,
  categoryId: PropTypes.string,
  shownCategoryIds: PropTypes.array.isRequired,
  locationId: PropTypes.string,
};

const styles = StyleSheet.create({ rows: { paddingBottom: SPACE.medium } });
