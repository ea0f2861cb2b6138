import { foldText, memoizeByValue } from '../../../utilities';
import { TO_NOTES } from '../columns/columns';
import { meansNothing } from '../words';
import { DEPARTURES, detailsIn, hintIn, MEANINGS } from './meaningsInWords';

/** The answer for a value that is only what its column says, such as a shop called "Lost & Found". */
export const AS_WRITTEN = 'asWritten';

const FIELDS_OF_SOURCES = ['purchaseStore', 'designer'];
const FIELDS_OF_PLACES = ['purchaseStore', 'locationId'];
const OTHER_FIELDS_WITH_HINTS = ['name', 'locationId', 'categoryId', 'collectionId'];
const MOST_ASKED_SINGLY = 12;
const NO_MEANING = {};

export const valueQuestionIdOf = (column, cell) => `value/${column.id}/${foldText(cell)}`;

const isFreeText = field => field?.key === 'name' || field?.kind === 'longText';

const statesStatus = field =>
  field?.kind === 'answer' || ['status', 'giftKind'].includes(field?.key);

/** Gives `{ proposal }` for a cell that may mean that its piece has left or was a gift. */
const doubtAbout = (column, cell, { problem, topic, answer }) => {
  const { field } = column;
  // Under a heading such as "In my possession", it is the no that counts.
  if (!field) return hintIn(cell) ?? (column.holdsYesOrNo && !meansNothing(cell) && {});
  if (topic === 'owned' && !answer) return { isDeparture: true };
  if (statesStatus(field)) {
    const named =
      field.kind === 'answer' && MEANINGS.includes(field.topic) ? field.topic : undefined;
    return problem && { proposal: hintIn(cell)?.proposal ?? named };
  }
  if (DEPARTURES.includes(field.topic) && !column.readings) {
    return problem && problem !== 'onlyPlanned' && { proposal: field.topic };
  }
  const isSource = FIELDS_OF_SOURCES.includes(field.key);
  const mayHint = isSource || isFreeText(field) || OTHER_FIELDS_WITH_HINTS.includes(field.key);
  return (mayHint || problem) && hintIn(cell, { isSource });
};

/**
 * Returns a function that says what a column's cell means for its piece's status, or that it was a
 * gift. For most cells it gives `{}`, and otherwise:
 * - `topic` and `details`, once the user has said what the cell means;
 * - `isForNotes`, if the cell must not fill its column's field;
 * - `proposal` and `ask()`, if the cell is in doubt. Its row may make the question needless.
 */
export const createMeaningReader = (column, read, context) => {
  const { questions, isOwnExport } = context;
  const { field, heading } = column;
  const isPlace = FIELDS_OF_PLACES.includes(field?.key);
  const staysInField = isFreeText(field) || (!!field?.topic && !statesStatus(field));
  const options = [...MEANINGS, ...(isPlace ? [AS_WRITTEN] : []), TO_NOTES];
  let askedSingly = 0;

  return memoizeByValue(cell => {
    const result = read(cell);
    const doubt = (!isOwnExport || statesStatus(field)) && doubtAbout(column, cell, result);
    if (!doubt && !column.hasFewValues) return NO_MEANING;
    const id = valueQuestionIdOf(column, cell);
    const answer = questions.answerOf(id);
    const topic = MEANINGS.includes(answer) ? answer : undefined;
    if (!doubt && !topic) return NO_MEANING;

    const { proposal, isDeparture = DEPARTURES.includes(proposal) } = doubt || {};
    if (!proposal) askedSingly += 1;
    const group = proposal ?? (askedSingly > MOST_ASKED_SINGLY ? 'others' : id);
    const question = { id, groupId: `${column.id}/${group}`, kind: 'value', heading, options };
    const isUnfit = !!result.problem || statesStatus(field);
    const mayBePerson = field?.kind === 'answer' || FIELDS_OF_SOURCES.includes(field?.key);
    return {
      topic,
      details: topic && detailsIn(cell, topic, { ...context, mayBePerson }),
      isForNotes: !staysInField && answer !== AS_WRITTEN && (!!topic || isPlace || isUnfit),
      proposal,
      isDeparture,
      ask: () => questions.ask({ ...question, cells: [cell], proposal, harmless: TO_NOTES, field }),
    };
  });
};
