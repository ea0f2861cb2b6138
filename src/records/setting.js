export const CURRENCY_FIELD = { key: 'currency', kind: 'currency', isBookkeeping: true };

export const SETTING_FIELDS = [
  CURRENCY_FIELD,
  // The currencies of collections that were merged into this one, whose amounts stay foreign.
  { key: 'foreignCurrencies', kind: 'textList', isBookkeeping: true },
];

export const CURRENCY_SETTING_ID = 'currency';

export const currencySetting = currency => ({ type: 'setting', id: CURRENCY_SETTING_ID, currency });

/** A correction relabels the amounts on every device, so neither currency counts as foreign. */
export const withCorrectedCurrency = (setting, currency) => {
  const others = setting.foreignCurrencies?.filter(
    code => code !== currency && code !== setting.currency
  );
  return { ...setting, currency, foreignCurrencies: others?.length > 0 ? others : undefined };
};
