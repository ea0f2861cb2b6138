import { labelOf, translate } from '../../localization';
import {
  DELETED_CELL,
  describeCell,
  isBookkeepingCell,
  showRow,
  showValue,
  titleOf,
  typeNameOf,
  valueOfCell,
} from '../../records';
import { isSameValue } from '../../utilities';

const say = key => translate(`sync:conflicts.${key}`);

const describeRow = (row, field, context) => {
  if (row === undefined) return { text: say('removed') };
  const text = showValue(field, { [field.key]: [row] }, context);
  return { text, photoName: field.key === 'photos' ? row.fileName : undefined };
};

const describeValue = (value, { fields, isRow }, context) => {
  if (isRow) return describeRow(value, fields[0], context);
  const lines = fields.map((field, at) =>
    at === 0
      ? showValue(field, value ?? {}, context)
      : showRow({ fields: [field] }, value ?? {}, context)
  );
  return { text: lines.filter(Boolean).join('\n') || say('blank') };
};

const describeSides = (current, cell, values, context) => {
  if (cell === DELETED_CELL) {
    const sides = values.map(value => ({ text: translate(`sync:values.${value ? 'yes' : 'no'}`) }));
    return { field: say('deleted'), sides };
  }
  const parts = describeCell(current.type, cell);
  if (parts.fields.length === 0) return { field: say('newerFields') };
  const sides = values.map(value => describeValue(value, parts, context));
  const field = labelOf(parts.fields[0]);
  if (!parts.rowName) return { field, sides };
  const row = valueOfCell(current, parts.rowName);
  return {
    field: translate('sync:conflicts.fieldOfRow', { list: labelOf(parts.list), field }),
    row: describeRow(row, parts.list, context),
    isRowRemoved: !row,
    sides,
  };
};

/**
 * A conflict copy for the page: the record's `title` and `kind`, the `field`, and its two `sides`,
 * each `{ text, photoName }`: as it is now, and as the copy has it. For a field of a row it also has
 * that `row`, and `isRowRemoved`. `context` is `showValue`'s.
 */
export const describeConflict = ({ cell, record: copy }, context) => {
  // A reset can take the record while its card is still on screen.
  const current = context.find(copy.type, copy.id) ?? copy;
  const values = [current, copy].map(record => valueOfCell(record, cell));
  return {
    title: titleOf(current, context.find),
    kind: typeNameOf(copy.type),
    isSame: isSameValue(...values),
    ...describeSides(current, cell, values, context),
  };
};

const fateOf = ({ deleted, boughtAsId }) => {
  if (!deleted) return 'back';
  return boughtAsId ? 'bought' : 'deleted';
};

/**
 * A deletion that missed an edit: the record's `title` and `kind`, its `fate` (deleted, bought, or
 * already back), and the labels of the `fields` that the edit wrote.
 */
export const describeDeletionConflict = ({ record: copy, stamp }, find) => {
  const current = find(copy.type, copy.id) ?? copy;
  const labels = Object.entries(current.stamps ?? {})
    .filter(([, other]) => isSameValue(other, stamp))
    .map(([name]) => describeCell(copy.type, name))
    .filter(cell => !isBookkeepingCell(cell))
    .flatMap(({ list, fields }) => list ?? fields[0] ?? [])
    .map(field => labelOf(field));
  return {
    title: titleOf(current, find),
    kind: typeNameOf(copy.type),
    fate: fateOf(current),
    fields: [...new Set(labels)].join(', '),
  };
};
