import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { RecordActions, TravelActions } from '../../actions';
import { useEditGuard, useTask, useTextScale } from '../../hooks';
import { selectTravelList } from '../../selectors';
import {
  ActionButton,
  AddButton,
  AppText,
  EmptyState,
  IconAction,
  RowList,
  useDialogs,
} from '../../widgets';
import { ROUTES } from '../routes';
import { PieceRow, usePlaceOf, ViewActions } from '../shared';

// At this width, a row's two buttons stack to leave its name room.
const NARROW_WIDTH = 350;

const TravelRow = ({ piece, ...props }) => (
  <PieceRow piece={piece} subtitle={usePlaceOf(piece)} {...props} />
);

TravelRow.propTypes = { piece: PropTypes.object.isRequired };

export const TravelList = () => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { run } = useTask();
  const { menu } = useDialogs();
  const guard = useEditGuard();
  const edit = guard((action, notice) => run(action, { notice, mayOverlap: true }));
  const isNarrow = useWindowDimensions().width <= NARROW_WIDTH * useTextScale();
  const items = useSelector(selectTravelList);
  const packedCount = items.filter(item => item.packed).length;

  const takeAllOff = () =>
    edit(
      RecordActions.remove(
        'travelItem',
        items.map(({ id }) => id)
      ),
      t('travel.emptied')
    );
  const openMenu = () =>
    menu(t('views.travel'), [
      { label: t('travel.takeAllOff'), icon: 'bag-suitcase-off-outline', onPress: takeAllOff },
    ]);

  const renderRow = ({ item: { id, piece, packed }, index }) => (
    <TravelRow
      piece={piece}
      index={index}
      isChecked={packed}
      onPress={() => edit(TravelActions.setPacked(id, !packed))}
      accessory={
        <View style={!isNarrow && styles.sideBySide}>
          <IconAction
            icon="information-outline"
            tone="quiet"
            label={t('travel.open', { name: piece.name })}
            onPress={() => navigation.navigate(ROUTES.piece, { id })}
          />
          <IconAction
            icon="close"
            tone="quiet"
            label={t('common:removeNamed', { name: piece.name })}
            onPress={() =>
              edit(TravelActions.remove(id), t('travel.removed', { name: piece.name }))
            }
          />
        </View>
      }
    />
  );

  return (
    <>
      {items.length > 0 && (
        <ViewActions>
          <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
        </ViewActions>
      )}
      <RowList
        controls={
          items.length > 0 && (
            <View style={styles.head}>
              <AppText variant="heading">
                {t('travel.packed', { packed: packedCount, total: items.length })}
              </AppText>
              <ActionButton
                isFlush
                variant="plain"
                title={t('travel.clearPacked')}
                isDisabled={packedCount === 0}
                onPress={() => edit(TravelActions.clearPacked(), t('travel.cleared'))}
              />
            </View>
          )
        }
        rows={items}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="bag-suitcase-outline"
            title={t('travel.empty')}
            message={t('travel.emptyHint')}
          />
        }
      />
      <AddButton
        label={t('travel.add')}
        onPress={guard(() => navigation.navigate(ROUTES.travelPicker))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
