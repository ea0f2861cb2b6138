import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { SupportActions } from '../../actions';
import { useTask } from '../../hooks';
import { SUPPORT_ADDRESS } from '../../utilities';
import { FactRow, MenuRow, SwitchRow } from '../../widgets';

export const SupportRow = () => {
  const { t } = useTranslation('problems');
  const dispatch = useDispatch();
  const task = useTask();
  const [hasErrors, setHasErrors] = useState(false);
  const [hasLog, setHasLog] = useState(false);

  useEffect(() => dispatch(SupportActions.watchErrors(setHasErrors)), [dispatch]);

  // A browser cannot tell whether a mail app answered.
  const isAddressShown = task.error || (task.isDone && (!task.value || Platform.OS === 'web'));

  return (
    <>
      <MenuRow
        icon="email-outline"
        title={t('support.write')}
        onPress={() => task.run(SupportActions.write({ hasLog }))}
      />
      {hasErrors && (
        <SwitchRow
          icon="text-box-outline"
          title={t('support.attachLog')}
          detail={t('support.logHint')}
          isOn={hasLog}
          onChange={setHasLog}
        />
      )}
      {!!isAddressShown && <FactRow label={t('support.noMailApp')} value={SUPPORT_ADDRESS} />}
    </>
  );
};
