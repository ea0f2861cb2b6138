// IndexedDB keeps blobs on disk, and stores each one whole or not at all.
const SIZES = ['full', 'thumbnail'];

let opening;

const resultOf = request =>
  new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });

const openStores = () => {
  const request = indexedDB.open('photos', 1);
  request.onupgradeneeded = () => SIZES.forEach(size => request.result.createObjectStore(size));
  return resultOf(request).catch(error => {
    opening = undefined;
    throw error;
  });
};

const begin = async (sizes, mode, options) => {
  opening ??= openStores();
  return (await opening).transaction(sizes, mode, options);
};

const query = async (size, ask) => resultOf(ask((await begin(size)).objectStore(size)));

const change = async (durability, edit) => {
  const transaction = await begin(SIZES, 'readwrite', { durability });
  edit(...SIZES.map(size => transaction.objectStore(size)));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
};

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
