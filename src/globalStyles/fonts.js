import { Platform } from 'react-native';

const SLAB_FONT = 'ZillaSlab-Medium';
const BOLD_SLAB_FONT = 'ZillaSlab-SemiBold';

/** Phones scale points by the owner's text size; a browser does so only for rem. */
export const scalable = points => (Platform.OS === 'web' ? `${points / 16}rem` : points);

const sized = (size, line) => ({ fontSize: scalable(size), lineHeight: scalable(line) });
const slab = (fontFamily, size, line) => ({
  fontFamily,
  fontVariant: ['lining-nums'],
  ...sized(size, line),
});

export const TYPE_SCALE = {
  display: slab(BOLD_SLAB_FONT, 30, 36),
  title: slab(BOLD_SLAB_FONT, 23, 28),
  figure: slab(BOLD_SLAB_FONT, 20, 24),
  heading: slab(BOLD_SLAB_FONT, 17, 22),
  name: slab(SLAB_FONT, 17, 22),
  control: slab(SLAB_FONT, 16, 20),
  body: sized(15, 21),
  // Below 16, Safari zooms the page on focus. A line height would misplace iOS input text.
  input: { fontSize: scalable(16) },
  small: sized(13, 18),
};
