import { formatDate, formatNumber, labelOf, translate } from '../../localization';
import { JEWELRY_FIELDS } from '../../records';
import { clipText } from '../../utilities';

const LONGEST_SHOWN = 1000;

const textOf = ({ key, kind, labelType }, value, { labelNameOf, money }) => {
  if (labelType) return labelNameOf(labelType, value) ?? '';
  if (kind === 'money') return money(value);
  if (kind === 'date' || kind === 'roughDate') return formatDate(value);
  if (kind === 'choice') return translate(`fields:choices.${key}.${value}`);
  return typeof value === 'number' ? formatNumber(value) : clipText(value, LONGEST_SHOWN);
};

const factsOf = (fields, record, names, path) =>
  fields.flatMap(field => {
    const value = record[field.key];
    if (value === undefined) return [];
    if (field.kind === 'rows') {
      return value.flatMap(row => factsOf(field.fields, row, names, `${row.id}.`));
    }
    return { key: path + field.key, label: labelOf(field), value: textOf(field, value, names) };
  });

/** Every filled field of a piece that is not stored yet, as `{ key, label, value }`. */
export const plannedFactsOf = (piece, names) => factsOf(JEWELRY_FIELDS, piece, names, '');
