import { hasTerm, isWordTerm, splitAtSpaces, toSearchText } from '../../utilities';

/* eslint-disable no-param-reassign -- items carry the index's marks, which is quicker than a Set */

const WORD_STARTS = / [^ ]{1,2}/g;
// Edited items leave their earlier versions behind, so the index starts again once it is this many
// times larger than any list.
const MOST_GROWTH = 3;

/**
 * One index of words for every list of items that have a `textOf(item)`. It does not depend on a
 * list's order, and adds an item when it first meets it, so a sort costs nothing and a save one item.
 * Each word is folded once, however many items have it. Items need `indexedIn` and `foundBy` keys.
 */
export const createWordIndex = textOf => {
  let index;
  let longestList = 0;
  let lastSearch = 0;

  const startAgain = () => {
    index = { words: new Map(), wordsByStart: new Map(), lists: new WeakSet(), itemCount: 0 };
  };
  startAgain();

  const addWord = typed => {
    const word = { searchText: toSearchText(typed), items: [] };
    index.words.set(typed, word);
    word.searchText.match(WORD_STARTS)?.forEach(start => {
      const group = index.wordsByStart.get(start);
      if (group) group.push(word);
      else index.wordsByStart.set(start, [word]);
    });
    return word;
  };

  const addItem = item => {
    const { words } = index;
    const typedWords = splitAtSpaces(textOf(item));
    for (let at = 0; at < typedWords.length; at += 1) {
      (words.get(typedWords[at]) ?? addWord(typedWords[at])).items.push(item);
    }
    item.indexedIn = index.lists;
    index.itemCount += 1;
  };

  /** Adds up to `limit` of a list's new items, and says whether the whole list is now indexed. */
  const add = (list, limit = Infinity) => {
    if (index.lists.has(list)) return true;
    longestList = Math.max(longestList, list.length);
    if (index.itemCount > MOST_GROWTH * longestList) startAgain();
    const { lists } = index;
    let added = 0;
    for (let at = 0; at < list.length; at += 1) {
      if (list[at].indexedIn !== lists) {
        if (added === limit) return false;
        addItem(list[at]);
        added += 1;
      }
    }
    lists.add(list);
    return true;
  };

  const wordsThatMayHave = term => {
    if (!isWordTerm(term)) return [[...index.words.values()]];
    const start = term[0].slice(0, 3);
    if (start.length === 3) return [index.wordsByStart.get(start) ?? []];
    return [...index.wordsByStart].filter(([key]) => key.startsWith(start)).map(([, all]) => all);
  };

  const mark = items => {
    for (let at = 0; at < items.length; at += 1) items[at].foundBy = lastSearch;
  };

  /** Those of an indexed list's items that have the term, or are in one of the lists `others`. */
  const find = (list, term, others = []) => {
    lastSearch += 1;
    others.forEach(mark);
    wordsThatMayHave(term).forEach(words =>
      words.forEach(word => hasTerm(word.searchText, term) && mark(word.items))
    );
    const search = lastSearch;
    const found = [];
    for (let at = 0; at < list.length; at += 1) {
      if (list[at].foundBy === search) found.push(list[at]);
    }
    return found;
  };

  /** Every indexed word, as one search text. */
  const vocabulary = () => Array.from(index.words.values(), word => word.searchText).join('');

  return { add, find, vocabulary };
};
