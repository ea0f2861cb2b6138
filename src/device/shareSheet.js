import Share from 'react-native-share';

import { failAs } from './failAs';

/** Whether the owner chose a receiver. Android can share files only from the cache folder. */
export const openShareSheet = async ({ path, ...content }) => {
  const { success } = await Share.open({
    ...content,
    ...(path && { url: `file://${encodeURI(path)}` }),
    failOnCancel: false,
  }).catch(failAs('device:cannotShare'));
  return success;
};
