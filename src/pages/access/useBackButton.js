import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button from everything that listened before, such as the navigator. */
export const useBackButton = onBack => {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
};
