import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DeviceActions } from '../../actions';
import { useFeedback } from '../../hooks';
import { SUPPORT_ADDRESS } from '../../utilities';
import { FactRow, MenuRow } from '../../widgets';

export const SupportRow = () => {
  const { t } = useTranslation('more');
  const { attempt } = useFeedback();
  const [isAddressShown, setIsAddressShown] = useState(false);

  const onPress = async () => {
    const hasOpened = await attempt(DeviceActions.writeToSupport());
    // A browser cannot tell whether a mail app answered.
    setIsAddressShown(!hasOpened || Platform.OS === 'web');
  };

  return (
    <>
      <MenuRow icon="email-outline" title={t('support.write')} onPress={onPress} />
      {isAddressShown && <FactRow label={t('support.noMailApp')} value={SUPPORT_ADDRESS} />}
    </>
  );
};
