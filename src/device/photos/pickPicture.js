import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { UserError } from '../../utilities';
import { PHOTO } from './photoRules';

// A quality below 1 makes the picker encode anew, which drops the position.
const OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO.longestSide,
  maxHeight: PHOTO.longestSide,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

/** Without permission the iOS picker opens a black camera. Android's camera app needs none. */
const askForCamera = async () => {
  if (Platform.OS !== 'ios') return;
  const answer = await request(PERMISSIONS.IOS.CAMERA);
  if (answer === RESULTS.UNAVAILABLE) throw new UserError('device:noCamera');
  if (answer !== RESULTS.GRANTED) throw new UserError('device:cameraDenied');
};

/** A temporary picture as `{ uri, width, height }`, or `null` on cancel. */
export const pickPicture = async source => {
  const isCamera = source === 'camera';
  if (isCamera) await askForCamera();
  const launch = isCamera ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launch(OPTIONS);
  if (didCancel) return null;
  if (errorCode === 'camera_unavailable') throw new UserError('device:noCamera');
  if (errorCode === 'permission') {
    throw new UserError(isCamera ? 'device:cameraDenied' : 'device:libraryDenied');
  }
  if (!assets?.[0]?.uri) throw new UserError(isCamera ? 'device:noCamera' : 'device:notAPicture');
  return assets[0];
};
