import { createSelector } from '@reduxjs/toolkit';

import { translate } from '../localization';
import { FIELDS_BY_TYPE } from '../records';
import {
  filterByQuery,
  foldText,
  memoizeByObject,
  memoizeByValue,
  toSearchText,
} from '../utilities';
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

const followedBy = (own, others) => {
  const keys = new Set(own.map(({ key }) => key));
  return own.concat(others.filter(({ key }) => !keys.has(key)));
};

const LONGER_POOLS = {
  // A piece may be left with a jeweler or lent to anyone, so all people are suggested as keepers.
  keeper: createSelector([selectOwnValues('keeper'), selectOwnValues('person')], followedBy),
  period: createSelector([selectOwnValues('period')], own =>
    followedBy(
      own,
      translate('fields:periods', { returnObjects: true }).map(name => ({
        key: foldText(name),
        name,
      }))
    )
  ),
};

/**
 * A selector of the values already used in the fields that share a pool, the commonest first. The
 * `keeper` pool goes on with every other person, and `period` with the well-known ones.
 */
export const selectPool = pool => LONGER_POOLS[pool] ?? selectOwnValues(pool);

const searchTextOfName = memoizeByObject(({ name }) => toSearchText(name));

export const suggestionsFor = (pool, typed) => {
  if (pool.some(({ name }) => name === typed)) return [];
  return filterByQuery(pool, typed, searchTextOfName)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name }) => name);
};
