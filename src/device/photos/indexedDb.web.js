const resultOf = request =>
  new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });

/** An IndexedDB database, opened on first use. It keeps blobs on disk, each whole or not at all. */
export const indexedDb = (name, storeNames) => {
  let opening;

  const open = () => {
    const request = indexedDB.open(name, 1);
    request.onupgradeneeded = () =>
      storeNames.forEach(one => request.result.createObjectStore(one));
    return resultOf(request).catch(error => {
      opening = undefined;
      throw error;
    });
  };

  const begin = async (...args) => {
    opening ??= open();
    return (await opening).transaction(...args);
  };

  return {
    query: async (storeName, ask) => resultOf(ask((await begin(storeName)).objectStore(storeName))),
    /** `edit` gets every store, in one transaction. */
    change: async (durability, edit) => {
      const transaction = await begin(storeNames, 'readwrite', { durability });
      edit(...storeNames.map(one => transaction.objectStore(one)));
      return new Promise((resolve, reject) => {
        transaction.oncomplete = () => resolve();
        transaction.onabort = () => reject(transaction.error);
      });
    },
  };
};
