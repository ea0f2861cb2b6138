import { foldText, joinParts, memoizeByValue } from '../../../utilities';
import { amountsIn } from '../cells/figuresInWords';
import { TO_NOTES } from '../columns/columns';
import { isAmount, isFigure, isFigureOrAmount } from '../tables/findHeadings';
import { meansNothing } from '../words';
import {
  DEPARTURES,
  detailsIn,
  hintIn,
  isSafeToSuggest,
  MEANINGS,
  MOST_VALUES_OFFERED,
  startsWithYes,
} from './meaningsInWords';
import { CELLS_SHOWN } from './questions';

/** The answer for a value that is only what its column says, such as a shop called "Lost & Found". */
const AS_WRITTEN = 'asWritten';

const FIELDS_OF_SOURCES = ['purchaseStore', 'designer'];
const FIELDS_OF_PLACES = ['purchaseStore', 'locationId'];
const OTHER_FIELDS_WITH_HINTS = ['name', 'locationId', 'categoryId', 'collectionId'];
const FIELDS_WITH_REMARKS = [...FIELDS_OF_PLACES, 'notes', 'story'];
const MOST_ASKED_SINGLY = 12;
// Finding amounts among words is slow, and a sheet with more remarks than this is not kept by hand.
const MOST_SEARCHED_FOR_AMOUNTS = 2000;
const REMARKS_SHOWN = 2;
const NO_MEANING = {};
const giveNoMeaning = () => NO_MEANING;

export const valueQuestionIdOf = (column, cell) => `value/${column.id}/${foldText(cell)}`;

const isFreeText = field => field?.key === 'name' || field?.kind === 'longText';

const namesGiver = ({ piece }) => !!piece.giftFrom;

const statesStatus = field =>
  field?.kind === 'answer' || ['status', 'giftKind'].includes(field?.key);

/** How a piece left, going by a cell under a heading such as "Sold for", where "gift" means given away. */
const departureIn = cell => {
  const { proposal } = hintIn(cell) ?? {};
  return proposal === 'gift' ? 'given' : DEPARTURES.find(status => status === proposal);
};

/**
 * For a cell that may mean that its piece has left or was a gift, gives its likeliest meaning as
 * `proposal`, or the `usual` one that holds until the user answers.
 */
const doubtAbout = (column, cell, { problem, topic, answer, isAside }) => {
  const { field } = column;
  // Under a heading such as "In my possession", it is the no that counts.
  if (!field) return hintIn(cell) ?? (column.holdsYesOrNo && !meansNothing(cell) && {});
  if (topic === 'owned' && !answer) return { isDeparture: true };
  if (field.key === 'status' && isAside && column.isMatchedByUser) return { isDeparture: true };
  // As a status, "Gift" may be how a piece came or how it went.
  if (field.key === 'status' && topic === 'gift' && answer) return { usual: topic };
  if (statesStatus(field)) {
    const named =
      field.kind === 'answer' && MEANINGS.includes(field.topic) ? field.topic : undefined;
    return problem && { proposal: hintIn(cell)?.proposal ?? named };
  }
  if (DEPARTURES.includes(field.topic) && !column.readings) {
    return problem && problem !== 'onlyPlanned' && { proposal: departureIn(cell) ?? field.topic };
  }
  // "From Mrs Chen" may stand in place of a price.
  const isSource =
    FIELDS_OF_SOURCES.includes(field.key) || (!!problem && field.key === 'purchasePrice');
  const mayHint = isSource || isFreeText(field) || OTHER_FIELDS_WITH_HINTS.includes(field.key);
  return (mayHint || problem) && hintIn(cell, { isSource });
};

/** Under "Sold?", a yes, an amount or a date is suggested as sold. "Listed" gets no suggestion. */
const suggestionFor = ({ field }, cell, { proposal }) => {
  const affirmsHeading =
    proposal === field?.topic && (startsWithYes(cell) || isFigureOrAmount(cell));
  return affirmsHeading || isSafeToSuggest(proposal, cell) ? proposal : undefined;
};

/** Whether a cell could say that its piece has left, in words that the patterns lack. */
const isRemark = ({ field }, cell, { problem, ask }) => {
  if (isFigure(cell) || meansNothing(cell)) return false;
  if (field) return FIELDS_WITH_REMARKS.includes(field.key) || (problem === 'notMoney' && !ask);
  return !isAmount(cell);
};

/** The longest come first: "Emma has these now" tells more than "Dresser", and few are shown. */
const questionAboutRemarks = parts => {
  const longestFirst = parts.sort((a, b) => b.cells[0].length - a.cells[0].length);
  return {
    kind: 'otherWords',
    options: [TO_NOTES],
    cells: longestFirst.slice(0, CELLS_SHOWN).map(({ cells }) => cells[0]),
    listParts: () => longestFirst,
  };
};

/**
 * Returns a function that names a row for a question about one of its cells. Rows with one name are
 * told apart by their order, so that an answer outlasts edits to their other cells.
 */
const createRowNamer = (nameIndex, remarkIndexes) => {
  const counts = new Map();
  return (valueId, cells) => {
    const id = `${valueId}/${foldText(cells[nameIndex] ?? '')}`;
    counts.set(id, (counts.get(id) ?? 0) + 1);
    const remarks = remarkIndexes
      .map(index => cells[index])
      .filter(cell => cell && !isFigure(cell))
      .sort((a, b) => b.length - a.length)
      .slice(0, REMARKS_SHOWN);
    return { id: `${id}/${counts.get(id)}`, text: joinParts(cells[nameIndex], ...remarks) };
  };
};

/**
 * Returns a function that says, once for each row, what a column's cell means for its piece's status,
 * or that it was a gift. For most cells it gives `{}`, and otherwise:
 * - `topic` and `details`, once the user has said what the cell means;
 * - `isForNotes`, if the cell must not fill its column's field;
 * - `proposal` and `ask()`, if the cell is in doubt;
 * - `isDeparture` and `isSettledBy(draft)`, by which the rest of its row may make the question needless.
 */
export const createMeaningReader = (column, read, indexOf, context) => {
  const { questions, isOwnExport, currency } = context;
  const { field, heading, hasUnknownWords } = column;
  const isPlace = FIELDS_OF_PLACES.includes(field?.key);
  const staysInField = isFreeText(field) || (!!field?.topic && !statesStatus(field));
  const mayBePerson = field?.kind === 'answer' || FIELDS_OF_SOURCES.includes(field?.key);
  const nameRow = createRowNamer(
    indexOf('name'),
    context.remarkIndexes.filter(index => index !== column.index)
  );
  const statusIndex = indexOf('status');
  const holdsRemarks = !isOwnExport && (!field || FIELDS_WITH_REMARKS.includes(field.key));
  const holdsWords = !!field || column.samples.some(sample => !/\d/.test(sample));
  let [askedSingly, offered, searched] = [0, 0, 0];

  /**
   * Whether to list a remark in which no pattern found a hint. Unless its column `hasUnknownWords`,
   * it must name an amount or stand beside an empty status.
   */
  const isWorthOffering = (cell, result, lacksStatus) => {
    const isSearched = holdsRemarks && searched < MOST_SEARCHED_FOR_AMOUNTS && /\d/.test(cell);
    if (isSearched) searched += 1;
    const namesAmount = isSearched && amountsIn(cell, currency).some(({ hasSign }) => hasSign);
    return (
      (namesAmount || (holdsWords && (hasUnknownWords || lacksStatus))) &&
      isRemark(column, cell, result)
    );
  };

  const questionAbout = (cell, doubt, isOffered) => {
    const id = valueQuestionIdOf(column, cell);
    const question = { id, kind: 'value', heading, field, cells: [cell], harmless: TO_NOTES };
    if (isOffered) {
      const options = [...MEANINGS, TO_NOTES];
      return { ...question, groupId: 'otherWords', options, ofGroup: questionAboutRemarks };
    }
    if (doubt?.usual)
      return { ...question, options: [doubt.usual, 'given'], harmless: doubt.usual };
    const proposal = suggestionFor(column, cell, doubt || {});
    if (!proposal) askedSingly += 1;
    const group = proposal ?? (askedSingly > MOST_ASKED_SINGLY ? 'others' : id);
    return {
      ...{ ...question, proposal, groupId: `${column.id}/${group}` },
      options: [...MEANINGS, ...(isPlace ? [AS_WRITTEN] : []), TO_NOTES],
      rareOptions: proposal && MEANINGS.filter(meaning => meaning !== proposal),
    };
  };

  const readerOfCell = (cell, lacksStatus) => {
    const result = read(cell);
    const doubt = (!isOwnExport || statesStatus(field)) && doubtAbout(column, cell, result);
    const isOffered =
      !doubt && offered < MOST_VALUES_OFFERED && isWorthOffering(cell, result, lacksStatus);
    if (isOffered) offered += 1;
    const isAnswered = () => MEANINGS.includes(questions.answerOf(valueQuestionIdOf(column, cell)));
    if (!doubt && !isOffered && !(column.hasFewValues && isAnswered())) return giveNoMeaning;

    const question = questionAbout(cell, doubt, isOffered);
    const { proposal, isDeparture = DEPARTURES.includes(proposal) } = doubt || {
      isDeparture: !hasUnknownWords,
    };
    const isUnfit = !isOffered && (isPlace || !!result.problem || statesStatus(field));
    const meaningBy = inRow => {
      const answer = (inRow && questions.answerOf(inRow.id)) ?? questions.answerOf(question.id);
      const topic = MEANINGS.includes(answer) ? answer : undefined;
      return {
        topic,
        proposal,
        isDeparture,
        details: topic && detailsIn(cell, topic, { ...context, mayBePerson }),
        isForNotes: !staysInField && !doubt?.usual && answer !== AS_WRITTEN && (!!topic || isUnfit),
        isSettledBy: doubt?.usual && !topic ? namesGiver : undefined,
        ask: () => questions.ask(question, inRow),
      };
    };
    // "No" under "Still have", or "Gone", may mean sold in one row and lost in the next.
    if (doubt && !proposal) return cells => meaningBy(nameRow(question.id, cells));
    const meaning = meaningBy();
    return () => meaning;
  };

  const [usualReaderOf, readerWithoutStatusOf] = [false, true].map(lacksStatus =>
    memoizeByValue(cell => readerOfCell(cell, lacksStatus))
  );
  return (cell, cells) => {
    const usual = usualReaderOf(cell);
    if (usual !== giveNoMeaning || offered >= MOST_VALUES_OFFERED) return usual(cells);
    const lacksStatus =
      holdsRemarks && holdsWords && statusIndex !== undefined && !cells[statusIndex];
    return lacksStatus ? readerWithoutStatusOf(cell)(cells) : NO_MEANING;
  };
};
