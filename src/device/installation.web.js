const KEY = 'installationId';

export const installation = {
  readId: async () => localStorage.getItem(KEY),
  writeId: async id => localStorage.setItem(KEY, id),
};
