import { SETTING_FIELDS } from '../records';
import { selectCurrencySetting } from '../selectors';
import { commitForm, storeLocal } from './commitEdits';

const REQUIRED_FIELDS = SETTING_FIELDS.map(field => ({ ...field, isRequired: true }));

/** Relabels every amount, and converts none. */
const setCurrency = code =>
  commitForm(REQUIRED_FIELDS, { values: { currency: code } }, (state, changes) => [
    { ...selectCurrencySetting(state), ...changes },
  ]);

const rememberJewelryView = jewelryView => storeLocal({ jewelryView });

export const SettingActions = { setCurrency, rememberJewelryView };
