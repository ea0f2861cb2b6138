import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../localization';
import { useDialogs } from '../../widgets';

const EXAMPLE_HUNDREDTHS = 25000;

/** Asks about a `clash` from `alignCurrencies`. Resolves to its `answer`, or undefined on cancel. */
export const useCurrencyQuestion = () => {
  const { t } = useTranslation('sync', { keyPrefix: 'currency' });
  const { choose } = useDialogs();

  return async ({ here, there, hereCount, thereCount }) => {
    const currency = await choose({
      title: t('question'),
      message: t('hint'),
      options: [
        { value: here, label: here, detail: t('here', { count: hereCount }) },
        { value: there, label: there, detail: t('there', { count: thereCount }) },
      ],
    });
    if (!currency) return undefined;
    const [other, otherCount] = currency === here ? [there, thereCount] : [here, hereCount];
    if (otherCount === 0) return { currency, isMislabelled: false };

    const [before, after] = [other, currency].map(code => formatMoney(EXAMPLE_HUNDREDTHS, code));
    const words = { currency, other, before, after };
    const way = await choose({
      title: t('otherQuestion', words),
      options: ['keep', 'relabel'].map(value => ({
        value,
        label: t(value, words),
        detail: t(`${value}Detail`, words),
      })),
    });
    return way && { currency, isMislabelled: way === 'relabel' };
  };
};
