import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { formatMoney, translate } from '../localization';
import { foreignKeyOf } from '../records';
import { selectAreAmountsHidden, selectCurrency, selectShowContext } from '../selectors';

export const useAreAmountsHidden = () => useSelector(selectAreAmountsHidden);

/**
 * `formatMoney` for screens, in the collection's currency unless `options.currency` names another.
 * An unknown amount gives undefined, and "Hide amounts" masks every other.
 */
export const useMoney = () => {
  const ownCurrency = useSelector(selectCurrency);
  const isHidden = useAreAmountsHidden();
  return useCallback(
    (hundredths, options) => {
      if (hundredths === undefined) return undefined;
      if (isHidden) return translate('piece:money.hidden');
      return formatMoney(hundredths, options?.currency ?? ownCurrency, options);
    },
    [ownCurrency, isHidden]
  );
};

/**
 * Shows a record's money field, whichever currency it is in. Where it is known in both a foreign
 * currency and the collection's, it shows the collection's, or both with `options.isFull`.
 */
export const useAmount = () => {
  const money = useMoney();
  const isHidden = useAreAmountsHidden();
  return useCallback(
    (record, key, options) => {
      const typed = record[foreignKeyOf(key)];
      const show = each => money(each?.amount, { ...options, currency: each?.currency });
      const [own, foreign] = [money(record[key], options), show(typed)];
      const equivalent = own ?? show(typed?.equivalent);
      return equivalent && foreign && options?.isFull && !isHidden
        ? translate('piece:money.both', { foreign, own: equivalent })
        : (own ?? foreign);
    },
    [money, isHidden]
  );
};

/** What `showValue` needs on a screen, where amounts may be hidden. */
export const useShowContext = () => {
  const money = useMoney();
  const showMoney = (hundredths, currency) => money(hundredths, { currency });
  return { ...useSelector(selectShowContext), showMoney };
};
