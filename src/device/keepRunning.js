import { AppRegistry, Platform } from 'react-native';

import { AppSupport } from './appSupport';

const running = new Set();

const whenIdle = async () => {
  while (running.size > 0) await Promise.allSettled([...running]);
};

// Android runs timers, and so `fetch`, behind a paused activity only while such a task is open.
if (Platform.OS === 'android') AppRegistry.registerHeadlessTask('KeepRunning', () => whenIdle);

/** Runs `work`, and asks the system for the time to finish it if the user leaves the app. */
export const keepRunning = work => {
  AppSupport.beginBackgroundWork();
  const result = Promise.resolve().then(work);
  running.add(result);
  return result.finally(() => {
    running.delete(result);
    if (running.size === 0 && Platform.OS === 'ios') AppSupport.endBackgroundWork();
  });
};
