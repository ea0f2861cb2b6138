import { hasTerm, isWordTerm } from '../../utilities';
import { builtIndexOf, indexBy } from './indexedLists';

// Digits match anywhere, so only what stands before a word's first one is worth indexing.
const WORD_STARTS = / [^\d ]+\d?/g;

/**
 * Search over lists whose items have a `searchTextOf(item)`.
 * - `find(list, term, others)` gives the items that have the term or stand in one of the lists
 *   `others`, which are parts of `list`. It keeps the list's order.
 * - `prepare(list)` indexes a list's words, which makes `find` quicker and changes no answer.
 */
export const createWordSearch = searchTextOf => {
  const wordsOf = item => searchTextOf(item).match(WORD_STARTS) ?? [];

  const groupsWith = (list, term) => {
    const index = isWordTerm(term) && builtIndexOf(list, wordsOf);
    if (!index) return [list.filter(item => hasTerm(searchTextOf(item), term))];
    return [...index.keys()].filter(word => hasTerm(`${word} `, term)).map(word => index.get(word));
  };

  return {
    prepare: list => indexBy(list, wordsOf),
    find: (list, term, others = []) => {
      const groups = [...groupsWith(list, term), ...others].filter(group => group.length > 0);
      if (groups.length <= 1) return groups[0] ?? [];
      const found = new Set(groups.flat());
      return list.filter(item => found.has(item));
    },
  };
};
