import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SecurityActions } from '../../actions';
import { useFeedback } from '../../hooks';
import { AppText, ScrollBody } from '../../widgets';
import { Page } from '../shared';
import { SecretForm } from './SecretForm';

const TASKS = {
  set: { fields: ['password', 'repeat'], action: SecurityActions.savePassword },
  change: { fields: ['current', 'password', 'repeat'], action: SecurityActions.savePassword },
  remove: { fields: ['current'], action: SecurityActions.removePassword },
  biometrics: { fields: ['current'], action: SecurityActions.enableBiometrics },
};

/** The route's `task` is a key of `TASKS`. */
export const PasswordPage = () => {
  const { t } = useTranslation('lock');
  const navigation = useNavigation();
  const { task } = useRoute().params;
  const { notify } = useFeedback();

  const onDone = () => {
    notify(t(`tasks.${task}.done`));
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Page title={t(`tasks.${task}.title`)}>
      <ScrollBody>
        <AppText tone="quiet">{t(`tasks.${task}.message`)}</AppText>
        <SecretForm {...TASKS[task]} submitTitle={t(`tasks.${task}.submit`)} onDone={onDone} />
      </ScrollBody>
    </Page>
  );
};
