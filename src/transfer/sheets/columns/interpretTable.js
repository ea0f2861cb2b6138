import { letScreenDraw } from '../../../utilities';
import { headingOf, FIELD_BY_KEY, ROWS_PER_SLICE, TO_NOTES } from './columns';
import { isExportedTable, matchColumns } from './matchColumns';
import { inferNotation } from './notation';
import { unguardFormula, unguardText } from '../cells/textGuard';

const ROWS_THAT_SHOW_COUNTING = 50;

/** A column that only numbers the rows says nothing of the pieces, and shifts when a row is added. */
const isCounter = (rows, { index, target }) => {
  const numbers = rows
    .slice(0, ROWS_THAT_SHOW_COUNTING)
    .map(cells => cells[index])
    .filter(cell => /^\d+\.?$/.test(cell));
  return (
    target === TO_NOTES &&
    numbers.length > 1 &&
    numbers.every((number, at) => Number(number) === Number(numbers[0]) + at)
  );
};

/** Adds the `notations` of a column's fields, and as `guesses` the parts that the user may flip. */
const withNotation = (rows, column, columns, answers, context) => {
  const notations = {};
  const guesses = new Map();
  (column.readings ?? (column.field ? [column.field] : [])).forEach(field => {
    const inferred = Object.entries(inferNotation(rows, { ...column, field }, columns, context));
    notations[field.key] = Object.fromEntries(
      inferred.map(([name, { value: guessed, example, options }]) => {
        const id = `${column.id}.${name}`;
        const value = (options && answers.flips?.[id]) ?? guessed;
        if (options) guesses.set(id, { id, name, value, example, options });
        return [name, value];
      })
    );
  });
  return { ...column, notations, guesses: [...guesses.values()] };
};

/** Decides what each of a table's columns is, and how it writes its values. */
export const interpretTable = async (table, answers, planContext) => {
  const isOwnExport = isExportedTable(table);
  const context = { ...planContext, isOwnExport, numberTexts: table.numberTexts };
  const matched = matchColumns(table, answers, context);
  const cellRows = table.rows.map(({ cells }) => cells);
  const columns = [];
  for (const column of matched) {
    columns.push(withNotation(cellRows, column, matched, answers, context));
    if (column.field && table.rows.length > ROWS_PER_SLICE) await letScreenDraw();
  }
  const guardsOnlyFormulas = isOwnExport && table.headings.at(-1) === headingOf(FIELD_BY_KEY.id);
  return {
    ...table,
    columns,
    isOwnExport,
    unguard: guardsOnlyFormulas ? unguardFormula : unguardText,
    counterColumns: columns.filter(column => isCounter(cellRows, column)).map(({ index }) => index),
  };
};

/** A column as the preview shows it, once its rows have been read. */
export const describeColumn = (column, finding) => {
  const { id, index, heading, samples, readings, answer, likeliest, guesses } = column;
  const [target = TO_NOTES, ...otherTargets] = readings ? (finding?.used ?? []) : [column.target];
  const question = readings
    ? finding?.example && {
        example: finding.example,
        options: [...readings.map(({ key }) => key), TO_NOTES],
        value: answer ?? likeliest?.key ?? TO_NOTES,
      }
    : column.options && { example: samples[0], options: column.options, value: target };
  return {
    ...{ id, index, heading, sample: samples[0], target, otherTargets },
    guesses: [
      ...(question ? [{ id: `${id}.meaning`, name: 'meaning', ...question }] : []),
      ...(target === TO_NOTES ? [] : guesses),
    ],
  };
};
