import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SettingActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { selectCurrency } from '../../selectors';
import { MenuRow, useDialogs } from '../../widgets';
import { useSubmit } from '../shared';

export const CurrencyRow = () => {
  const { t } = useTranslation('more');
  const { prompt } = useDialogs();
  const { notify } = useFeedback();
  const submit = useSubmit();
  const guard = useEditGuard();
  const currency = useSelector(selectCurrency);

  const onPress = guard(async () => {
    const result = await prompt({
      title: t('fields:labels.currency'),
      message: t('currency.hint'),
      label: t('currency.code'),
      initialText: currency,
      input: { autoCapitalize: 'characters', autoCorrect: false },
      submit: code => submit(SettingActions.setCurrency(code)),
    });
    if (result?.changes.length > 0) notify(t('currency.changed'), result.changes);
  });

  return (
    <MenuRow
      icon="cash-multiple"
      title={t('fields:labels.currency')}
      value={currency}
      onPress={onPress}
    />
  );
};
