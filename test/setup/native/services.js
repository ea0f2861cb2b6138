const { nativeError, state } = require('../state');

const countryCode = () => state.region.tag.split('-').at(-1);

const RNLocalize = {
  getCountry: countryCode,
  getCurrencies: () => [state.region.currency],
  getLocales: () => {
    const { tag } = state.region;
    return [{ languageTag: tag, languageCode: tag.split('-')[0], countryCode: countryCode() }];
  },
  getNumberFormatSettings: () => ({ decimalSeparator: state.region.decimalMark }),
  usesMetricSystem: () => state.region.isMetric,
};

const asyncStorage = {
  getItem: async key => state.storage.get(key) ?? null,
  setItem: async (key, text) => {
    state.storage.set(key, text);
  },
  removeItem: async key => {
    state.storage.delete(key);
  },
  getAllKeys: async () => [...state.storage.keys()],
  clear: async () => state.storage.clear(),
};

// The test phone is signed out of both clouds and cannot print. Tests of those bring their own.
const refuse = code => async () => {
  throw nativeError(code);
};

const CloudStorageCloudKit = {
  isCloudAvailable: async () => false,
  onCloudAvailabilityChanged: () => ({ remove: () => {} }),
  listFiles: refuse('ERR_DIRECTORY_NOT_FOUND'),
};

const RNGoogleSignin = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' }),
  configure: async () => {},
  playServicesAvailable: async () => true,
  hasPreviousSignIn: () => false,
  getCurrentUser: () => null,
  signIn: refuse('12501'),
  signInSilently: refuse('4'),
  getTokens: refuse('getTokens'),
};

const HtmlToPdf = { convert: refuse('EUNSPECIFIED') };

module.exports = { asyncStorage, CloudStorageCloudKit, HtmlToPdf, RNGoogleSignin, RNLocalize };
