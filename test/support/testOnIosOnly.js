import { Platform } from 'react-native';

/** For a file that also runs as Android: a test that meets nothing that differs by platform. */
export const testOnIosOnly = (name, work) => {
  if (Platform.OS === 'ios') test(name, work);
};
