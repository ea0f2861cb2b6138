import { DAY_MS, isStoredFileName } from '../../utilities';

/** Papers are kept here too, and sync as photos do. */
export const PHOTO_FOLDER = 'photos';

const CHECKSUM = /\.[0-9a-f]{20}(?=\.\w+$)/;
const LISTING_LASTS_MS = DAY_MS / 24;

/** The path holds the checksum of the bytes, since a failed upload can leave a part of them. */
export const cloudPathOf = (photoName, bytes, sha256) =>
  `${PHOTO_FOLDER}/${photoName.replace('.', `.${sha256(bytes).slice(0, 20)}.`)}`;

/**
 * Each photo in the cloud, as a map from its name to its paths, the lowest checksum first. Two
 * devices that made a photo from one picture give it one name, but not always the same bytes.
 */
export const listCloudPhotos = async cloud => {
  const paths = new Map();
  (await cloud.list(PHOTO_FOLDER)).sort().forEach(file => {
    const name = file.replace(CHECKSUM, '');
    if (name === file || !isStoredFileName(name)) return;
    paths.set(name, [...(paths.get(name) ?? []), `${PHOTO_FOLDER}/${file}`]);
  });
  return paths;
};

/** Keeps `listCloudPhotos` for an hour, as it takes Drive one request for each thousand photos. */
export const createPhotoListing = () => {
  let kept;
  return {
    forget: () => {
      kept = undefined;
    },
    /** Lists anew unless `isEnough(paths)` accepts the listing that is kept. */
    read: async (cloud, now, isEnough) => {
      if (!kept || Math.abs(now - kept.at) >= LISTING_LASTS_MS || !isEnough(kept.paths)) {
        kept = { at: now, paths: await listCloudPhotos(cloud) };
      }
      return kept.paths;
    },
  };
};
