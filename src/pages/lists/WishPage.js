import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useAmount, useEditGuard, useRecord } from '../../hooks';
import { clipText } from '../../utilities';
import {
  ActionButton,
  AppText,
  ButtonRow,
  FactRow,
  IconAction,
  ScrollBody,
  SectionCard,
} from '../../widgets';
import { ROUTES } from '../routes';
import { GonePage, Page, PhotoBanner } from '../shared';
import { useWishActions } from './useWishActions';
import { webAddressIn } from './webAddressIn';
import { WishLink } from './WishLink';
import { WishMenu } from './WishMenu';

const LONGEST_LINK = 80;

const Wish = ({ wish }) => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const amount = useAmount();
  const guard = useEditGuard();
  // Buying ends the wish, so its form takes this page's place.
  const { onShare, onBought, onDelete } = useWishActions(wish, {
    open: navigation.replace,
    onDeleted: navigation.goBack,
  });
  const { id, name, designer, store, linkText, notes } = wish;
  const address = webAddressIn(linkText);
  const hasOtherWords = !address || /\s/.test(linkText);
  const facts = Object.entries({
    designer,
    store,
    price: amount(wish, 'price', { isFull: true }),
    priority: t(`fields:choices.priority.${wish.priority}`),
    linkText: hasOtherWords && linkText && clipText(linkText, LONGEST_LINK),
  }).filter(([, value]) => value);

  return (
    <Page
      actions={
        <>
          <IconAction
            icon="pencil-outline"
            label={t('common:edit')}
            onPress={guard(() => navigation.navigate(ROUTES.wishForm, { id }))}
          />
          <WishMenu name={name} onDelete={onDelete} />
        </>
      }
      footer={
        <ButtonRow>
          <ActionButton icon="share-variant-outline" title={t('common:share')} onPress={onShare} />
          <ActionButton variant="filled" icon="check" title={t('wish.bought')} onPress={onBought} />
        </ButtonRow>
      }
    >
      <ScrollBody top={<PhotoBanner record={wish} />}>
        <AppText role="heading" aria-level={1} variant="title">
          {name}
        </AppText>
        <SectionCard>
          {facts.map(([key, value]) => (
            <FactRow key={key} label={t(`fields:labels.${key}`)} value={value} />
          ))}
          {!!address && <WishLink address={address} />}
        </SectionCard>
        {!!notes && (
          <SectionCard isPadded title={t('fields:labels.notes')}>
            <AppText selectable>{notes}</AppText>
          </SectionCard>
        )}
      </ScrollBody>
    </Page>
  );
};

Wish.propTypes = { wish: PropTypes.object.isRequired };

/** A wish in full. Reading it needs no subscription. */
export const WishPage = () => {
  const { t } = useTranslation('lists');
  const wish = useRecord('wishItem', useRoute().params.id);
  return wish && !wish.deleted ? <Wish wish={wish} /> : <GonePage title={t('views.wish')} />;
};
