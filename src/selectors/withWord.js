import { LABEL_TYPES } from '../records';
import { oncePerObject } from '../utilities';
import { searchTextOf } from './pieceEntries';

// A list of its own is scanned in about half the time that it takes to visit each entry for its text.
const searchTextsOf = oncePerObject(entries => entries.map(searchTextOf));

/** A lookup of the ids of this type's labels whose name holds the word, or null if there are none. */
const labelsWithWord = ({ list }, word) => {
  const ids = list.flatMap(label => (label.foldedName.includes(word) ? label.ids : []));
  return ids.length > 0 ? new Set(ids) : null;
};

/**
 * The entries that hold a folded word in their own text or in a label's name. This runs on every
 * keystroke, and an interpreter pays for each call, so it is one plain loop.
 */
export const withWord = (entries, word, labels) => {
  const [categories, locations, collections] = LABEL_TYPES.map(type =>
    labelsWithWord(labels[type], word)
  );
  const texts = searchTextsOf(entries);
  const found = [];
  for (let at = 0; at < texts.length; at += 1) {
    if (
      texts[at].includes(word) ||
      categories?.has(entries[at].categoryId) ||
      locations?.has(entries[at].locationId) ||
      collections?.has(entries[at].collectionId)
    ) {
      found.push(entries[at]);
    }
  }
  return found;
};
