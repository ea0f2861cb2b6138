import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectAnniversaries } from '../../../selectors';
import { MenuRow, SectionCard } from '../../../widgets';
import { ROUTES } from '../../routes';

export const AnniversariesLink = () => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const gifts = useSelector(selectAnniversaries);
  if (gifts.length === 0) return null;
  const { name } = gifts[0].piece;
  return (
    <SectionCard>
      <MenuRow
        icon="calendar-heart"
        title={t('anniversaries.title')}
        detail={
          gifts.length > 1 ? t('anniversaries.andMore', { name, count: gifts.length - 1 }) : name
        }
        endIcon="chevron-right"
        onPress={() => navigation.navigate(ROUTES.anniversaries)}
      />
    </SectionCard>
  );
};
