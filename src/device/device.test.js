import { Platform } from 'react-native';

import { phone } from '../../test/setup/phone';
import { wait } from '../utilities';
import { createDevice } from '.';
import { hashing as browserHashing } from './hashing.web';

const device = createDevice();

test('the database outlives a relaunch, and its open transaction does not', async () => {
  const first = await device.openDatabase();
  await first.execute('CREATE TABLE piece (name TEXT)');
  await first.execute("INSERT INTO piece VALUES ('saved')");
  await first.execute('BEGIN');
  await first.execute("INSERT INTO piece VALUES ('half saved')");
  const second = await createDevice().openDatabase();
  expect((await second.execute('SELECT name FROM piece')).rows).toEqual([{ name: 'saved' }]);
});

test('the database needs no temporary folder', async () => {
  const connection = await device.openDatabase();
  const IN_MEMORY = 2;
  expect((await connection.execute('PRAGMA temp_store')).rows).toEqual([{ temp_store: IN_MEMORY }]);
});

test('flags hold JSON', async () => {
  expect(await device.flags.read('view')).toBeNull();
  await device.flags.write('view', { grid: false });
  expect(await device.flags.read('view')).toEqual({ grid: false });
  await device.flags.remove('view');
  expect(await device.flags.read('view')).toBeNull();
});

test('secrets stay on this device, and a read error is not "absent"', async () => {
  await device.secrets.write('hash', 'abc');
  await device.secrets.write('tries', '2');
  await device.secrets.remove('tries');
  expect(await device.secrets.read('hash')).toBe('abc');
  expect(await device.secrets.read('tries')).toBeNull();
  expect([...phone.keychain.entries.values()][0].accessible).toMatch(/ThisDeviceOnly$/);
  phone.keychain.failsToRead = true;
  await expect(device.secrets.read('hash')).rejects.toThrow();
});

describe.each([
  ['phone', device.hashing],
  ['browser', browserHashing],
])('hashing in the %s', (_, hashing) => {
  test('scrypt gives the vector of RFC 7914', async () => {
    expect(await hashing.scrypt('password', 'NaCl', { N: 1024, r: 8, p: 16 })).toBe(
      'fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162'
    );
  });

  test('sha256 takes text or part of a buffer', () => {
    const abc = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
    expect(hashing.sha256('abc')).toBe(abc);
    expect(hashing.sha256(Uint8Array.of(0, 97, 98, 99).subarray(1))).toBe(abc);
  });
});

test('scrypt is not held to the default memory cap', async () => {
  expect(await device.hashing.scrypt('abcd', 'salt', { N: 2 ** 15, r: 8, p: 1 })).toHaveLength(64);
});

test.each(['passed', 'cancelled', 'failed'])('a biometric prompt can end %s', async answer => {
  phone.biometrics.answer = answer;
  expect(await device.biometrics.prompt('Unlock')).toBe(answer);
  expect(await device.biometrics.checkOwner('Reset')).toBe(answer);
  expect(phone.biometrics.prompts).toEqual(['Unlock', 'Reset']);
});

test('the passcode proves the owner where no finger is enrolled', async () => {
  phone.biometrics.enrolled = false;
  expect(await device.biometrics.isAvailable()).toBe(false);
  expect(await device.biometrics.checkOwner('Reset')).toBe('passed');
  phone.biometrics.hasPasscode = false;
  expect(await device.biometrics.checkOwner('Reset')).toBe('impossible');
});

test('presence reports leaving and coming back, but not Face ID', () => {
  const places = [];
  const stop = device.presence.subscribe(place => places.push(place));
  phone.interrupt();
  phone.leave();
  phone.comeBack();
  stop();
  phone.leave();
  expect(places).toEqual(['background', 'foreground']);
});

test('timers stop once she has left, but for work that is kept running', async () => {
  const onTimer = jest.fn();
  const { setTimeout: outsideTheApp } = global;
  phone.leave();
  setTimeout(onTimer);
  await new Promise(resolve => {
    outsideTheApp(resolve, 5);
  });
  expect(onTimer).not.toHaveBeenCalled();

  const failing = device.presence.keepRunning(() => Promise.reject(new Error('Offline')));
  const longer = device.presence.keepRunning(() => wait(5).then(() => 'sent'));
  await expect(failing).rejects.toThrow('Offline');
  expect(await longer).toBe('sent');
  await new Promise(resolve => {
    outsideTheApp(resolve);
  });
  expect(phone.backgroundTasks.size).toBe(0);
});

test.each([
  ['en-US', 'MDY', 0],
  ['en-GB', 'DMY', 1],
  ['de-DE', 'DMY', 1],
  ['ja-JP', 'YMD', 0],
  ['zh-Hans-CN', 'YMD', 1],
  ['th-TH', 'DMY', 0],
  ['ar-EG', 'DMY', 6],
  ['fa-IR', 'YMD', 6],
])('%s writes dates %s and starts the week on day %i', (tag, dateOrder, firstWeekday) => {
  phone.setRegion({ tag });
  expect(createDevice().locale).toMatchObject({ tag, dateOrder, firstWeekday });
});

test('numbers follow the phone’s settings', () => {
  phone.setRegion({ tag: 'de-DE', currency: 'EUR', decimalMark: ',', isMetric: true });
  expect(createDevice().locale).toMatchObject({
    currency: 'EUR',
    decimalMark: ',',
    lengthUnit: 'cm',
  });
});

describe('sharing', () => {
  test('text goes with its photo, or alone when the photo is missing', async () => {
    await device.photos.writeBytes('a.jpg', phone.picture(3, 4));
    expect(await device.sharing.text({ message: 'Ring', photoNames: ['a.jpg'] })).toBe('shared');
    expect(await device.sharing.text({ message: 'Pin', photoNames: ['b.jpg'] })).toBe('shared');
    expect(phone.shared[0]).toMatchObject({ message: 'Ring', bytes: phone.picture(3, 4) });
    expect(phone.shared[1]).toEqual({ message: 'Pin' });
    phone.nextShare('cancelled');
    expect(await device.sharing.text({ message: 'Ring' })).toBe('cancelled');
  });

  test('text stays text in a mail link', async () => {
    const letter = { to: 'help@example.com', subject: 'A&cc=b?', body: '100%\n#2' };
    expect(await device.sharing.mail(letter)).toBe(true);
    expect(phone.openedUrls).toEqual([
      'mailto:help@example.com?subject=A%26cc%3Db%3F&body=100%25%0D%0A%232',
    ]);
    phone.removeMailApp();
    expect(await device.sharing.mail(letter)).toBe(false);
  });

  test('a letter takes its file along', async () => {
    const attachment = { name: 'log.txt', text: 'Disk full' };
    const letter = { to: 'help@example.com', subject: 'Help', body: 'Hello', attachment };
    expect(await device.sharing.mail(letter)).toBe(true);
    expect(phone.shared).toMatchObject([{ email: letter.to, subject: 'Help', ...attachment }]);
  });

  test('a paper opens in the viewer, or says why not', async () => {
    await device.photos.writeBytes('a.pdf', Buffer.from('%PDF-1.4'));
    await device.sharing.view('a.pdf', 'Receipt');
    expect(phone.viewed).toMatchObject([{ type: 'application/pdf', title: 'Receipt' }]);
    await expect(device.sharing.view('b.pdf')).rejects.toThrow('paperMissing');
    phone.removeViewer();
    await expect(device.sharing.view('a.pdf')).rejects.toThrow('noViewer');
  });

  // Android's sheets are activities of their own, and close when the app is opened again.
  if (Platform.OS === 'ios')
    test('an open sheet closes for the lock', async () => {
      phone.nextShare('open');
      const sharing = device.sharing.text({ message: 'Ring' });
      while (phone.sheets.size === 0) await wait(1);
      device.presence.dismissSheets();
      expect([await sharing, phone.sheets.size]).toEqual(['cancelled', 0]);
    });

  test('opens the system settings', async () => {
    await device.sharing.openSettings();
    expect(phone.settingsOpened).toBe(1);
  });
});
