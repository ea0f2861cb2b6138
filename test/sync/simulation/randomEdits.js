import { FIELDS_BY_TYPE, RECORD_TYPES } from '../../../src/records';
import { selectTable } from '../../../src/selectors';
import { DAY_MS } from '../../../src/utilities';
import { groupOf, isList } from './places';

const FIRST_DAY = Date.UTC(2000, 0, 1);
const FIELDS_IN_PLAY = 3;

/** A form drops a row that is all blank, so no row is. */
const withFirstRequired = ([first, ...others]) => [{ ...first, isRequired: true }, ...others];

export const liveOn = (phone, type) =>
  phone.app.select(selectTable(type)).rows.filter(record => !record.deleted);

/**
 * Makes records and edits of any type from its field list. No text, number or date is used twice.
 * A history keeps to a few fields of each type, so that its phones often write the same ones, and
 * successive seeds take the fields in turn.
 */
export const createRandomEdits = ({ random, seed, files }) => {
  let count = 0;
  const number = () => {
    count += 1;
    return count;
  };
  const word = () => `word${number()}x`;
  const day = () => new Date(FIRST_DAY + number() * DAY_MS).toISOString().slice(0, 10);
  const reference = ({ labelType = 'jewelry' }, phone) => random.pick(liveOn(phone, labelType))?.id;
  const file = extension => (field, phone) => {
    const name = `${word()}.${extension}`;
    files.add(phone, name);
    return name;
  };
  const VALUE_BY_KIND = {
    text: word,
    longText: word,
    textList: word,
    idSet: () => [word()],
    money: () => number() * 100,
    measure: number,
    count: number,
    instant: number,
    date: day,
    anyDate: day,
    roughDate: () => random.pick([day, day, () => `${1000 + number()}*`])(),
    choice: ({ choices }) => random.pick(choices),
    flag: () => random.chance(0.5),
    reference,
    references: reference,
    photoName: file('jpg'),
    fileName: file('pdf'),
    rows: ({ fields }, phone) => ({
      id: `row${number()}`,
      ...valuesOf(withFirstRequired(fields), phone, 0.4),
    }),
  };
  const valueOf = (field, phone) => VALUE_BY_KIND[field.kind](field, phone);

  /** The keys of these fields. One that is not required has a value with these odds. */
  const valuesOf = (fields, phone, odds) =>
    Object.fromEntries(
      fields.flatMap(field => {
        const isFilled = field.isRequired || random.chance(odds);
        const value = isFilled ? valueOf(field, phone) : undefined;
        if (isList(field)) {
          const rows = value && [value, valueOf(field, phone), valueOf(field, phone)];
          return [[field.key, rows && [...new Set(rows)]]];
        }
        if (field.kind !== 'money') return [[field.key, value]];
        const isForeign = isFilled && random.chance(0.2);
        const foreign = isForeign ? { currency: 'GBP', amount: valueOf(field) } : undefined;
        return [
          [field.key, value],
          [`${field.key}Foreign`, foreign],
        ];
      })
    );

  const withFieldEdited = (source, fields, field, phone) => {
    const group = fields.filter(each => groupOf(each) === groupOf(field));
    return { ...source, ...valuesOf(group, phone, 0.85) };
  };

  const editedList = (list, rows, phone) => {
    const row = random.pick(rows);
    const add = () => [...new Set([...rows, valueOf(list, phone) ?? []].flat())];
    const remove = () => rows.filter(each => each !== row);
    const moveFirst = () => {
      const moved = random.pick(rows.slice(1));
      return [moved, ...rows.filter(each => each !== moved)];
    };
    const change = () => {
      const part = random.pick(
        withFirstRequired(list.fields).filter(({ key }) => key !== 'fileName')
      );
      const edited = withFieldEdited(row, withFirstRequired(list.fields), part, phone);
      return rows.map(each => (each === row ? edited : each));
    };
    const choices = [
      add,
      ...(row ? [remove] : []),
      ...(row && list.fields ? [change, change] : []),
      ...(rows.length > 1 ? Array(3).fill(moveFirst) : [add]),
    ];
    return random.pick(choices)();
  };

  const inTurn = (items, size) =>
    items.length > 0
      ? Array.from({ length: size }, (_, at) => items[(seed * size + at) % items.length])
      : [];
  // The collection's currency is changed by its own action, and a travel item names its own piece.
  const isFree = ({ kind, key }) => kind !== 'currency' && key !== 'jewelryId';
  const fieldsInPlay = Object.fromEntries(
    RECORD_TYPES.map(type => {
      const fields = FIELDS_BY_TYPE[type].filter(isFree);
      const single = fields.filter(field => !isList(field));
      const lists = inTurn(fields.filter(isList), 2);
      const labels = single.filter(({ labelType }) => labelType === 'location');
      return [type, [...inTurn(single, FIELDS_IN_PLAY), ...labels, ...lists, ...lists]];
    })
  );

  return {
    pickField: type => random.pick(fieldsInPlay[type]),

    newRecord: (type, phone) => {
      const isNeeded = field => field.isRequired || field.cell === 'day';
      const needed = valuesOf(FIELDS_BY_TYPE[type].filter(isNeeded), phone, 1);
      const values = valuesOf([...new Set(fieldsInPlay[type])], phone, 0.5);
      const id = needed.jewelryId ?? random.id();
      return { ...values, ...needed, ...(needed.status && { status: 'owned' }), type, id };
    },

    /** The record with one of its fields, or of those that `isAllowed`, edited. */
    edited: (record, phone, isAllowed = () => true) => {
      const field = random.pick(fieldsInPlay[record.type].filter(isAllowed));
      if (!field) return record;
      if (!isList(field)) return withFieldEdited(record, FIELDS_BY_TYPE[record.type], field, phone);
      const rows = editedList(field, record[field.key] ?? [], phone);
      return { ...record, [field.key]: rows.length > 0 ? rows : undefined };
    },
  };
};
