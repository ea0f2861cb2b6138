/** A bare file name, so that no record, backup or sync file can point outside the photo folder. */
export const isPhotoName = value => typeof value === 'string' && /^[\w-]{1,100}\.jpg$/.test(value);

/** The same for any stored file: a photo, or a paper. */
export const isStoredFileName = value =>
  typeof value === 'string' && /^[\w-]{1,100}\.(jpg|png|heic|webp|pdf)$/.test(value);
