import { foldText } from '../../utilities';

const MOST_WORDS = 6;
const LONGEST_WORD = 20;

/** The first words of a title, as a part of a file name that every system accepts. */
export const plainFileNameOf = (title, fallback) =>
  (foldText(title).match(/[a-z0-9]+/g) ?? [fallback])
    .slice(0, MOST_WORDS)
    .map(word => word.slice(0, LONGEST_WORD))
    .join('-');
