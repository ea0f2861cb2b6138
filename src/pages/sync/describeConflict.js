import {
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  labelOf,
  translate,
} from '../../localization';
import { differingKeys, FIELDS_BY_TYPE, photoNamesOf } from '../../records';
import { selectCurrency, selectRecord } from '../../selectors';

const say = (key, params) => translate(`sync:conflicts.${key}`, params);

const nameOf = (state, type, id) => selectRecord(state, type, id)?.name ?? say('unnamed');

const describeRow = (row, field, state) =>
  field.fields
    .filter(({ key, kind }) => kind !== 'photoName' && row[key] !== undefined)
    .map(part => say('pair', { label: labelOf(part), value: describe(row[part.key], part, state) }))
    .join(', ');

const DESCRIBE_BY_KIND = {
  money: (value, field, state) => formatMoney(value, selectCurrency(state)),
  measure: formatNumber,
  count: formatNumber,
  date: value => formatDate(value),
  roughDate: value => formatDate(value),
  instant: formatInstant,
  flag: value => say(value ? 'yes' : 'no'),
  choice: (value, { key }) => translate(`fields:choices.${key}.${value}`),
  reference: (id, { labelType = 'jewelry' }, state) => nameOf(state, labelType, id),
  references: (ids, field, state) => ids.map(id => nameOf(state, 'jewelry', id)).join(', '),
  rows: (rows, field, state) =>
    rows
      .map(row => describeRow(row, field, state))
      .filter(Boolean)
      .join('\n'),
};

const describe = (value, field, state) =>
  value === undefined ? '' : (DESCRIBE_BY_KIND[field.kind]?.(value, field, state) ?? value);

const sideOf = (record, field, state) => {
  const photoNames = field.key === 'photos' ? photoNamesOf(record) : [];
  const text = describe(record[field.key], field, state);
  return { photoNames, text: text || (photoNames.length > 0 ? '' : say('blank')) };
};

const inWords = text => ({ text, photoNames: [] });

/** A delete says nothing about fields, and its tombstone may no longer have any. */
const fieldDifferences = (current, copy, state) => {
  if (copy.deleted) return [];
  const keys = differingKeys(current, copy);
  const fields = FIELDS_BY_TYPE[copy.type].filter(({ key }) => keys.includes(key));
  const differences = fields.map(field => ({
    label: labelOf(field),
    now: sideOf(current, field, state),
    copy: sideOf(copy, field, state),
  }));
  if (fields.length === keys.length) return differences;
  return [...differences, { label: say('newerFields') }];
};

/** A conflict copy for the page: its `title`, its `kind`, and each `{ label, now, copy }` that differs. */
export const describeConflict = (state, { record: copy }) => {
  // A wipe can take the record while its card is still on screen.
  const current = selectRecord(state, copy.type, copy.id) ?? copy;
  const kind = say(`kinds.${copy.type}`);
  const [now, inCopy] = [current, copy].map(side => inWords(say(side.deleted ? 'yes' : 'no')));
  const deletion =
    current.deleted === copy.deleted ? [] : [{ label: say('deleted'), now, copy: inCopy }];
  const ownName = current.name ?? copy.name ?? kind;
  return {
    title: copy.type === 'travelItem' ? nameOf(state, 'jewelry', copy.id) : ownName,
    kind,
    differences: [...deletion, ...fieldDifferences(current, copy, state)],
  };
};
