import { isOverdue, LABEL_TYPES, labelKeyOf, openStayOf } from '../records';
import {
  compareAscending,
  foldText,
  isSurelyBefore,
  memoizeByValue,
  sortKeyOf,
  yearsBefore,
} from '../utilities';
import { searchEntries } from './searchEntries';
import { indexBy } from './sortedLists';
import { countUse, mergeSpellings } from './spellings';

/** As a label filter: the pieces that have no label of that type. */
export const NO_LABEL = '(none)';

const STALE_APPRAISAL_YEARS = 3;

/** A gift, or a piece that was made from others, is not expected to have a price. */
export const lacksPrice = ({ price, isPriceForeign, isGift, piece }) =>
  price === undefined && !isPriceForeign && !isGift && !piece.remadeFromIds?.length;

const TRAIT_TESTS = {
  out: () => entry => !!openStayOf(entry.piece),
  overdue: today => entry => isOverdue(openStayOf(entry.piece), today),
  gift: () => entry => entry.isGift,
  noPhoto: () => entry => !entry.piece.photos?.length,
  noPrice: () => lacksPrice,
  noAppraisal: () => entry => entry.value === undefined && !entry.isValueForeign,
  staleAppraisal: today => {
    const limit = yearsBefore(today, STALE_APPRAISAL_YEARS);
    // "2024" is not over three years before January 2027 until all of it is.
    return ({ appraisal, status }) =>
      status === 'owned' && isSurelyBefore(appraisal?.appraisalDate, limit);
  },
};

export const PIECE_TRAITS = Object.keys(TRAIT_TESTS);

const TEXTS_OF = {
  designer: piece => (piece.designer ? [piece.designer] : []),
  material: piece => (piece.material ? [piece.material] : []),
  period: piece => (piece.period ? [piece.period] : []),
  stone: piece => piece.gemstones?.map(gemstone => gemstone.type) ?? [],
};

/** The filters whose value is a piece's own text, in any spelling. */
const TEXT_FILTERS = Object.keys(TEXTS_OF);

const textTest = (filter, wanted) => {
  const key = foldText(wanted);
  const isWanted = memoizeByValue(text => foldText(text) === key);
  return entry => TEXTS_OF[filter](entry.piece).some(isWanted);
};

/** What these entries offer a text filter: `{ key, name, uses }` by name, counting each piece once. */
export const countTexts = (entries, filter) => {
  const fold = memoizeByValue(foldText);
  const uses = new Map();
  entries.forEach(({ piece }) =>
    TEXTS_OF[filter](piece).forEach((text, at, texts) => {
      if (texts.findIndex(other => fold(other) === fold(text)) === at) countUse(uses, text);
    })
  );
  return [...mergeSpellings(uses).values()]
    .map(spelling => ({ ...spelling, sortKey: sortKeyOf(spelling.key) }))
    .sort((a, b) => compareAscending(a.sortKey, b.sortKey));
};

/** A label filter as a key of an entry and the values that pass. */
const labelChoice = (type, id, labels, entries) => {
  const key = labelKeyOf(type);
  const { byId } = labels[type];
  const values =
    id === NO_LABEL
      ? [...indexBy(entries, key).keys()].filter(other => !byId.has(other))
      : byId.get(id)?.ids;
  // A label that has been deleted no longer filters.
  return values && { key, values };
};

/** Starts from the smallest group that an index has ready, and tests only its entries. */
const withChoices = (entries, choices) => {
  const readyFor = ({ key, values }) =>
    values.length === 1 ? (indexBy(entries, key).get(values[0]) ?? []) : undefined;
  return choices
    .map(choice => ({ ...choice, ready: readyFor(choice) }))
    .sort((a, b) => (a.ready ?? entries).length - (b.ready ?? entries).length)
    .reduce(
      (found, { key, values, ready }) =>
        found === entries && ready ? ready : found.filter(entry => values.includes(entry[key])),
      entries
    );
};

/**
 * The entries that pass every filter and match `query`.
 * `filters` is `{ category, location, collection, status, designer, material, period, stone, traits }`,
 * all optional.
 */
export const findEntries = (entries, { query = '', filters = {}, labels, today }) => {
  const choices = [
    ...LABEL_TYPES.map(type => labelChoice(type, filters[type], labels, entries)),
    filters.status && { key: 'status', values: [filters.status] },
    filters.location === NO_LABEL && { key: 'status', values: ['owned'] },
  ].filter(Boolean);
  const tests = [
    ...TEXT_FILTERS.filter(key => filters[key]).map(key => textTest(key, filters[key])),
    ...(filters.traits ?? []).map(trait => TRAIT_TESTS[trait](today)),
  ];
  const filtered = tests.reduce((found, test) => found.filter(test), withChoices(entries, choices));
  return searchEntries(entries, filtered, query, labels);
};

/** This `{ query, filters }` without the parts that would hide any of these entries. */
export const searchThatShows = (entries, { query, filters }, context) => {
  const showsAll = part => findEntries(entries, { ...context, ...part }).length === entries.length;
  const { traits, ...choices } = filters;
  return {
    query: showsAll({ query }) ? query : '',
    filters: {
      traits: traits.filter(trait => showsAll({ filters: { traits: [trait] } })),
      ...Object.fromEntries(
        Object.entries(choices).filter(([key, value]) => showsAll({ filters: { [key]: value } }))
      ),
    },
  };
};
