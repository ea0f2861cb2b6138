import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { useAmount } from '../../hooks';
import { joinParts } from '../../utilities';
import { ActionButton, AppText, IconAction, ItemRow, SectionCard } from '../../widgets';
import { ROUTES } from '../routes';
import { pictureOf } from '../shared';
import { useWishActions } from './useWishActions';

export const WishCard = ({ wish }) => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const amount = useAmount();
  const { onShare, onBought, onDelete } = useWishActions(wish, { open: navigation.navigate });
  const { id, name, designer, store, linkText, notes } = wish;

  return (
    <View style={styles.card}>
      <SectionCard>
        <ItemRow
          isInCard
          picture={pictureOf(wish)}
          title={name}
          subtitle={joinParts(designer, store)}
          figure={amount(wish, 'price')}
          caption={t(`wish.priority.${wish.priority}`)}
          onPress={() => navigation.navigate(ROUTES.wish, { id })}
        />
        {!!linkText && (
          <AppText variant="small" tone="quiet" lines={1} style={styles.notes}>
            {linkText}
          </AppText>
        )}
        {!!notes && (
          <AppText variant="small" tone="quiet" lines={2} style={styles.notes}>
            {notes}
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
