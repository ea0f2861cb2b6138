import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { UserError } from '../utilities';

// One entry per name: iOS saves by deleting first, so a failed write must not take others with it.
const serviceOf = name => `jewelry-inventory.${name}`;

export const secrets = {
  read: async name => {
    const entry = await getGenericPassword({ service: serviceOf(name) });
    return entry ? entry.password : null;
  },
  write: async (name, text) => {
    const stored = await setGenericPassword(name, text, {
      service: serviceOf(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new UserError('device:cannotWrite');
  },
  remove: async name => {
    await resetGenericPassword({ service: serviceOf(name) });
  },
};
