import { isStoredFileName } from '../utilities';

/** Papers are kept here too, and sync as photos do. */
export const PHOTO_FOLDER = 'photos';

const CHECKSUM = /\.[0-9a-f]{20}(?=\.\w+$)/;

/** The path holds the checksum of the bytes, since a failed upload can leave an empty file. */
export const cloudPathOf = (photoName, bytes, sha256) =>
  `${PHOTO_FOLDER}/${photoName.replace('.', `.${sha256(bytes).slice(0, 20)}.`)}`;

/** Each photo in the cloud, as a map from its name to its path. */
export const listCloudPhotos = async cloud => {
  const paths = new Map();
  (await cloud.list(PHOTO_FOLDER)).forEach(file => {
    const name = file.replace(CHECKSUM, '');
    if (name !== file && isStoredFileName(name)) paths.set(name, `${PHOTO_FOLDER}/${file}`);
  });
  return paths;
};
