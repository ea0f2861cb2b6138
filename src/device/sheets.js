import { Platform } from 'react-native';

import { AppSupport } from './appSupport';

const open = new Set();

/** For a screen whose library never answers once `dismissSheets` has closed it. */
export const unlessDismissed = (answer, answerIfDismissed) =>
  new Promise((resolve, reject) => {
    const onDismiss = () => resolve(answerIfDismissed);
    open.add(onDismiss);
    answer.then(resolve, reject).finally(() => open.delete(onDismiss));
  });

/** On iOS, system screens lie above the app's own, and so above its lock. */
export const dismissSheets = () => {
  if (Platform.OS !== 'ios') return;
  AppSupport.dismissSheets();
  open.forEach(onDismiss => onDismiss());
};
