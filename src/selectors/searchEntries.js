import { LABEL_TYPES, labelKeyOf } from '../records';
import { hasTerm, memoizeByObject, respellingsOf, searchTermsOf, toSearchText } from '../utilities';
import { relatedNamesFor, searchableTextOf, yearsInHistoryOf } from './pieceSearchText';
import { createWordIndex, indexBy } from './sortedLists';

const YEAR = /^\d{4}$/;

const wordIndex = createWordIndex(entry => searchableTextOf(entry.piece));

/** Indexes some of the entries of a list of this length, ahead of a search. */
export const indexWordsOf = wordIndex.add;

const searchTextOfLabel = memoizeByObject(label => toSearchText(label.name));
const yearsOfEntry = entry => yearsInHistoryOf(entry.piece);

const groupsUnderLabels = (entries, term, labels) =>
  LABEL_TYPES.flatMap(type =>
    labels[type].list
      .filter(label => hasTerm(searchTextOfLabel(label), term))
      .flatMap(label => label.ids)
      .map(id => indexBy(entries, labelKeyOf(type)).get(id) ?? [])
  );

/** The entries of which "from Mom" is true or, with no name after it, "sold to". */
const entriesInRelation = (entries, [word], nameTerm = [' ']) => {
  const namesOf = relatedNamesFor(word.trim());
  return namesOf ? entries.filter(({ piece }) => hasTerm(namesOf(piece), nameTerm)) : [];
};

/**
 * Those of the `candidates`, which are among `entries`, that have every word of the query: in their
 * own text, in a label's name, or in what their History says.
 */
export const searchEntries = (entries, candidates, query, labels) => {
  const terms = searchTermsOf(query);
  const withTerm = (found, term, nextTerm) =>
    wordIndex.find(entries, term, {
      candidates: found,
      others: [
        ...groupsUnderLabels(entries, term, labels),
        (nextTerm && entriesInRelation(found, term, nextTerm)) || [],
        (YEAR.test(term[0]) && indexBy(entries, yearsOfEntry).get(term[0])) || [],
      ],
    });
  // The last word goes first, so that "from" looks only at the pieces that name the person.
  const withAll = some =>
    some.reduceRight((found, term, at) => withTerm(found, term, some[at + 1]), candidates);

  const found = withAll(terms);
  // A last word "to" is more likely the start of "topaz", unless that finds nothing.
  const isUnfinished =
    found.length === 0 && terms.length > 1 && relatedNamesFor(terms.at(-1)[0].trim());
  return isUnfinished ? entriesInRelation(withAll(terms.slice(0, -1)), terms.at(-1)) : found;
};

/**
 * For a query that finds none of these entries, the one that finds most once one letter is corrected.
 * Undefined if no such correction finds any.
 */
export const correctedQueryOf = (entries, query, labels) => {
  const count = text => searchEntries(entries, entries, text, labels).length;
  if (count(query) > 0) return undefined;
  const labelTexts = LABEL_TYPES.flatMap(type => labels[type].list.map(searchTextOfLabel));
  const [best] = respellingsOf(query, wordIndex.vocabulary() + labelTexts.join(''))
    .map(text => ({ text, found: count(text) }))
    .sort((a, b) => b.found - a.found);
  return best?.found > 0 ? best.text : undefined;
};
