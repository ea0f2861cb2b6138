export const PHOTO_FOLDER = 'photos';

const PHOTO_FILE_NAME = /^([\w-]{1,100})\.[0-9a-f]{20}\.jpg$/;

/** The path holds the checksum of the bytes, since a failed upload can leave an empty file. */
export const cloudPathOf = (photoName, bytes, sha256) =>
  `${PHOTO_FOLDER}/${photoName.replace(/jpg$/, `${sha256(bytes).slice(0, 20)}.jpg`)}`;

/** Each photo in the cloud, as a map from its name to its path. */
export const listCloudPhotos = async cloud => {
  const paths = new Map();
  (await cloud.list(PHOTO_FOLDER)).forEach(file => {
    const stem = PHOTO_FILE_NAME.exec(file)?.[1];
    if (stem) paths.set(`${stem}.jpg`, `${PHOTO_FOLDER}/${file}`);
  });
  return paths;
};
