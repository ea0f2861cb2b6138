/** A bare file name, so that no record, backup or sync file can point outside the photo folder. */
export const isPhotoName = value => typeof value === 'string' && /^[\w-]{1,100}\.jpg$/.test(value);

/** The same for any stored file: a photo, or a paper. */
export const isStoredFileName = value =>
  typeof value === 'string' && /^[\w-]{1,100}\.(jpg|png|heic|webp|pdf)$/.test(value);

/** A file is named by the checksum of its source, so that every device gives it the same name. */
export const contentNameOf = (sha256, ending) => `${sha256.slice(0, 32)}${ending}`;

const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  webp: 'image/webp',
  pdf: 'application/pdf',
};

export const mimeTypeOf = storedName => MIME_TYPES[storedName.split('.').pop()];

export const withoutExtension = name => name.replace(/\.[a-z][a-z\d]{1,3}$/i, '');

export const MAX_PAPER_BYTES = 25 * 1024 * 1024;
