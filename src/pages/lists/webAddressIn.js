const WITH_SCHEME = /(?:^|[\s(<])(https?:\/\/[^\s<>"]+)/i;
const BARE = /^(?:[a-z\d-]+\.)+[a-z]{2,}(?:[/?#]\S*)?$/i;

/**
 * The web address in a wish's link text, which may be pasted among other words or typed without
 * "https://". Any other kind of link stays text.
 */
export const webAddressIn = (text = '') => {
  const pasted = text.match(WITH_SCHEME)?.[1];
  // Android opens a link only if its scheme is in lower case.
  if (pasted)
    return pasted.replace(/^https?/i, scheme => scheme.toLowerCase()).replace(/[.,;!]+$/, '');
  return BARE.test(text.trim()) ? `https://${text.trim()}` : undefined;
};
