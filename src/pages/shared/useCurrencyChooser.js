import { useTranslation } from 'react-i18next';

import { joinParts } from '../../utilities';
import { useDialogs } from '../../widgets';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR', 'CNY'];

/** `choose({ title, message, current })` resolves to a currency's code, or to nothing. */
export const useCurrencyChooser = () => {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  return ({ current, ...props }) => {
    const names = t('currencies', { returnObjects: true });
    const codes = new Set([current, ...COMMON_CODES, ...Object.keys(names)].filter(Boolean));
    const options = [...codes].map(code => ({
      value: code,
      label: joinParts(code, names[code]),
      isSelected: code === current,
    }));
    return choose({ ...props, options });
  };
};
