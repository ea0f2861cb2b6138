import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useEditGuard } from '../../hooks';
import { selectWishList } from '../../selectors';
import { AddButton, EmptyState, RowList } from '../../widgets';
import { ROUTES } from '../routes';
import { WishCard } from './WishCard';

const renderRow = ({ item }) => <WishCard wish={item} />;

export const WishList = () => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const wishes = useSelector(selectWishList);
  return (
    <>
      <RowList
        rows={wishes}
        renderRow={renderRow}
        empty={
          <EmptyState icon="heart-outline" title={t('wish.empty')} message={t('wish.emptyHint')} />
        }
      />
      <AddButton
        label={t('wish.add')}
        onPress={guard(() => navigation.navigate(ROUTES.wishForm))}
      />
    </>
  );
};
