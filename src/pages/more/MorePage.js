import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DeviceActions } from '../../actions';
import { LABEL_TYPES } from '../../records';
import { selectShownConflicts, selectRecentlyDeleted } from '../../selectors';
import { AppText, MenuRow, ScrollBody, SectionCard } from '../../widgets';
import { BackupRows } from '../backup';
import { SheetRows } from '../csv';
import { ROUTES } from '../routes';
import { Page } from '../shared';
import { CurrencyRow } from './CurrencyRow';
import { HideAmountsRow } from './HideAmountsRow';
import { SupportRow } from './SupportRow';

const LABEL_ICONS = {
  category: 'shape-outline',
  location: 'map-marker-outline',
  collection: 'folder-outline',
};

export const MorePage = () => {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const deletedCount = useSelector(selectRecentlyDeleted).length;
  const conflictCount = useSelector(state => selectShownConflicts(state).length);

  const link = (icon, title, route, { params, value } = {}) => (
    <MenuRow
      key={title}
      {...{ icon, title, value }}
      endIcon="chevron-right"
      onPress={() => navigation.navigate(route, params)}
    />
  );

  return (
    <Page title={t('title')}>
      <ScrollBody>
        <SectionCard title={t('sections.files')}>
          <SheetRows />
          {link('file-document-outline', t('jewelry:insuranceReport'), ROUTES.insuranceReport)}
          <BackupRows />
        </SectionCard>
        <SectionCard title={t('sections.organize')}>
          {LABEL_TYPES.map(type =>
            link(LABEL_ICONS[type], t(`common:labels.${type}.many`), ROUTES.labels, {
              params: { type },
            })
          )}
          <CurrencyRow />
          {link('delete-restore', t('deleted:title'), ROUTES.recentlyDeleted, {
            value: deletedCount > 0 ? String(deletedCount) : undefined,
          })}
        </SectionCard>
        <SectionCard title={t('sections.app')}>
          {link('lock-outline', t('security'), ROUTES.security)}
          <HideAmountsRow />
          {link('cloud-outline', t('sync'), ROUTES.sync, {
            value: conflictCount > 0 ? t('toReview', { count: conflictCount }) : undefined,
          })}
          {link('card-account-details-star-outline', t('subscription'), ROUTES.subscription)}
        </SectionCard>
        <SectionCard title={t('sections.support')}>
          <SupportRow />
        </SectionCard>
        <AppText variant="small" tone="quiet" isCentered>
          {t('about', { version: dispatch(DeviceActions.appVersion()) })}
        </AppText>
      </ScrollBody>
    </Page>
  );
};
