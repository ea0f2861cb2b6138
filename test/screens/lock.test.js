/** @alsoOnAndroid */
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { control, fill, openApp, settle, tap, text } from '../support/screenApp';
import { testOnIosOnly } from '../support/testOnIosOnly';

const PASSWORD = 'abcd12';
const RING = 'Emerald ring';
const ANYWHERE = { includeHiddenElements: true };

let uptime;
const services = { uptime: () => uptime };
beforeEach(() => {
  uptime = 0;
});

const choosePassword = async password => {
  await fill({ 'New password': password, 'Repeat new password': password });
  await tap('Save');
};
const enter = async (password, button = 'Unlock') => {
  await fill({ Password: password });
  await tap(button);
};
const stayAway = async seconds => {
  act(phone.leave);
  uptime += seconds * 1000;
  act(phone.comeBack);
  await settle();
};

const openSecurity = async () => {
  const relaunch = await openApp({ records: [aPiece('ring', { name: RING })], services });
  await tap('More');
  await tap('Security');
  return relaunch;
};
const openWithPassword = async () => {
  const relaunch = await openSecurity();
  await tap('Set password');
  await choosePassword(PASSWORD);
  await control('Change password');
  return relaunch;
};

test('acceptance check 7: a password has 4 to 10 characters, and locks the next launch', async () => {
  const relaunch = await openSecurity();
  expect(await control('Fingerprint or face unlock')).toBeDisabled();
  await tap('Set password');
  await choosePassword('abc');
  await text('That is too short. Use 4 to 10 characters.');
  await choosePassword('abcdefghijk');
  await text('That is too long. Use 4 to 10 characters.');
  await choosePassword(PASSWORD);
  await control('Change password');

  await relaunch();
  await text('Locked');
  expect(screen.queryByText(RING, ANYWHERE)).toBeNull();
  await enter(PASSWORD);
  await text(RING);
});

test('acceptance check 8: after a cancelled biometric prompt, the password unlocks', async () => {
  const relaunch = await openWithPassword();
  await tap('Fingerprint or face unlock');
  await enter(PASSWORD, 'Turn on');
  expect(await control('Fingerprint or face unlock')).toBeChecked();

  Object.assign(phone.biometrics, { answer: 'cancelled', prompts: [] });
  await relaunch();
  act(phone.interrupt);
  await stayAway(1);
  expect(phone.biometrics.prompts).toHaveLength(1);
  await enter(PASSWORD);
  await text(RING);

  phone.biometrics.answer = 'passed';
  await stayAway(60);
  expect(phone.biometrics.prompts).toHaveLength(2);
  await text(RING);
});

testOnIosOnly('the password is changed and removed with the current one', async () => {
  const relaunch = await openWithPassword();
  await tap('Change password');
  await fill({ 'Current password': PASSWORD });
  await choosePassword('new one');
  await tap('Remove password');
  await enter(PASSWORD, 'Remove');
  await text('That password is wrong.');
  await enter('new one', 'Remove');
  await control('Set password');

  await relaunch();
  await text(RING);
});

testOnIosOnly('five wrong tries bring a wait that counts down', async () => {
  const relaunch = await openWithPassword();
  await relaunch();
  for (let tries = 0; tries < 5; tries += 1) {
    await enter('nope');
    await text('That password is wrong.');
  }
  await text('Too many wrong tries. Try again in 30 seconds.');
  uptime += 29000;
  await relaunch();
  await text('Too many wrong tries. Try again in 1 second.');
  expect(await control('Unlock')).toBeDisabled();

  uptime += 1000;
  await waitFor(async () => expect(await control('Unlock')).toBeEnabled());
  await enter(PASSWORD);
  await text(RING);
});

testOnIosOnly('unlocking leads Home, but an unsaved form stays as it was', async () => {
  await openWithPassword();
  act(phone.leave);
  expect(screen.getByTestId('privacyCover')).toBeOnTheScreen();
  await stayAway(60);
  await enter(PASSWORD);
  await tap('Jewelry', 'Add jewelry');
  await fill({ Name: 'Garnet brooch' });
  phone.nextPhoto();
  await tap('Add photo', 'Take a photo');
  await control(/Photo 1/);

  await stayAway(90);
  expect(screen.queryByDisplayValue('Garnet brooch')).toBeNull();
  expect(screen.getByDisplayValue('Garnet brooch', ANYWHERE)).toBeOnTheScreen();
  await enter(PASSWORD);
  await control(/Photo 1/);
  expect(screen.getByDisplayValue('Garnet brooch')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button leaves the locked app, and does not reach the page beneath', async () => {
    await openWithPassword();
    await stayAway(60);
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await settle(600);
    expect(exitApp).toHaveBeenCalledTimes(1);
    exitApp.mockRestore();
    expect(screen.getByText('Change password', ANYWHERE)).toBeOnTheScreen();
  });
}

test('an unreadable keychain means locked, with Retry', async () => {
  const relaunch = await openWithPassword();
  phone.keychain.failsToRead = true;
  await relaunch();
  await tap('Retry');
  expect(screen.queryByText(RING, ANYWHERE)).toBeNull();

  phone.keychain.failsToRead = false;
  await tap('Retry');
  await enter(PASSWORD);
  await text(RING);
});

test('a restored phone checks its owner, then asks for a new password', async () => {
  const relaunch = await openWithPassword();
  phone.keychain.entries.clear();
  await relaunch();
  await tap('Continue');
  await text('Choose a new password');
  expect(screen.queryByText(RING, ANYWHERE)).toBeNull();
  await choosePassword('new one');
  await text(RING);
});

test('Reset takes the typed word and the owner of the phone', async () => {
  await openWithPassword();
  await stayAway(60);
  await tap('Forgot password? Reset', 'Reset');
  await text('Type the word RESET to go on.');

  Object.assign(phone.biometrics, { enrolled: false, hasPasscode: false });
  await fill({ 'Type RESET to confirm': 'RESET' });
  await tap('Reset');
  await text(/Set up a screen lock/);

  Object.assign(phone.biometrics, { enrolled: true, hasPasscode: true });
  await tap('Reset');
  await text(/No jewelry yet/);
  expect(screen.queryByText(RING, ANYWHERE)).toBeNull();
});
