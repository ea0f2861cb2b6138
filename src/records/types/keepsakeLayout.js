// The look of a keepsake, which its printed pages and the preview of its cover share. Lengths are in
// millimetres and type sizes in points. No text can be measured before it is printed, so heights are
// estimated, and err on the tall side.

export const KEEPSAKE_COLORS = {
  paper: '#ffffff',
  ink: '#2b2724',
  quiet: '#635d58',
  accent: '#a8441f',
  rule: '#cdb9a6',
};

/** The typeface that each platform prints in. */
export const KEEPSAKE_FONTS = {
  ios: 'Iowan Old Style',
  android: 'serif',
  web: "'Iowan Old Style', Palatino, Georgia, 'Noto Serif', serif",
};

export const PAGE_LAYOUT = {
  // The printed area that US Letter and A4 share, also at the smaller scale at which iOS prints.
  width: 172,
  height: 228,
  textWidth: 140,
  ornamentHeight: 14,
  spaceBelowPhotos: 9,
  headingLineHeight: 1.2,
  lineHeight: 1.5,
  mmPerPoint: 25.4 / 72,
};

export const COVER_LAYOUT = {
  padding: 12,
  photoGap: 2,
  mostPhotos: 4,
  captionSize: 13,
  dedicationSize: 13,
  noticeSize: 10,
};

const { textWidth, ornamentHeight, spaceBelowPhotos, headingLineHeight, mmPerPoint } = PAGE_LAYOUT;

const LETTER_WIDTH = 0.5;
const WIDE_LETTERS = /[\u1100-\u11ff\u2e80-\uffef]/g;
const CAPITALS = /[A-Z]/g;

/** A word's width, as a multiple of the type size. */
const widthOfWord = word =>
  LETTER_WIDTH * word.length +
  0.5 * (word.match(WIDE_LETTERS)?.length ?? 0) +
  0.2 * (word.match(CAPITALS)?.length ?? 0);

const countLines = (paragraph, lineWidth) => {
  let lines = 1;
  let used = 0;
  paragraph.split(' ').forEach(word => {
    const width = widthOfWord(word);
    if (used > 0 && used + width > lineWidth) [lines, used] = [lines + 1, 0];
    lines += Math.floor(width / lineWidth);
    used += (width % lineWidth) + LETTER_WIDTH / 2;
  });
  return lines;
};

const heightOfText = (
  text,
  size,
  { lineHeight = PAGE_LAYOUT.lineHeight, width = textWidth } = {}
) => {
  if (!text) return 0;
  const lines = text
    .split('\n')
    .reduce((sum, paragraph) => sum + countLines(paragraph, width / (size * mmPerPoint)), 0);
  return lines * size * lineHeight * mmPerPoint;
};

const AS_HEADING = { lineHeight: headingLineHeight };
const LONG_TITLE = 60;
const SMALLEST_COVER_PHOTO = 30;
const LARGEST_COVER_PHOTO = [0, 104, 66, 44, 52];

/**
 * How a cover is laid out so that it is one page: `photoCount` photos of `photoSide` in
 * `photoColumns`, which shrink to make room for the words. A dedication that would leave them too
 * little room goes on the next page.
 */
export const coverLayoutOf = ({ title, dedication, notice }, photoCount) => {
  const titleSize = title.length > LONG_TITLE ? 20 : 34;
  const room =
    PAGE_LAYOUT.height -
    2 * COVER_LAYOUT.padding -
    spaceBelowPhotos -
    ornamentHeight -
    heightOfText(title, titleSize, AS_HEADING) -
    heightOfText('\n', COVER_LAYOUT.captionSize) -
    heightOfText(notice && `\n${notice}`, COVER_LAYOUT.noticeSize);
  const dedicationHeight = heightOfText(dedication, COVER_LAYOUT.dedicationSize);
  const hasDedication = !!dedication && room - dedicationHeight >= SMALLEST_COVER_PHOTO;
  const forPhotos = room - (hasDedication ? dedicationHeight : 0);

  const sideIn = rows => Math.floor(forPhotos / rows - COVER_LAYOUT.photoGap);
  const sideInOneRow = Math.min(
    sideIn(1),
    Math.floor(textWidth / photoCount - COVER_LAYOUT.photoGap)
  );
  const hasTwoRows = photoCount === COVER_LAYOUT.mostPhotos && sideIn(2) > sideInOneRow;
  return {
    titleSize,
    hasDedication,
    photoColumns: hasTwoRows ? 2 : photoCount,
    photoSide: Math.min(LARGEST_COVER_PHOTO[photoCount], hasTwoRows ? sideIn(2) : sideInOneRow),
  };
};

export const PIECE_LAYOUT = {
  nameSize: 24,
  longNameSize: 19,
  captionSize: 12,
  stories: {
    brief: { size: 13.5, width: textWidth, mostHeight: 30 },
    medium: { size: 12, width: textWidth, mostHeight: 90 },
    long: { size: 10.5, width: 156, mostHeight: Infinity },
  },
};

const LONG_NAME = 44;
const PHOTO_HEIGHTS = { least: 48, overSeveralPages: 135, most: 150 };

/**
 * How a piece's page is laid out. A longer story gets smaller type and takes room from the photo, so
 * that the two share a page. `top` is the space above the name where there is no photo.
 */
export const pieceLayoutOf = ({ name, captionParts, privateParts, story }) => {
  const { nameSize, longNameSize, captionSize, stories } = PIECE_LAYOUT;
  const heightOfStory = ({ size, width }) => heightOfText(story, size, { width });
  const [storyLength, storyType] = Object.entries(stories).find(
    ([, type]) => heightOfStory(type) <= type.mostHeight
  );
  const isNameLong = name.length > LONG_NAME;
  const captions = [captionParts, privateParts].map(parts => parts.join(' · ')).join('\n');
  const room = Math.floor(
    PAGE_LAYOUT.height -
      spaceBelowPhotos -
      heightOfText(name, isNameLong ? longNameSize : nameSize, AS_HEADING) -
      heightOfText(captions, captionSize) -
      (story ? ornamentHeight + heightOfStory(storyType) : 0)
  );
  const { least, overSeveralPages, most } = PHOTO_HEIGHTS;
  return {
    storyLength,
    isNameLong,
    photoHeight: room < least ? overSeveralPages : Math.min(room, most),
    top: Math.max(0, Math.floor(room * 0.4)),
  };
};
