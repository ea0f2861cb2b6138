import { useTranslation } from 'react-i18next';
import { Button } from 'react-native';
import { useDispatch } from 'react-redux';

import { EntitlementActions } from '../../actions';

export const TrialButton = () => {
  const { t } = useTranslation('entitlement');
  const dispatch = useDispatch();
  return (
    <Button title={t('startTrial')} onPress={() => dispatch(EntitlementActions.startTrial())} />
  );
};
