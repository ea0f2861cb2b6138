import { FIELD_KINDS, FIELDS_BY_TYPE, rowsByKey } from '../../../src/records';
import { memoizeByObject } from '../../../src/utilities';

// A place is one thing that the owner can write in a record. Places are worked out from the field
// lists, and named as conflict copies name them:
// - `notes`, or `status` for fields that belong together;
// - `stays`, the order of a list;
// - `stays/<row>`, whether the list has that row;
// - `stays/<row>/cost`;
// - `deleted`.

export const groupOf = field => field.cell ?? field.key;

export const isList = field => !!FIELD_KINDS[field.kind].isList;

/** The numbers alone, since a change of currency may make any of them the foreign one. */
const amountsIn = (source, key) => {
  const foreign = source[`${key}Foreign`];
  const amounts = [source[key], foreign?.amount, foreign?.equivalent?.amount].filter(Boolean);
  return amounts.length > 0 ? { amounts: amounts.sort() } : undefined;
};

const addValues = (places, prefix, fields, source) =>
  fields.forEach(field => {
    const name = prefix + groupOf(field);
    if (!isList(field)) {
      const value = field.kind === 'money' ? amountsIn(source, field.key) : source[field.key];
      if (value !== undefined) places.set(name, { ...places.get(name), [field.key]: value });
    } else if (source[field.key]) {
      const rows = rowsByKey(field, source[field.key]);
      places.set(name, [...rows.keys()]);
      rows.forEach((row, key) => {
        places.set(`${name}/${key}`, true);
        addValues(places, `${name}/${key}/`, field.fields ?? [], row);
      });
    }
  });

/** What a record shows, as a map from each place that is not blank to its value. */
export const placesOf = memoizeByObject(record => {
  const places = new Map(record.deleted ? [['deleted', true]] : []);
  addValues(places, '', FIELDS_BY_TYPE[record.type], record);
  return places;
});

/** A place's `field`, the `list` and `row` that it is in, and whether it `isOrder` or `isRow`. */
export const describePlace = (type, place) => {
  const [first, key, part] = place.split('/');
  const named = (fields, name) => fields?.find(each => groupOf(each) === name);
  const top = named(FIELDS_BY_TYPE[type], first);
  const field = part ? named(top.fields, part) : top;
  const list = top && isList(top) ? top : undefined;
  return {
    field,
    list,
    row: key && `${first}/${key}`,
    isOrder: !!list && !key,
    isRow: !!key && !part,
    isBookkeeping: !!(top?.isBookkeeping || field?.isBookkeeping),
  };
};
