import {
  copiesInNewCurrency,
  CURRENCY_FIELD,
  inNewCurrency,
  withCorrectedCurrency,
} from '../records';
import {
  selectAllRecords,
  selectConflicts,
  selectCurrency,
  selectCurrencySetting,
  selectJewelryView,
} from '../selectors';
import { commitForm, storeBatch } from '../store';

const REQUIRED_FIELDS = [{ ...CURRENCY_FIELD, isRequired: true }];

const correctCurrency = (state, { currency }) => {
  const change = { from: selectCurrency(state), to: currency, isMislabelled: true };
  const converted = selectAllRecords(state).flatMap(record => {
    const next = inNewCurrency(record, change);
    return next === record ? [] : next;
  });
  return {
    edits: [withCorrectedCurrency(selectCurrencySetting(state), currency), ...converted],
    keptConflicts: copiesInNewCurrency(selectConflicts(state), change),
  };
};

/**
 * Relabels the amounts in the collection's currency, and converts none. A foreign amount keeps its
 * currency, and counts in totals for as long as that is the collection's.
 */
const setCurrency = code =>
  commitForm(REQUIRED_FIELDS, { values: { currency: code } }, correctCurrency, {
    isIndirect: true,
  });

const hideAmounts = areAmountsHidden => storeBatch({ local: { areAmountsHidden } });

const rememberJewelryView = change =>
  storeBatch(state => ({ local: { jewelryView: { ...selectJewelryView(state), ...change } } }));

export const SettingActions = { setCurrency, hideAmounts, rememberJewelryView };
