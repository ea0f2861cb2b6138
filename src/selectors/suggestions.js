import { createSelector } from '@reduxjs/toolkit';

import { FIELDS_BY_TYPE } from '../records';
import { filterByQuery, memoizeByObject, memoizeByValue, toSearchText } from '../utilities';
import { countUse, mergeSpellings } from './spellings';

const MOST_SUGGESTIONS = 6;

const countField = (field, pool, records, uses) => {
  if (field.suggests === pool) {
    records.forEach(
      record =>
        record[field.key] && [].concat(record[field.key]).forEach(text => countUse(uses, text))
    );
  }
  field.fields
    ?.filter(inner => inner.suggests === pool)
    .forEach(inner =>
      records.forEach(record => countField(inner, pool, record[field.key] ?? [], uses))
    );
};

const selectOwnValues = memoizeByValue(pool =>
  createSelector([state => state.records], tables => {
    const uses = new Map();
    Object.entries(FIELDS_BY_TYPE).forEach(([type, fields]) => {
      const live = tables[type].rows.filter(record => !record.deleted);
      fields.forEach(field => countField(field, pool, live, uses));
    });
    return [...mergeSpellings(uses).values()].sort((a, b) => b.uses - a.uses);
  })
);

// A piece may be left with a jeweler or lent to anyone, so all people are suggested as keepers.
const selectKeepers = createSelector(
  [selectOwnValues('keeper'), selectOwnValues('person')],
  (keepers, people) => {
    const keys = new Set(keepers.map(({ key }) => key));
    return keepers.concat(people.filter(({ key }) => !keys.has(key)));
  }
);

/**
 * A selector of the values already used in the fields that share a pool, the commonest first. The
 * `keeper` pool goes on with every other person.
 */
export const selectPool = pool => (pool === 'keeper' ? selectKeepers : selectOwnValues(pool));

const searchTextOfName = memoizeByObject(({ name }) => toSearchText(name));

export const suggestionsFor = (pool, typed) => {
  if (pool.some(({ name }) => name === typed)) return [];
  return filterByQuery(pool, typed, searchTextOfName)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name }) => name);
};
