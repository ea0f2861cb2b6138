import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { openSettings } from 'react-native-permissions';
import Share, { Social } from 'react-native-share';

import { mimeTypeOf, UserError } from '../utilities';
import { uriOfPath } from './disk';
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

const openMailLink = letter =>
  Linking.openURL(mailLink(letter)).then(
    () => true,
    () => false
  );

/** A mail link cannot carry a file. iOS has Mail's own composer; Android's sheet takes an address. */
const mailWithFile = async ({ to, subject, body, attachment }) => {
  const folder = await claimScratchFolder();
  const path = `${folder.path}/${attachment.name}`;
  const content = { email: to, subject, message: body, type: 'text/plain' };
  try {
    await RNFS.writeFile(path, attachment.text, 'utf8');
    await (Platform.OS === 'ios'
      ? Share.shareSingle({ ...content, social: Social.Email, url: uriOfPath(path) })
      : openShareSheet({ ...content, path }));
    return true;
  } catch {
    // An iPhone whose mail is in another app still follows a link.
    return openMailLink({ to, subject, body: `${body}\n\n${attachment.text}` });
  } finally {
    folder.release();
  }
};

const view = async (name, headerTitle) => {
  const path = photoPath(name);
  if (!(await RNFS.exists(path))) throw new UserError('device:paperMissing');
  await viewDocument({ uri: uriOfPath(path), mimeType: mimeTypeOf(name), headerTitle }).catch(
    error =>
      failAs(
        error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE ? 'device:noViewer' : 'device:cannotView'
      )(error)
  );
};

export const sharing = {
  text: async ({ message, photoName }) => {
    const hasPhoto = photoName && (await RNFS.exists(photoPath(photoName)));
    const isShared = await (hasPhoto
      ? shareWithPhoto(message, photoName)
      : openShareSheet({ message }));
    return isShared ? 'shared' : 'cancelled';
  },
  mail: letter => (letter.attachment ? mailWithFile(letter) : openMailLink(letter)),
  view,
  openSettings: () => openSettings(),
};
