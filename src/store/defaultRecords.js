import { asDefault, builtInCategories, currencySetting } from '../records';

/** The records that every new or reset database starts with. */
export const defaultRecordsFor = device =>
  [...builtInCategories(), currencySetting(device.locale.currency)].map(asDefault);
