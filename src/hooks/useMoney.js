import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { formatMoney } from '../localization';
import { selectCurrency } from '../selectors';

/** `formatMoney` in the collection's currency; an unknown amount gives undefined. */
export const useMoney = () => {
  const currency = useSelector(selectCurrency);
  return useCallback(
    (hundredths, options) =>
      hundredths === undefined ? undefined : formatMoney(hundredths, currency, options),
    [currency]
  );
};
