import { isPhotoName, UserError } from '../../utilities';

export const PHOTO = { longestSide: 2048, quality: 0.8 };

/** The long side is capped too, or a panorama's thumbnail would be as large as the photo. */
export const THUMBNAIL = { shortestSide: 360, longestSide: 1080, quality: 0.75 };

/** Names arrive in backups and sync files, and must not reach outside the photo folder. */
export const checkPhotoName = name => {
  if (!isPhotoName(name)) throw new UserError('device:badFileName');
  return name;
};

/** The largest size within the limits that keeps the shape and does not enlarge. */
export const sizeWithin = ({ width, height }, { longestSide, shortestSide = Infinity }) => {
  const scale = Math.min(
    1,
    longestSide / Math.max(width, height),
    shortestSide / Math.min(width, height)
  );
  const scaled = side => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
};
