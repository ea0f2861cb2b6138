/* eslint-disable no-bitwise -- A hash is made of bit operations. */

const hashWith = (text, seed, factor) => {
  let hash = seed;
  for (let at = 0; at < text.length; at += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(at), factor);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(36).padStart(7, '0');
};

/** The second half of `hashOfText`, for half the work. */
export const shortHashOfText = text => hashWith(text, 0x9e3779b9, 0x297a2d39);

/**
 * Fourteen letters and digits that stand for a text where the text itself must not be stored. Stored
 * cell names and ids are made with it, so its results may never change.
 */
export const hashOfText = text => hashWith(text, 0x811c9dc5, 0x2c1b3c6d) + shortHashOfText(text);
