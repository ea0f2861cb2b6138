export const CAPTION_FIELD = { key: 'caption', kind: 'text', maxLength: 80 };

/** A record's photos, the cover first. */
export const PHOTOS_FIELD = {
  key: 'photos',
  kind: 'rows',
  fields: [{ key: 'fileName', kind: 'photoName', isRequired: true }, CAPTION_FIELD],
};

export const photoNamesOf = record => record.photos?.map(photo => photo.fileName) ?? [];

export const coverOf = record => record.photos?.[0]?.fileName;
