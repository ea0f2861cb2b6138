import { inChunks } from '../../utilities';

// A heading in a shared row may wrap to two lines, which words never fill completely.
const USABLE_LINES = 1.6;

/** How many tiles wide a section is, so that its heading is whole. */
const spanOf = ({ heading, gifts }, lettersPerTile) => {
  const longestWord = Math.max(...heading.split(' ').map(word => word.length));
  const letters = Math.max(longestWord, heading.length / USABLE_LINES);
  return Math.max(gifts.length, Math.ceil(letters / lettersPerTile));
};

/** The sections as lines of `{ section, span }`. Neighbours share a line where they fit. */
const linesOf = (sections, { columns, lettersPerTile }) => {
  const lines = [];
  let room = 0;
  sections.forEach(section => {
    const span = spanOf(section, lettersPerTile);
    if (span > room) {
      lines.push([]);
      room = columns;
    }
    lines.at(-1).push({ section, span });
    room -= span;
  });
  return lines;
};

/**
 * The report's rows: small sections side by side as `shared`, and any other as a `heading` and a
 * `strip`. One that `isUnfolded` wraps into several strips.
 */
export const giftRowsOf = (sections, layout, isUnfolded) =>
  linesOf(sections, layout).flatMap(placements => {
    const { section } = placements[0];
    if (placements.length > 1) return { kind: 'shared', id: `shared:${section.key}`, placements };
    const strips = isUnfolded(section) ? inChunks(section.gifts, layout.columns) : [section.gifts];
    return [
      { kind: 'heading', id: `heading:${section.key}`, section },
      ...strips.map((gifts, at) => ({ kind: 'strip', id: `${at}:${section.key}`, section, gifts })),
    ];
  });
