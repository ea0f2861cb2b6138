const { Platform } = require('react-native');

const { nativeError, state } = require('../state');

const RNKeychainManager = {
  getConstants: () => ({}),
  getGenericPasswordForOptions: async ({ service }) => {
    if (state.keychain.failsToRead) throw nativeError('E_STORAGE_ACCESS_ERROR');
    return state.keychain.entries.get(service) ?? false;
  },
  setGenericPasswordForOptions: async ({ service, accessible, storage }, username, password) => {
    state.keychain.entries.set(service, { service, accessible, storage, username, password });
    return { service, storage };
  },
  resetGenericPasswordForOptions: async ({ service }) => {
    state.keychain.entries.delete(service);
    return true;
  },
};

const canCheck = ({ allowDeviceCredentials }) =>
  state.biometrics.enrolled || (allowDeviceCredentials && state.biometrics.hasPasscode);

const ReactNativeBiometrics = {
  isSensorAvailable: async options => ({ available: canCheck(options) }),
  simplePrompt: async options => {
    state.biometrics.prompts.push(options.promptMessage);
    const answer = await state.biometrics.answer;
    if (answer === 'failed' || !canCheck(options)) {
      throw nativeError(Platform.OS === 'ios' ? 'biometric_error' : 'Too many attempts.');
    }
    return { success: answer === 'passed' };
  },
};

const RNPermissions = {
  check: async () => state.camera,
  request: async () => state.camera,
  openSettings: async () => {
    state.settingsOpened += 1;
  },
};

module.exports = { ReactNativeBiometrics, RNKeychainManager, RNPermissions };
