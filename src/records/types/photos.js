export const CAPTION_FIELD = { key: 'caption', kind: 'text', maxLength: 80 };

/** A record's photos, the cover first. */
export const PHOTOS_FIELD = {
  key: 'photos',
  kind: 'rows',
  fields: [{ key: 'fileName', kind: 'photoName', isRequired: true }, CAPTION_FIELD],
};

export const photoNamesOf = record => record.photos?.map(photo => photo.fileName) ?? [];

export const coverOf = record => record.photos?.[0]?.fileName;

/** A picture's row has its file's name as its id, so two devices that add it make the same row. */
export const photoRowOf = fileName => ({ id: fileName, fileName });

/** These rows, followed by a row for each of the files that they do not name yet. */
export const withPhotoRows = (rows, fileNames) => {
  const named = new Set(rows?.map(row => row.fileName));
  const added = [...new Set(fileNames)].filter(fileName => !named.has(fileName));
  return [...(rows ?? []), ...added.map(photoRowOf)];
};

export const withPhotos = (record, fileNames) => ({
  ...record,
  photos: withPhotoRows(record.photos, fileNames),
});
