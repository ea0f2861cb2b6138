/* eslint-disable import-x/order -- The native stand-ins must be in place before the libraries load. */
import { google, iCloud, setUpNativeClouds } from '../../../test/sync/nativeClouds';

import { Platform } from 'react-native';

import { phone } from '../../../test/setup/phone';
import { aPiece } from '../../../test/support/headlessApp';
import { startSyncedApp, syncInTurn } from '../../../test/sync/syncedApp';
import { SyncActions } from '../../actions';
import { presence } from '../presence';
import { createCloud } from '.';

const PHOTO = Uint8Array.of(255, 216, 0, 128, 255, 217);

setUpNativeClouds();

let a;
let b;

beforeEach(async () => {
  a = await startSyncedApp(createCloud());
  b = await startSyncedApp(createCloud());
  await a.device.photos.writeBytes('ring.jpg', PHOTO);
  await a.put(aPiece('ring', { name: 'Émeraude 💍', photos: [{ fileName: 'ring.jpg' }] }));
});

const expectRingOn = async app => {
  expect([app.phase(), app.find('jewelry', 'ring').name]).toEqual(['done', 'Émeraude 💍']);
  expect(await app.device.photos.readBytes('ring.jpg')).toEqual(PHOTO);
};

test('records and photos reach a second device, leaving no old or scratch files', async () => {
  await syncInTurn(a, b);
  await expectRingOn(b);

  await b.put(aPiece('ring', { name: 'Renamed' }));
  await syncInTurn(b, a);
  expect(a.find('jewelry', 'ring').name).toBe('Renamed');
  expect((await a.cloud.list()).filter(name => name.startsWith('state_'))).toHaveLength(4);
  expect(phone.files()).toEqual([]);
});

test('a missing file reads as null and is no error to remove', async () => {
  await a.cloud.isSignedIn();
  await a.cloud.remove('none.txt');
  expect(await a.cloud.readText('none.txt')).toBeNull();
  expect(await a.cloud.readBytes('photos/none.jpg')).toBeNull();
  expect(await a.cloud.list('photos')).toEqual([]);
});

test('an edit is sent although she leaves the app at once', async () => {
  a.device.presence = presence;
  const stopFollowing = a.dispatch(SyncActions.followPresence());
  phone.leave();
  await a.sync();
  stopFollowing();
  phone.comeBack();
  await b.sync();
  await expectRingOn(b);
  expect(phone.backgroundTasks.size).toBe(0);
}, 10000);

const testICloud = () => {
  test.each(['isSignedIn', 'hasContainer'])('sync is off unless iCloud %s', async need => {
    iCloud[need] = false;
    await a.sync();
    expect([a.phase(), iCloud.files.size]).toEqual(['off', 0]);
  });

  test('files that are not downloaded yet are asked for and read later', async () => {
    await a.sync();
    iCloud.notDownloaded = new Set(iCloud.files.keys());
    const download = () => iCloud.requested.forEach(path => iCloud.notDownloaded.delete(path));
    await b.sync();
    expect([b.phase(), b.find('jewelry', 'ring')]).toEqual(['waiting', undefined]);

    download();
    await b.sync();
    expect(b.report().photosWaiting).toBe(1);
    download();
    await b.sync();
    await expectRingOn(b);
  });

  test('a file that is only a placeholder can be removed', async () => {
    await a.cloud.writeText('old.txt', 'Old');
    iCloud.notDownloaded.add('/old.txt');
    await a.cloud.remove('old.txt');
    expect(await a.cloud.list()).toEqual([]);
  });

  test('a photo that cannot be copied here is reported as a download', async () => {
    await a.sync();
    iCloud.failsToCopy = true;
    await b.sync();
    expect(b.report().problem).toMatch('could not be fetched from iCloud');
  });

  test('a call that hangs is given up', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    iCloud.hangs = true;
    await Promise.all([a.sync(), jest.advanceTimersByTimeAsync(120000)]);
    jest.useRealTimers();
    expect(a.report().problem).toMatch('could not be reached');
  });
};

const testDrive = () => {
  const fileNamed = start => google.drive.files.find(file => file.name.startsWith(start));

  test('sync is off until she connects, and stays off if she cancels', async () => {
    Object.assign(google, { user: null, signInError: '12501' });
    await a.dispatch(SyncActions.connect());
    expect([a.phase(), google.drive.files]).toEqual(['off', []]);

    google.signInError = null;
    await a.dispatch(SyncActions.connect());
    expect(a.phase()).toBe('done');
  });

  test.each([
    [{ hasPlayServices: false }, 'noPlayServices'],
    [{ signInError: '10' }, 'cannotConnect'],
  ])('connecting with %j says why it failed', async (trouble, problem) => {
    Object.assign(google, trouble);
    await expect(a.dispatch(SyncActions.connect())).rejects.toThrow(problem);
  });

  test.each([{ isWithdrawn: true }, { user: { scopes: [] } }])(
    'sync is off with %j',
    async lack => {
      Object.assign(google, lack);
      await a.sync();
      expect([a.phase(), google.cachedToken]).toEqual(['off', null]);
    }
  );

  test.each(['list', 'readText', 'writeText', 'readBytes', 'writeBytes'])(
    'a token that expires before %s is renewed',
    async call => {
      await a.sync();
      google.drive.token = 'token-2';
      const content = call === 'writeBytes' ? PHOTO : 'Text';
      await a.cloud[call](call === 'list' ? undefined : fileNamed('account_').name, content);
      expect(google.cachedToken).toBe('token-2');
    }
  );

  test.each([
    [/./, 401, 'authError', 'off', 'Sign in'],
    [/./, 403, 'insufficientPermissions', 'off', 'Sign in'],
    [/./, 403, 'userRateLimitExceeded', 'failed', 'could not be reached'],
    [/./, 503, 'backendError', 'failed', 'could not be reached'],
    [/GET .*files\//, 500, 'backendError', 'failed', 'could not be reached'],
    [/POST .upload/, 403, 'storageQuotaExceeded', 'failed', 'Google Drive is full'],
    [/PATCH/, 403, 'storageQuotaExceeded', 'failed', 'Google Drive is full'],
    [/PATCH/, 403, 'userRateLimitExceeded', 'failed', 'could not be reached'],
    [/PATCH/, 403, 'insufficientPermissions', 'off', 'Sign in'],
    [/PATCH/, 401, 'authError', 'off', 'Sign in'],
  ])('%s refused with %i %s is named, and passes', async (test, status, reason, phase, words) => {
    google.drive.refuse(test, status, reason);
    await a.sync();
    expect([a.phase(), a.report().problem]).toEqual([phase, expect.stringContaining(words)]);

    google.drive.recover();
    await syncInTurn(a, b);
    await expectRingOn(b);
  });

  test('the empty file that a failed upload leaves is not taken for the photo', async () => {
    google.drive.refuse(/PATCH/, 502, 'backendError');
    await syncInTurn(a, b);
    expect([fileNamed('ring.').content.length, await b.device.photos.list()]).toEqual([0, []]);

    google.drive.recover();
    await syncInTurn(await a.relaunch(), b);
    await expectRingOn(b);
  });

  test('duplicate files do no harm', async () => {
    await a.sync();
    [...google.drive.files].forEach(file => google.drive.add(file, file.content));
    google.drive.files.reverse();
    await a.put(aPiece('cuff'));
    await syncInTurn(await a.relaunch(), b);
    await expectRingOn(b);
    expect(b.find('jewelry', 'cuff').name).toBe('cuff');
  });

  test('two photo folders made at once end as one, whatever order Drive lists them in', async () => {
    await a.sync();
    google.drive.add(fileNamed('photos'));
    google.drive.files.reverse();
    await b.sync();
    await expectRingOn(b);
  });

  test('a list asks for the largest pages', async () => {
    await a.cloud.isSignedIn();
    for (let count = 0; count < 40; count += 1) google.drive.add({ name: `${count}.txt` });
    expect(await a.cloud.list()).toHaveLength(40);
    expect(google.drive.listRequests).toBe(2);
  });

  test('an answer slower than the library’s own limit of 3 seconds is waited for', async () => {
    await a.cloud.isSignedIn();
    jest.useFakeTimers({ advanceTimers: true });
    google.drive.beforeAnswer = () => jest.advanceTimersByTime(3100);
    expect(await a.cloud.list().finally(jest.useRealTimers)).toEqual([]);
  });
};

describe(...Platform.select({ ios: ['iCloud', testICloud], android: ['Google Drive', testDrive] }));
