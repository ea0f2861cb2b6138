import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { RecordActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useEditGuard, useMoney, useShare } from '../../hooks';
import { coverOf, pieceFromWish } from '../../records';
import { selectToday } from '../../selectors';
import { joinParts } from '../../utilities';
import { ActionButton, AppText, IconAction, ItemRow, SectionCard } from '../../widgets';
import { ROUTES } from '../routes';
import { pictureOf, useDeleteRecord } from '../shared';

export const WishCard = ({ wish }) => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const money = useMoney();
  const share = useShare();
  const guard = useEditGuard();
  const deleteRecord = useDeleteRecord();
  const today = useSelector(selectToday);
  const { id, name, designer, store, price, linkText, notes } = wish;

  // Her notes are private, and stay out.
  const summary = [
    t('wish.shareTitle', { name }),
    joinParts(designer, store, money(price)),
    linkText,
  ];
  const onShare = () =>
    share({ message: summary.filter(Boolean).join('\n'), photoName: coverOf(wish) });
  const onBought = guard(() =>
    navigation.navigate(ROUTES.pieceForm, { prefill: pieceFromWish(wish, today), wishId: id })
  );
  const onDelete = () => deleteRecord({ name, action: RecordActions.remove('wishItem', id) });

  return (
    <View style={styles.card}>
      <SectionCard>
        <ItemRow
          isInCard
          picture={pictureOf(wish)}
          title={name}
          subtitle={joinParts(designer, store)}
          figure={money(price)}
          caption={t(`wish.priority.${wish.priority}`)}
          onPress={guard(() => navigation.navigate(ROUTES.wishForm, { id }))}
        />
        {!!(linkText || notes) && (
          <AppText selectable variant="small" tone="quiet" style={styles.notes}>
            {[linkText, notes].filter(Boolean).join('\n')}
          </AppText>
        )}
        <View style={styles.actions}>
          <ActionButton
            variant="plain"
            icon="check"
            title={t('wish.bought')}
            accessibilityHint={name}
            onPress={onBought}
          />
          <ActionButton
            variant="plain"
            icon="share-variant-outline"
            title={t('common:share')}
            accessibilityHint={name}
            onPress={onShare}
          />
          <View style={styles.end}>
            <IconAction
              icon="delete-outline"
              tone="quiet"
              label={t('common:deleteNamed', { name })}
              onPress={onDelete}
            />
          </View>
        </View>
      </SectionCard>
    </View>
  );
};

WishCard.propTypes = { wish: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.large, paddingBottom: SPACE.medium },
  notes: { paddingHorizontal: SPACE.medium },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  end: { marginLeft: 'auto' },
});
