import { NativeModules } from 'react-native';

/** The app's own native module: `AppSupport.m` on iOS, `AppSupportModule.kt` on Android. */
export const { AppSupport } = NativeModules;
