import { renderHook } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';
import { Provider } from 'react-redux';

import { aPiece } from '../../test/support/headlessApp';
import { createMemoryCloud } from '../../test/sync/memoryCloud';
import { startSyncedApp } from '../../test/sync/syncedApp';
import { useSyncSchedule } from './useSyncSchedule';

jest.mock('react-native-flash-message', () => ({ showMessage: jest.fn() }));

const listeners = new Set();
const presence = {
  keepRunning: work => work(),
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
const moveTo = place => listeners.forEach(listener => listener(place));
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

let app;
let hook;
/** The second, counted from launch, at which each cycle began. */
let cycles;

beforeEach(async () => {
  app = await startSyncedApp(createMemoryCloud(), { presence });
  jest.useFakeTimers({ doNotFake: ['setImmediate'], now: 0 });
  cycles = [];
  showMessage.mockClear();
  app.cloud.isSignedIn = async () => cycles.push(Date.now() / 1000) > 0;
  const wrapper = ({ children }) => <Provider store={app.store}>{children}</Provider>;
  hook = renderHook(useSyncSchedule, { wrapper });
  await pass(0);
});

afterEach(async () => {
  hook.unmount();
  jest.useRealTimers();
  await app.close();
});

test('it syncs at launch, on return, and every five minutes while open', async () => {
  await pass(10);
  moveTo('background');
  await pass(10);
  moveTo('foreground');
  await pass(301);
  expect(cycles).toEqual([0, 20, 320]);
});

test('saves in quick succession share one cycle, three seconds after the last', async () => {
  await app.put(aPiece('ring'));
  await pass(2);
  await app.put(aPiece('cuff'));
  await pass(60);
  expect([cycles, app.phase()]).toEqual([[0, 5], 'done']);
});

test('leaving the app sends a fresh save at once', async () => {
  await app.put(aPiece('ring'));
  moveTo('background');
  await pass(60);
  expect([cycles, app.phase()]).toEqual([[0, 0], 'done']);
});

test('failures are retried with a wait that doubles up to five minutes, until one works', async () => {
  app.cloud.isOnline = false;
  await app.put(aPiece('ring'));
  await pass(700);
  expect(cycles).toEqual([0, 3, 8, 18, 38, 78, 158, 318, 618]);
  expect(showMessage.mock.calls.map(([{ message }]) => message)).toEqual([
    expect.stringMatching(/^Could not sync\. The cloud could not be reached/),
  ]);

  app.cloud.isOnline = true;
  await pass(300);
  expect([cycles.at(-1), app.phase()]).toEqual([918, 'done']);
});

test('nothing runs after the app is taken down', async () => {
  await app.put(aPiece('ring'));
  hook.unmount();
  moveTo('foreground');
  await pass(600);
  expect(cycles).toEqual([0]);
});
