import { useTranslation } from 'react-i18next';

import { SettingActions } from '../../actions';
import { useAreAmountsHidden, useTask } from '../../hooks';
import { SwitchRow } from '../../widgets';

export const HideAmountsRow = () => {
  const { t } = useTranslation('piece');
  const { run } = useTask();
  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('money.hide')}
      detail={t('money.hideHint')}
      isOn={useAreAmountsHidden()}
      onChange={isHidden => run(SettingActions.hideAmounts(isHidden))}
    />
  );
};
