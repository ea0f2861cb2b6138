import { CURRENCY_FIELD, relabelled, withCorrectedCurrency } from '../records';
import { selectAllRecords, selectCurrencySetting } from '../selectors';
import { commitForm } from './commitEdits';
import { storeLocal } from './storeBatch';

const REQUIRED_FIELDS = [{ ...CURRENCY_FIELD, isRequired: true }];

/** Relabels every amount, and converts none. Foreign ones in that currency become her own. */
const setCurrency = code =>
  commitForm(REQUIRED_FIELDS, { values: { currency: code } }, (state, { currency }) => [
    withCorrectedCurrency(selectCurrencySetting(state), currency),
    ...selectAllRecords(state).flatMap(record => {
      const next = relabelled(record, currency);
      return next === record ? [] : next;
    }),
  ]);

const hideAmounts = areAmountsHidden => storeLocal({ areAmountsHidden });

const rememberJewelryView = jewelryView => storeLocal({ jewelryView });

export const SettingActions = { setCurrency, hideAmounts, rememberJewelryView };
