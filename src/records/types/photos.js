export const CAPTION_FIELD = { key: 'caption', kind: 'text', maxLength: 80 };

/** A record's photos, the cover first. */
export const PHOTOS_FIELD = {
  key: 'photos',
  kind: 'rows',
  fields: [{ key: 'fileName', kind: 'photoName', isRequired: true }, CAPTION_FIELD],
};

export const photoNamesOf = record => record.photos?.map(photo => photo.fileName) ?? [];

/** The stored files that a record names: its photos and its papers. */
export const fileNamesOf = record =>
  [...(record.photos ?? []), ...(record.papers ?? [])].map(row => row.fileName);

export const coverOf = record => record.photos?.[0]?.fileName;

/** The photos that these records and conflict copies name, each once. */
export const photoNamesOfAll = (records, conflicts) => {
  const names = new Set();
  const add = record =>
    (record.photos || record.papers) && fileNamesOf(record).forEach(name => names.add(name));
  records.forEach(add);
  conflicts.forEach(conflict => add(conflict.record));
  return [...names];
};
