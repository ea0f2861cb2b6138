import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SettingActions } from '../../actions';
import { useEditGuard, useTask } from '../../hooks';
import { selectCurrency } from '../../selectors';
import { MenuRow } from '../../widgets';
import { useCurrencyChooser } from '../shared';

export const CurrencyRow = () => {
  const { t } = useTranslation('more');
  const chooseCurrency = useCurrencyChooser();
  const { run } = useTask();
  const guard = useEditGuard();
  const current = useSelector(selectCurrency);
  const title = t('fields:labels.currency');

  const onPress = guard(async () => {
    const code = await chooseCurrency({ title, message: t('currency.hint'), current });
    if (code && code !== current) {
      await run(SettingActions.setCurrency(code), { notice: t('currency.changed') });
    }
  });

  return <MenuRow icon="cash-multiple" title={title} value={current} onPress={onPress} />;
};
