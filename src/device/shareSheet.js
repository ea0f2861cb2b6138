import Share from 'react-native-share';

import { uriOfPath } from './disk';
import { failAs } from './failAs';
import { unlessDismissed } from './sheets';

/** Whether the owner chose a receiver. Android can share files only from the cache folder. */
export const openShareSheet = async ({ path, paths, ...content }) => {
  const sharing = Share.open({
    ...content,
    ...(path && { url: uriOfPath(path) }),
    ...(paths && { urls: paths.map(uriOfPath) }),
    failOnCancel: false,
  }).catch(failAs('device:cannotShare'));
  return (await unlessDismissed(sharing, { success: false })).success;
};
