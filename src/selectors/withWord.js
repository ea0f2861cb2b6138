import { LABEL_TYPES, labelKeyOf } from '../records';
import { memoizeByObject } from '../utilities';
import { searchTextOf } from './pieceEntries';

/** A list's search texts as one string, a line each, and the offset at which each line ends. */
const linesOf = memoizeByObject(entries => {
  const texts = entries.map(searchTextOf);
  let end = 0;
  const ends = texts.map(text => {
    end += text.length + 1;
    return end;
  });
  return { text: texts.join('\n'), ends };
});

/** One scan of one string makes a call per match, where an interpreter would pay for one per entry. */
const withWordInText = (entries, word) => {
  const { text, ends } = linesOf(entries);
  const found = [];
  let line = 0;
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, ends[line])) {
    while (ends[line] <= at) line += 1;
    found.push(entries[line]);
  }
  return found;
};

/** The entries that hold a folded word in their own text or in a label's name, in their order. */
export const withWord = (entries, word, labels) =>
  LABEL_TYPES.reduce(
    (found, type) => {
      const named = labels[type].list.filter(label => label.foldedName.includes(word));
      if (named.length === 0) return found;
      const ids = new Set(named.flatMap(label => label.ids));
      const key = labelKeyOf(type);
      let next = 0;
      return entries.filter(entry => {
        if (entry !== found[next]) return ids.has(entry[key]);
        next += 1;
        return true;
      });
    },
    withWordInText(entries, word)
  );
