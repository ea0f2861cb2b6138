import { ITEMS_PER_SLICE, letScreenDrawIfDue } from '../../../utilities';
import { unguardFormula, unguardText } from '../cells/textGuard';
import { answersForTarget, askAboutColumns } from '../questions/columnQuestions';
import { valueQuestionIdOf } from '../questions/valueQuestions';
import { headingOf, FIELD_BY_KEY, TO_NOTES } from './columns';
import { isExportedTable, matchColumns } from './matchColumns';
import { inferNotation } from './notation';

const MOST_VALUES_LISTED = 15;
const FIELDS_WITH_MEANINGS = [
  'status',
  'giftKind',
  'locationId',
  'categoryId',
  'collectionId',
  'purchaseStore',
  'notes',
];

/** Adds the `notations` of a column's fields, and asks about those that had to be guessed. */
const withNotation = (rows, column, columns, context) => {
  const notationOf = field =>
    Object.entries(inferNotation(rows, { ...column, field }, columns, context)).map(
      ([kind, { value, example, ...guess }]) => {
        const question = { ...guess, id: `${kind}/${column.id}`, kind, heading: column.heading };
        const ask = () => context.questions.ask({ ...question, cells: [example], harmless: value });
        return [kind, guess.options ? ask() : value];
      }
    );
  const fields = column.readings ?? (column.field ? [column.field] : []);
  const notations = fields.map(field => [field.key, Object.fromEntries(notationOf(field))]);
  return { ...column, notations: Object.fromEntries(notations), usedKeys: new Set() };
};

/** Decides what each of a table's columns is, and how it writes its values. */
export const interpretTable = async (table, planContext) => {
  const isOwnExport = isExportedTable(table);
  const context = { ...planContext, isOwnExport, numberTexts: table.numberTexts };
  const { columns: matched, emptyColumns, lacksName } = matchColumns(table, context);
  askAboutColumns(matched, lacksName, context.questions);
  const cellRows = table.rows.map(({ cells }) => cells);
  const columns = [];
  for (const column of matched) {
    columns.push(withNotation(cellRows, column, matched, context));
    if (column.field && table.rows.length > ITEMS_PER_SLICE) await letScreenDrawIfDue();
  }
  const guardsOnlyFormulas = isOwnExport && table.headings.at(-1) === headingOf(FIELD_BY_KEY.id);
  const unguard = guardsOnlyFormulas ? unguardFormula : unguardText;
  return { ...table, columns, emptyColumns, isOwnExport, unguard };
};

/** The different values of a column of words, if they are few enough to be given a meaning each. */
const valuesOf = (column, { answerOf }) => {
  const { field, samples } = column;
  const isOfWords = !field || field.kind === 'answer' || FIELDS_WITH_MEANINGS.includes(field.key);
  if (!isOfWords || column.numbersRows || samples.length > MOST_VALUES_LISTED) return [];
  return samples.map(cell => {
    const id = valueQuestionIdOf(column, cell);
    return { id, cell, answer: answerOf(id) };
  });
};

/** A table's columns as the preview shows them, once its rows have been read. */
export const describeColumns = ({ columns }, questions) =>
  columns.map(column => {
    const { id, heading, samples, readings, usedKeys } = column;
    const [target = TO_NOTES, ...otherTargets] = readings ? usedKeys : [column.target];
    return {
      ...{ id, heading, sample: samples[0], target, otherTargets },
      values: valuesOf(column, questions),
      answersFor: answer => answersForTarget(columns, column, answer),
    };
  });
