import { BackHandler } from 'react-native';

/** Android's back button. The latest listener hears it first, and takes it by returning true. */
export const backButton = {
  listen: listener => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
  leaveApp: () => BackHandler.exitApp(),
};
