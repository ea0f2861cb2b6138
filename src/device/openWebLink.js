import { Linking } from 'react-native';

import { failAs } from './failAs';

/** Opens a web address in the phone's browser or, in a browser, in a new tab that cannot reach ours. */
export const openWebLink = address =>
  Linking.openURL(address).catch(failAs('device:cannotOpenLink'));
