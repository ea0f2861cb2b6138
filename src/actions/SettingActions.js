import { CURRENCY_FIELD, inNewCurrency, withCorrectedCurrency } from '../records';
import {
  selectAllRecords,
  selectCurrency,
  selectCurrencySetting,
  selectJewelryView,
} from '../selectors';
import { commitForm, storeBatch } from '../store';

const REQUIRED_FIELDS = [{ ...CURRENCY_FIELD, isRequired: true }];

/** Relabels every amount, and converts none. Those already in that currency stop being foreign. */
const setCurrency = code =>
  commitForm(REQUIRED_FIELDS, { values: { currency: code } }, (state, { currency }) => {
    const change = { from: selectCurrency(state), to: currency, isMislabelled: true };
    return [
      withCorrectedCurrency(selectCurrencySetting(state), currency),
      ...selectAllRecords(state).flatMap(record => {
        const next = inNewCurrency(record, change);
        return next === record ? [] : next;
      }),
    ];
  });

const hideAmounts = areAmountsHidden => storeBatch({ local: { areAmountsHidden } });

const rememberJewelryView = change =>
  storeBatch(state => ({ local: { jewelryView: { ...selectJewelryView(state), ...change } } }));

export const SettingActions = { setCurrency, hideAmounts, rememberJewelryView };
