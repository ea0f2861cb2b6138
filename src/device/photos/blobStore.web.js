import { indexedDb } from './indexedDb.web';

const { change, query } = indexedDb('photos', ['full', 'thumbnail']);

export const readBlob = (size, name) => query(size, store => store.get(name));

export const hasPhotoBlob = async name => (await query('full', store => store.count(name))) > 0;

export const listPhotoBlobs = () => query('full', store => store.getAllKeys());

// Strict, because a record that names the photo is committed next.
export const putPhotoBlob = (name, blob) =>
  change('strict', (photos, thumbnails) => {
    photos.put(blob, name);
    thumbnails.delete(name);
  });

/** Stores nothing if the photo was removed while its thumbnail was being made. */
export const putThumbnailBlob = (name, blob) =>
  change('relaxed', (photos, thumbnails) => {
    photos.count(name).addEventListener('success', ({ target }) => {
      if (target.result > 0) thumbnails.put(blob, name);
    });
  });

export const deleteBlobs = name =>
  change('relaxed', (...stores) => stores.forEach(store => store.delete(name)));
