import { hasTerm, isWordTerm, splitAtSpaces, toSearchText } from '../../utilities';

/* eslint-disable no-param-reassign -- an item carries its number, which is quicker than a Map */

const WORD_STARTS = / [^ ]{1,2}/g;
// Edited items leave their earlier versions behind, so the index starts again once it is this many
// times larger than any list.
const MOST_GROWTH = 3;

/**
 * One index of words for every list of items that have a `textOf(item)`. It does not depend on a
 * list's order, and adds an item when it first meets it, so a sort costs nothing and a save one item.
 * Each word is folded once, however many items have it. The index sets an item's `indexNumber`.
 */
export const createWordIndex = textOf => {
  // Numbers are never reused, so one below `firstNumber` is from before the index started again.
  let firstNumber = 1;
  let itemCount = 0;
  let longestList = 0;
  let words;
  let wordsByStart;
  // For each indexed list, one more than each item's position in it, by the item's slot.
  let positionsByList;

  const startAgain = () => {
    firstNumber += itemCount;
    itemCount = 0;
    [words, wordsByStart, positionsByList] = [new Map(), new Map(), new WeakMap()];
  };
  startAgain();

  const addWord = typed => {
    const word = { searchText: toSearchText(typed), slots: [] };
    words.set(typed, word);
    word.searchText.match(WORD_STARTS)?.forEach(start => {
      const group = wordsByStart.get(start);
      if (group) group.push(word);
      else wordsByStart.set(start, [word]);
    });
    return word;
  };

  const addItem = item => {
    const slot = itemCount;
    const typedWords = splitAtSpaces(textOf(item));
    for (let at = typedWords.length - 1; at >= 0; at -= 1) {
      const { slots } = words.get(typedWords[at]) ?? addWord(typedWords[at]);
      slots[slots.length] = slot;
    }
    item.indexNumber = firstNumber + slot;
    itemCount += 1;
    return slot;
  };

  const limitGrowth = listLength => {
    longestList = Math.max(longestList, listLength);
    if (itemCount > MOST_GROWTH * longestList) startAgain();
  };

  /** Adds the new ones among some items of a list of this length, ahead of a search. */
  const add = (items, listLength) => {
    limitGrowth(listLength);
    items.forEach(item => item.indexNumber >= firstNumber || addItem(item));
  };

  const positionsIn = list => {
    if (!positionsByList.has(list)) {
      limitGrowth(list.length);
      // There is room for every item to be new.
      const positions = new Int32Array(itemCount + list.length);
      const first = firstNumber;
      for (let at = list.length - 1; at >= 0; at -= 1) {
        const slot = list[at].indexNumber - first;
        positions[slot >= 0 ? slot : addItem(list[at])] = at + 1;
      }
      positionsByList.set(list, positions);
    }
    return positionsByList.get(list);
  };

  const wordsThatMayHave = term => {
    if (!isWordTerm(term)) return [[...words.values()]];
    const start = term[0].slice(0, 3);
    if (start.length === 3) return [wordsByStart.get(start) ?? []];
    return [...wordsByStart].filter(([key]) => key.startsWith(start)).map(([, group]) => group);
  };

  /**
   * Those of `candidates` that have the term, or are in one of the lists `others`. The candidates and
   * the others are parts of `list`, and the result is in its order.
   */
  const find = (list, term, { candidates = list, others = [] } = {}) => {
    const positions = positionsIn(list);
    const groups = others.map(items => items.map(item => item.indexNumber - firstNumber));
    wordsThatMayHave(term).forEach(group =>
      group.forEach(word => hasTerm(word.searchText, term) && groups.push(word.slots))
    );
    const isFound = new Uint8Array(list.length + 1);
    groups.forEach(slots => {
      for (let at = slots.length - 1; at >= 0; at -= 1) isFound[positions[slots[at]] ?? 0] = 1;
    });
    if (candidates !== list) {
      return candidates.filter(item => isFound[positions[item.indexNumber - firstNumber]]);
    }
    // The engine's own search steps over the items that were not found.
    const found = [];
    for (let at = isFound.indexOf(1, 1); at > 0; at = isFound.indexOf(1, at + 1)) {
      found[found.length] = list[at - 1];
    }
    return found;
  };

  /** Every indexed word, as one search text. */
  const vocabulary = () => Array.from(words.values(), word => word.searchText).join('');

  return { add, find, vocabulary };
};
