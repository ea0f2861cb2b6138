import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEditGuard } from '../../hooks';
import { AddButton } from '../../widgets';
import { ROUTES } from '../routes';
import { ViewsPage } from '../shared';
import { LookCalendar } from './log/LookCalendar';
import { LookLog } from './log/LookLog';
import { WearRankings } from './wear/WearRankings';

const VIEWS = { list: LookLog, calendar: LookCalendar, wear: WearRankings };

export const LooksPage = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  return (
    <ViewsPage namespace="looks" views={VIEWS} hasAddButton>
      <AddButton label={t('add')} onPress={guard(() => navigation.navigate(ROUTES.lookForm))} />
    </ViewsPage>
  );
};
