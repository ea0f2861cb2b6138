export const SETTING_FIELDS = [{ key: 'currency', kind: 'currency' }];

export const CURRENCY_SETTING_ID = 'currency';

export const currencySetting = currency => ({ type: 'setting', id: CURRENCY_SETTING_ID, currency });
