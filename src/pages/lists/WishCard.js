import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { lineAbove, SPACE, themedStyles } from '../../globalStyles';
import { useAmount } from '../../hooks';
import { joinParts } from '../../utilities';
import { ActionButton, AppText, ItemRow, SectionCard } from '../../widgets';
import { ROUTES } from '../routes';
import { pictureOf } from '../shared';
import { useWishActions } from './useWishActions';
import { webAddressIn } from './webAddressIn';
import { WishLink } from './WishLink';
import { WishMenu } from './WishMenu';

const USUAL_PRIORITY = 2;

export const WishCard = ({ wish }) => {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const navigation = useNavigation();
  const amount = useAmount();
  const { onShare, onBought, onDelete } = useWishActions(wish, { open: navigation.navigate });
  const { id, name, designer, store, linkText, notes } = wish;
  const address = webAddressIn(linkText);
  const remarks = joinParts(!address && linkText, notes);

  return (
    <View style={styles.card}>
      <SectionCard>
        <ItemRow
          isInCard
          picture={pictureOf(wish)}
          title={name}
          subtitle={joinParts(designer, store)}
          figure={amount(wish, 'price')}
          caption={
            wish.priority === USUAL_PRIORITY ? undefined : t(`wish.priority.${wish.priority}`)
          }
          onPress={() => navigation.navigate(ROUTES.wish, { id })}
        />
        {!!remarks && (
          <AppText variant="small" tone="quiet" lines={2} style={styles.remarks}>
            {remarks}
          </AppText>
        )}
        {!!address && <WishLink address={address} />}
        <View style={styles.actions}>
          <ActionButton
            variant="plain"
            title={t('wish.bought')}
            accessibilityHint={name}
            onPress={onBought}
          />
          <ActionButton
            variant="plain"
            title={t('common:share')}
            accessibilityHint={name}
            onPress={onShare}
          />
          <View style={styles.end}>
            <WishMenu name={name} onDelete={onDelete} />
          </View>
        </View>
      </SectionCard>
    </View>
  );
};

WishCard.propTypes = { wish: PropTypes.object.isRequired };

const useStyles = themedStyles(colors => ({
  card: { paddingHorizontal: SPACE.large, paddingBottom: SPACE.regular },
  remarks: { paddingHorizontal: SPACE.regular, paddingBottom: SPACE.medium },
  actions: {
    ...lineAbove(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACE.regular - SPACE.medium,
  },
  end: { marginLeft: 'auto' },
}));
