const keyOf = name => `secret.${name}`;

/** A browser has no keychain. */
export const secrets = {
  read: async name => localStorage.getItem(keyOf(name)),
  write: async (name, text) => localStorage.setItem(keyOf(name), text),
  remove: async name => localStorage.removeItem(keyOf(name)),
};
