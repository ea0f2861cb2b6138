import RNFS from 'react-native-fs';

export const pathOfUri = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOfPath = path => `file://${encodeURI(path)}`;

/** Android gives no code that tells a missing file from a failure, so look before and after. */
export const removeIfPresent = async path => {
  if (!(await RNFS.exists(path))) return;
  await RNFS.unlink(path).catch(async error => {
    if (await RNFS.exists(path)) throw error;
  });
};

/** iOS refuses to move onto an existing file. */
export const moveOnto = async (from, to) => {
  await removeIfPresent(to);
  await RNFS.moveFile(from, to);
};

export const listFolder = async path => ((await RNFS.exists(path)) ? RNFS.readDir(path) : []);
