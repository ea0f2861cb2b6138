import { Linking } from 'react-native';
import RNFS from 'react-native-fs';
import { openSettings } from 'react-native-permissions';

import { failAs } from './failAs';
import { mailLink } from './mailLink';
import { photoPath } from './photos/photoStore';
import { claimScratchFolder } from './scratch';
import { openShareSheet } from './shareSheet';

const shareWithPhoto = async (message, photoName) => {
  const folder = await claimScratchFolder();
  try {
    const path = `${folder.path}/photo.jpg`;
    await RNFS.copyFile(photoPath(photoName), path).catch(failAs('device:cannotWrite'));
    return await openShareSheet({ message, path, type: 'image/jpeg' });
  } finally {
    folder.release();
  }
};

export const sharing = {
  text: async ({ message, photoName }) => {
    const hasPhoto = photoName && (await RNFS.exists(photoPath(photoName)));
    const isShared = await (hasPhoto
      ? shareWithPhoto(message, photoName)
      : openShareSheet({ message }));
    return isShared ? 'shared' : 'cancelled';
  },
  mail: letter =>
    Linking.openURL(mailLink(letter)).then(
      () => true,
      () => false
    ),
  openSettings: () => openSettings(),
};
