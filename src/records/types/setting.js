export const CURRENCY_FIELD = { key: 'currency', kind: 'currency', isBookkeeping: true };

export const SETTING_FIELDS = [
  CURRENCY_FIELD,
  // The currencies of collections that were merged into this one, whose amounts stay foreign.
  { key: 'foreignCurrencies', kind: 'textList', isBookkeeping: true },
  // The user's answers to an import's questions. A row's id is the hash of its question.
  {
    key: 'importAnswers',
    kind: 'rows',
    fields: [{ key: 'answer', kind: 'text' }],
    isBookkeeping: true,
  },
];

export const CURRENCY_SETTING_ID = 'currency';

export const IMPORT_ANSWERS_SETTING_ID = 'importAnswers';

export const currencySetting = currency => ({ type: 'setting', id: CURRENCY_SETTING_ID, currency });

/**
 * How the collection's currency changed from `from`. With `isMislabelled` the user corrected it, and
 * amounts keep their numbers. Otherwise two collections were merged, and they became foreign amounts.
 */
export const currencyChangeFrom = (from, { currency: to, foreignCurrencies = [] }) => ({
  from,
  to,
  isMislabelled: !foreignCurrencies.includes(from),
});

/** A correction relabels the amounts on every device, so neither currency counts as foreign. */
export const withCorrectedCurrency = (setting, currency) => {
  const others = setting.foreignCurrencies?.filter(
    code => code !== currency && code !== setting.currency
  );
  return { ...setting, currency, foreignCurrencies: others?.length > 0 ? others : undefined };
};
