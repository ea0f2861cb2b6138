import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SecurityActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectHasPassword, selectUsesBiometrics } from '../../selectors';
import { AppText, MenuRow, ScrollBody, SectionCard, SwitchRow } from '../../widgets';
import { ROUTES } from '../routes';
import { Page } from '../shared';

export const SecurityPage = () => {
  const { t } = useTranslation('lock');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { run } = useTask();
  const hasPassword = useSelector(selectHasPassword);
  const usesBiometrics = useSelector(selectUsesBiometrics);
  const [hasBiometrics, setHasBiometrics] = useState(true);

  useEffect(() => {
    dispatch(SecurityActions.hasBiometrics()).then(setHasBiometrics);
  }, [dispatch]);

  const begin = task => navigation.navigate(ROUTES.password, { task });
  const row = (task, icon) => (
    <MenuRow
      icon={icon}
      title={t(`tasks.${task}.title`)}
      endIcon="chevron-right"
      onPress={() => begin(task)}
    />
  );
  const obstacle = (!hasBiometrics && 'unavailable') || (!hasPassword && 'needPassword');

  return (
    <Page title={t('security.title')}>
      <ScrollBody>
        <AppText tone="quiet">{t(hasPassword ? 'security.on' : 'security.off')}</AppText>
        <SectionCard>
          {!hasPassword && row('set', 'lock-plus-outline')}
          {hasPassword && row('change', 'lock-reset')}
          {hasPassword && row('remove', 'lock-open-variant-outline')}
          <SwitchRow
            icon="fingerprint"
            title={t('biometrics.title')}
            isOn={usesBiometrics}
            isDisabled={!!obstacle && !usesBiometrics}
            onChange={isOn =>
              isOn ? begin('biometrics') : run(SecurityActions.disableBiometrics())
            }
          />
        </SectionCard>
        <AppText variant="small" tone="quiet">
          {t(`biometrics.${obstacle || 'detail'}`)}
        </AppText>
      </ScrollBody>
    </Page>
  );
};
