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

const shareWithPhotos = async (message, photoNames) => {
  const folder = await claimScratchFolder();
  try {
    const paths = photoNames.map((name, at) => `${folder.path}/photo-${at + 1}.jpg`);
    await Promise.all(
      photoNames.map((name, at) => RNFS.copyFile(photoPath(name), paths[at]))
    ).catch(failAs('device:cannotWrite'));
    // Fewer Android apps accept a list of files, so one photo goes by itself.
    const files = paths.length > 1 ? { paths } : { path: paths[0] };
    return await openShareSheet({ message, ...files, type: 'image/jpeg' });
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
  text: async ({ message, photoNames = [] }) => {
    const exists = await Promise.all(photoNames.map(name => RNFS.exists(photoPath(name))));
    const present = photoNames.filter((name, at) => exists[at]);
    const isShared = await (present.length > 0
      ? shareWithPhotos(message, present)
      : openShareSheet({ message }));
    return isShared ? 'shared' : 'cancelled';
  },
  mail: letter => (letter.attachment ? mailWithFile(letter) : openMailLink(letter)),
  view,
  openSettings: () => openSettings(),
};
