import { contentNameOf, isStoredFileName, UserError } from '../../utilities';
import { randomId } from '../hashing';

export const PHOTO = { longestSide: 2048, quality: 0.8 };

/** Larger than a photo, so that the small print of a receipt stays legible. */
export const PAPER_PICTURE = { longestSide: 4096, quality: 0.8 };

/** The long side is capped too, or a panorama's thumbnail would be as large as the photo. */
export const THUMBNAIL = { shortestSide: 360, longestSide: 1080, quality: 0.75 };

/** For a crop, which is a new picture. */
export const newPhotoName = () => `${randomId()}.jpg`;

/** A paper is stored larger than a photo of the same source, so it has a name of its own. */
export const photoNameOf = (sourceSha256, { isPaper } = {}) =>
  contentNameOf(sourceSha256, isPaper ? '-paper.jpg' : '.jpg');

/** Names arrive in backups and sync files, and must not reach outside the photo folder. */
export const checkStoredName = name => {
  if (!isStoredFileName(name)) throw new UserError('device:badFileName');
  return name;
};
