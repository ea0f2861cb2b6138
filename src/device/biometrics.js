import Biometrics from 'react-native-biometrics';

const sensor = new Biometrics();
const sensorOrPasscode = new Biometrics({ allowDeviceCredentials: true });

const isSetUp = check =>
  check.isSensorAvailable().then(
    ({ available }) => available,
    () => false
  );

// A lockout and a cancel by the system both reject, with no code that tells them apart.
const ask = (check, promptMessage) =>
  check.simplePrompt({ promptMessage }).then(
    ({ success }) => (success ? 'passed' : 'cancelled'),
    () => 'failed'
  );

export const biometrics = {
  isAvailable: () => isSetUp(sensor),
  prompt: message => ask(sensor, message),
  checkOwner: async message =>
    (await isSetUp(sensorOrPasscode)) ? ask(sensorOrPasscode, message) : 'impossible',
};
