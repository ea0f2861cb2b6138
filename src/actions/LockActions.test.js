import { aPiece } from '../../test/support/headlessApp';
import { subscribe } from '../../test/support/subscribe';
import { startWatchedApp } from '../../test/support/watchedApp';
import {
  selectAllRecords,
  selectHasPassword,
  selectLocal,
  selectLockStage,
  selectPasswordTries,
  selectPieces,
  selectUsesBiometrics,
  selectWaitSeconds,
} from '../selectors';
import { LOCAL_KEYS } from '../store';
import { LockActions, PasswordActions, SecurityActions } from '.';

const PASSWORD = 'abcd12';
const HOUR_MS = 3600000;
const twice = password => ({ password, repeat: password });
const fail = async () => {
  throw new Error('The phone said no');
};

const stageOf = app => app.select(selectLockStage);
const unlock = (app, current = PASSWORD) => app.dispatch(LockActions.unlock({ current }));
const reset = (app, confirmation = 'RESET') => app.dispatch(LockActions.reset({ confirmation }));
const answerPrompts = (app, outcome) =>
  Object.assign(app.device.biometrics, {
    prompt: async () => outcome,
    checkOwner: async () => outcome,
  });

const startWithPassword = async (password = PASSWORD) => {
  const app = await startWatchedApp();
  await subscribe(app.store);
  await app.put(aPiece('ring'));
  expect(await app.dispatch(SecurityActions.savePassword(twice(password)))).toBeNull();
  return app;
};
const startLocked = async password => (await startWithPassword(password)).relaunch();

const guessWrong = async (app, times) => {
  for (let guess = 0; guess < times; guess += 1) {
    expect(await unlock(app, 'nope')).toEqual({ current: 'wrong' });
  }
};
const secondsLeft = async app => {
  await app.dispatch(PasswordActions.countWaitDown());
  return app.select(selectWaitSeconds);
};

describe('the password', () => {
  test('is composed but not trimmed', async () => {
    const app = await startLocked(' cafe\u0301 ');
    expect(await unlock(app, 'café')).toEqual({ current: 'wrong' });
    expect(stageOf(app)).toBe('password');
    await unlock(app, ' caf\u00e9 ');
    expect(stageOf(app)).toBe('open');
  });

  test('is kept as a salted scrypt hash, in the keychain alone', async () => {
    const [app, other] = [await startWithPassword(), await startWithPassword()];
    const kept = await app.device.secrets.read('password');
    const { hash, salt, cost } = JSON.parse(kept);

    expect(hash).toBe(await app.device.hashing.scrypt(PASSWORD, salt, cost));
    expect(kept).not.toContain(PASSWORD);
    expect(await other.device.secrets.read('password')).not.toContain(hash);
    expect(JSON.stringify(app.store.getState())).not.toMatch(new RegExp(`${hash}|${PASSWORD}`));
  });

  test('is needed to change it, remove it or enable biometrics', async () => {
    let app = await startWithPassword();
    answerPrompts(app, 'passed');
    const form = { current: 'nope', ...twice('new one') };
    for (const name of ['savePassword', 'removePassword', 'enableBiometrics']) {
      expect(await app.dispatch(SecurityActions[name](form))).toEqual({ current: 'wrong' });
    }
    expect(app.select(selectPasswordTries).count).toBe(3);
    expect(app.select(selectUsesBiometrics)).toBe(false);

    await app.dispatch(SecurityActions.savePassword({ ...form, current: PASSWORD }));
    app = await app.relaunch();
    expect(await unlock(app)).toEqual({ current: 'wrong' });
    expect(await unlock(app, 'new one')).toBeNull();
  });

  test('takes biometrics with it when it is removed', async () => {
    let app = await startWithPassword();
    answerPrompts(app, 'passed');
    await app.dispatch(SecurityActions.enableBiometrics({ current: PASSWORD }));
    await app.dispatch(SecurityActions.removePassword({ current: PASSWORD }));
    expect(await app.device.secrets.read('password')).toBeNull();

    app = await app.relaunch();
    expect([stageOf(app), app.select(selectUsesBiometrics)]).toEqual(['open', false]);
    await expect(app.dispatch(SecurityActions.enableBiometrics({}))).rejects.toMatchObject({
      key: 'lock:biometrics.needPassword',
    });
  });

  test('is not set when the keychain cannot store it', async () => {
    const app = await startWatchedApp();
    app.device.secrets.write = fail;
    await expect(app.dispatch(SecurityActions.savePassword(twice(PASSWORD)))).rejects.toThrow();
    expect(stageOf(await app.relaunch())).toBe('open');
  });
});

describe('the keychain', () => {
  test('keeps the app locked while it cannot be read', async () => {
    let app = await startWithPassword();
    const { read } = app.device.secrets;
    app.device.secrets.read = fail;
    app = await app.relaunch();
    await unlock(app);
    expect(stageOf(app)).toBe('keychain');

    app.device.secrets.read = read;
    await app.dispatch(LockActions.load());
    expect(stageOf(app)).toBe('password');
  });

  test('loses an entry that an uninstall left', async () => {
    const earlier = await startWithPassword();
    let app = await startWatchedApp();
    await app.device.secrets.write('password', await earlier.device.secrets.read('password'));
    app = await app.relaunch();

    expect(stageOf(app)).toBe('open');
    expect(await app.device.secrets.read('password')).toBeNull();
  });

  test('is empty on a restored phone, which checks its owner and takes a new password', async () => {
    let app = await startWithPassword();
    await app.device.secrets.remove('password');
    app = await app.relaunch();
    const replace = () => app.dispatch(LockActions.replaceLostPassword(twice('new one')));
    await expect(replace()).rejects.toThrow();

    answerPrompts(app, 'cancelled');
    await app.dispatch(LockActions.confirmOwner());
    expect(stageOf(app)).toBe('owner');
    answerPrompts(app, 'passed');
    await app.dispatch(LockActions.confirmOwner());
    await app.stayAway(60000);
    expect(stageOf(app)).toBe('owner');

    await app.dispatch(LockActions.confirmOwner());
    await replace();
    expect([stageOf(app), app.select(selectPieces).length]).toEqual(['open', 1]);
    expect(await unlock(await app.relaunch(), 'new one')).toBeNull();
  });
});

describe('the wait', () => {
  test('follows five wrong tries, refuses the right password, and ends after 30 s', async () => {
    const app = await startLocked();
    await guessWrong(app, 4);
    expect(await unlock(app, '')).toEqual({ current: 'missing' });
    expect(await secondsLeft(app)).toBe(0);
    await guessWrong(app, 1);
    expect(await secondsLeft(app)).toBe(30);

    app.pass(29999);
    await unlock(app);
    expect(stageOf(app)).toBe('password');
    app.pass(1);
    await unlock(app);
    expect([stageOf(app), app.select(selectPasswordTries)]).toEqual(['open', undefined]);
  });

  test('does not follow a fifth try that is right', async () => {
    const app = await startLocked();
    await guessWrong(app, 4);
    await unlock(app);
    expect([stageOf(app), await secondsLeft(app)]).toEqual(['open', 0]);
  });

  test('is neither skipped nor lengthened by a relaunch or a moved clock', async () => {
    let app = await startLocked();
    await guessWrong(app, 3);
    app = await app.relaunch();
    await guessWrong(app, 2);
    for (const [clockMove, expected] of [
      [HOUR_MS, 25],
      [-2 * HOUR_MS, 20],
    ]) {
      app.pass(5000);
      app.device.time += clockMove;
      app = await app.relaunch();
      expect(await secondsLeft(app)).toBe(expected);
    }
    // A reloaded page counts its uptime from nothing.
    app.device.uptime = 1000;
    expect(await secondsLeft(await app.relaunch())).toBe(19);
  });

  test('counts a try that was cut off before it was checked', async () => {
    const app = await startLocked();
    app.device.hashing.scrypt = fail;
    await expect(unlock(app)).rejects.toThrow();
    expect((await app.relaunch()).select(selectPasswordTries).count).toBe(1);
  });

  test('lets no more than five tries through at once', async () => {
    const app = await startLocked();
    const answers = await Promise.all(Array.from({ length: 8 }, () => unlock(app, 'nope')));
    expect(answers.filter(({ current }) => current === 'wrong')).toHaveLength(5);
  });
});

test.each([
  ['passed', 'open'],
  ['cancelled', 'password'],
  ['failed', 'password'],
])('biometrics that are %s lead to "%s", and count no try', async (outcome, stage) => {
  let app = await startWithPassword();
  answerPrompts(app, 'passed');
  await app.dispatch(SecurityActions.enableBiometrics({ current: PASSWORD }));
  app = await app.relaunch();
  answerPrompts(app, outcome);
  await app.dispatch(LockActions.unlockByBiometrics());
  expect([stageOf(app), app.select(selectPasswordTries)]).toEqual([stage, undefined]);
});

test('biometrics open nothing until they are enabled', async () => {
  const app = await startLocked();
  answerPrompts(app, 'passed');
  await app.dispatch(LockActions.unlockByBiometrics());
  expect(stageOf(app)).toBe('password');
});

describe('coming back', () => {
  test.each([
    ['after 59 s', 59999, 0, 'open'],
    ['after 60 s', 60000, 0, 'password'],
    ['after 90 s, with the clock set back to hide it', 90000, -85000, 'password'],
    ['after a sleep that the uptime missed', 1000, HOUR_MS, 'password'],
    ['to a clock that is earlier than it was', 1000, -HOUR_MS, 'password'],
  ])('%s', async (_, milliseconds, clockMove, stage) => {
    const app = await startWithPassword();
    const dismissSheets = jest.spyOn(app.device.presence, 'dismissSheets');
    await app.stayAway(milliseconds, clockMove);
    expect(stageOf(app)).toBe(stage);
    expect(dismissSheets).toHaveBeenCalledTimes(stage === 'open' ? 0 : 1);
  });

  test('locks nothing without a password', async () => {
    const app = await startWatchedApp();
    await app.stayAway(HOUR_MS);
    expect(stageOf(app)).toBe('open');
  });

  test('voids a check that was suspended with the app', async () => {
    const app = await startLocked();
    const unlocking = unlock(app);
    app.stayAway(HOUR_MS);
    await unlocking;
    expect(stageOf(app)).toBe('password');
  });
});

describe('Reset', () => {
  test('wipes this device, leaves no tombstone and pauses sync', async () => {
    let app = await startLocked();
    await app.device.photos.writeBytes('ring.jpg', new Uint8Array(3));
    answerPrompts(app, 'passed');
    expect(await reset(app, ' reset')).toBeNull();
    expect(stageOf(app)).toBe('open');
    expect(await app.device.secrets.read('password')).toBeNull();
    expect(await app.device.photos.list()).toEqual([]);

    app = await app.relaunch();
    expect(app.select(selectAllRecords).filter(record => record.updatedAt !== 0)).toEqual([]);
    expect(app.select(state => selectLocal(state, LOCAL_KEYS.isSyncPaused))).toBe(true);
    expect([stageOf(app), app.select(selectHasPassword)]).toEqual(['open', false]);
  });

  test.each([
    ['passed', 'yes', { confirmation: 'unconfirmed' }],
    ['cancelled', 'RESET', {}],
    ['failed', 'RESET', 'lock:owner.failed'],
    ['impossible', 'RESET', 'lock:owner.impossible'],
  ])('erases nothing with an owner check %s and "%s" typed', async (outcome, typed, expected) => {
    const app = await startLocked();
    answerPrompts(app, outcome);
    expect(await reset(app, typed).catch(error => error.key)).toEqual(expected);
    expect([stageOf(app), app.select(selectPieces).length]).toEqual(['password', 1]);
  });

  test('leaves the records locked, or gone, wherever it is killed', async () => {
    const outcomes = new Set();
    for (let steps = 0; !outcomes.has('finished'); steps += 1) {
      const app = await startLocked();
      const { secrets, photos, installation } = app.device;
      let stepsLeft = steps;
      const isKilled = new Promise(resolve => {
        const mortal = part =>
          Object.fromEntries(
            Object.entries(part).map(([name, call]) => [
              name,
              (...args) => {
                stepsLeft -= 1;
                if (stepsLeft >= 0) return call(...args);
                resolve(true);
                return new Promise(() => {});
              },
            ])
          );
        Object.assign(app.device, {
          secrets: mortal(secrets),
          photos: mortal(photos),
          installation: mortal(installation),
        });
        reset(app).then(() => resolve(false));
      });
      if (!(await isKilled)) outcomes.add('finished');

      const next = await startWatchedApp({
        device: { ...app.device, secrets, photos, installation },
      });
      outcomes.add(`${stageOf(next)} with ${next.select(selectPieces).length}`);
    }
    expect([...outcomes]).toEqual(['password with 1', 'open with 0', 'finished']);
  });
});
