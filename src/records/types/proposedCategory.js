import { foldText, memoizeByObject } from '../../utilities';

/** Other words for the pieces of a built-in category. They count only where no category is named. */
const OTHER_WORDS = {
  'built-in-rings': ['band', 'signet', 'solitaire'],
  'built-in-necklaces': ['chain', 'choker', 'collar', 'lariat', 'strand', 'torque'],
  'built-in-earrings': ['stud', 'hoop', 'huggie', 'ear cuff', 'ear clip'],
  'built-in-bracelets': ['bangle', 'cuff'],
  'built-in-pendants': ['locket', 'medallion'],
  'built-in-brooches': ['pin', 'broach'],
  'built-in-watches': ['wristwatch'],
  'built-in-anklets': ['ankle chain'],
  'built-in-sets': ['parure'],
};

/** Phrases that end in the name of one category and mean another, or none of the built-in ones. */
const MISLEADING_PHRASES = [
  [/\bear ring/g, 'earring'],
  [/\bankle bracelet/g, 'anklet'],
  [/\bcuff link/g, 'cufflink'],
];

// In "Ring set with pearls" and "Pendant on a chain", the piece is named before this word.
const DETAILS = / (set with|set in|with|on|from|for|in) .*/;

const singularOf = word => word.replace(/(ch|sh|ss|x)es$/, '$1').replace(/([^s])s$/, '$1');

const singularWordsOf = text =>
  MISLEADING_PHRASES.reduce(
    (words, [phrase, meaning]) => words.replace(phrase, meaning),
    foldText(text)
      .split(/[^a-z0-9\u0080-\uffff]+/)
      .filter(Boolean)
      .map(singularOf)
      .join(' ')
  );

/** Two lists of `{ id, phrase }`: the names of the categories, and their other words. */
const phraseListsOf = memoizeByObject(({ list, byId }) => [
  list.map(({ id, name }) => ({ id, phrase: singularWordsOf(name) })),
  Object.entries(OTHER_WORDS).flatMap(([id, phrases]) =>
    byId.has(id) ? phrases.map(phrase => ({ id: byId.get(id).id, phrase })) : []
  ),
]);

/** The last phrase names the piece, as in "Pendant necklace". Of two that end together, the longer does. */
const idOfLastPhrase = (words, phrases) =>
  phrases
    .map(({ id, phrase }) => ({ id, phrase, at: ` ${words} `.lastIndexOf(` ${phrase} `) }))
    .filter(({ phrase, at }) => phrase && at >= 0)
    .sort((a, b) => b.at + b.phrase.length - (a.at + a.phrase.length) || a.at - b.at)[0]?.id;

/**
 * The id of the category that a piece's name suggests, if any. `categories` is the index that
 * `selectLabels` gives, so the user's own categories count and deleted ones do not.
 */
export const categoryProposedBy = (name, categories) => {
  const words = singularWordsOf(name).replace(DETAILS, '');
  const [names, otherWords] = phraseListsOf(categories);
  return idOfLastPhrase(words, names) ?? idOfLastPhrase(words, otherWords);
};
