import { foldText } from '../../../utilities';
import { unitOfHeading } from '../cells/measureCells';
import { holdsCodes } from '../columns/cellsFit';
import { FIELD_BY_KEY, isDateField, TO_NOTES } from '../columns/columns';
import { wordsOfHeading } from '../columns/headingKeys';
import { HEADING_KEYS, looseKeysOf } from '../columns/headings';
import { isFigure, isYear } from '../tables/findHeadings';
import { patternOf } from '../words';
import { hintIn } from './meaningsInWords';

const fieldsOf = keys => keys.map(key => FIELD_BY_KEY[key]);

const AMOUNT_FIELDS = fieldsOf(['purchasePrice', 'appraisedValue', 'soldAmount', 'soldFees']);
const DATE_FIELDS = fieldsOf([
  'purchaseDate',
  'giftDate',
  'appraisalDate',
  'soldDate',
  'givenDate',
]);
const WORD_FIELDS = fieldsOf(['status', 'categoryId', 'locationId', 'purchaseStore', 'giftFrom']);
const NOT_MONEY = patternOf('notMoneyHeading');

export const columnQuestionIdOf = column => `column/${column.id}`;

/** Of these fields, the one that has a heading made of words in the column's own. */
const proposalFor = (column, fields) => {
  const words = column.key.split(' ');
  const lengthOfMatch = field =>
    Math.max(
      0,
      ...[...HEADING_KEYS.get(field), ...looseKeysOf(field)]
        .map(key => key.split(' '))
        .filter(own => own.every(word => words.includes(word)))
        .map(own => own.length)
    );
  const [best, next] = fields.map(lengthOfMatch).sort((a, b) => b - a);
  return best > (next ?? 0) ? fields.find(field => lengthOfMatch(field) === best).key : undefined;
};

/** The fields that a column's cells could fill, going by the cells alone. */
const fieldsByCells = (column, { fit, isMostlyUnknown }) => {
  const words = wordsOfHeading(column.writtenHeading);
  // "Gift" or "Sold in 2022" may stand among amounts, but such words alone make no column of amounts.
  const figures = column.samples.filter(cell => /[\d０-９]/.test(cell) && !hintIn(cell));
  const fitsAs = field =>
    figures.length > 0 &&
    fit(column, field) >= 0.5 &&
    fit({ ...column, samples: figures }, field) > 0;
  // A number of five digits can be a spreadsheet's day number, but is far likelier an amount.
  const isDates = fitsAs(DATE_FIELDS[0]) && figures.some(one => isYear(one) || /\D/.test(one));
  const measure = ['weightGrams', 'lengthValue'].find(
    key => words.at(-1) !== 'in' && unitOfHeading(key, words.slice(-1))
  );
  if (measure && !isDates && !words.includes('rate')) {
    return isMostlyUnknown ? [FIELD_BY_KEY[measure]] : undefined;
  }
  const isAmounts =
    fitsAs(AMOUNT_FIELDS[0]) &&
    !figures.every(cell => /^\d$|^0\d/.test(cell)) &&
    !NOT_MONEY.test(foldText(column.heading));
  if (isDates || isAmounts)
    return [...(isDates ? DATE_FIELDS : []), ...(isAmounts ? AMOUNT_FIELDS : [])];
  // In a language that the headings do not know, any column of words may say what has left.
  return isMostlyUnknown && !column.samples.every(isFigure) ? WORD_FIELDS : undefined;
};

/** The question about a column that no heading explains, unless Notes is surely the place for it. */
export const questionAboutUnmatched = (column, matching) => {
  const fields = !column.numbersRows && fieldsByCells(column, matching);
  if (!fields) return undefined;
  const free = fields.filter(matching.isFree);
  return { fields: free, proposal: proposalFor(column, free) };
};

/** The answers that give a column this target. A field takes one column, so another may lose it. */
export const answersForTarget = (columns, column, target) => {
  const isTaken = FIELD_BY_KEY[target] && !FIELD_BY_KEY[target].takesSeveralColumns;
  const displaced = columns.filter(other => isTaken && other.target === target);
  return Object.fromEntries([
    ...displaced.map(other => [columnQuestionIdOf(other), TO_NOTES]),
    [columnQuestionIdOf(column), target],
  ]);
};

const MOST_NAMES_OFFERED = 4;

/** Codes and sellers make poor names, whereas a column of details or notes may hold good ones. */
const isUnlikelyName = column =>
  holdsCodes(column) ||
  (!!column.field && column.target !== 'name' && column.field.kind !== 'longText');

/** The columns that may hold names, likeliest first: their cells are words, and mostly differ. */
const likelyNameColumnsOf = columns => {
  const most = Math.max(...columns.map(({ samples }) => samples.length));
  return columns
    .filter(({ samples }) => samples.length * 1.5 >= most && samples.some(cell => !/\d/.test(cell)))
    .filter(({ samples }) => samples.filter(isFigure).length * 2 < samples.length)
    .filter(
      ({ question }) => !question?.fields.some(one => one.kind === 'money' || isDateField(one))
    )
    .sort((a, b) => isUnlikelyName(a) - isUnlikelyName(b))
    .slice(0, MOST_NAMES_OFFERED);
};

const askForName = (columns, likely, questions) => {
  const named = columns.find(({ target }) => target === 'name');
  const candidates = columns.filter(
    one => likely.length === 0 || likely.includes(one) || one === named
  );
  questions.ask({
    id: `name/${columns.map(({ id }) => id)}`,
    kind: 'name',
    options: candidates.map(({ id }) => id),
    columns: candidates,
    harmless: named?.id,
    proposal: likely[0]?.id,
    isAnswered: !!named,
    isRemembered: !!named?.isRemembered,
    isDerived: true,
    answersFor: id =>
      answersForTarget(
        columns,
        candidates.find(one => one.id === id),
        'name'
      ),
  });
};

/** Asks which column holds the names if `lacksName`, and about each column that has a `question`. */
export const askAboutColumns = (columns, lacksName, questions) => {
  const likely = lacksName ? likelyNameColumnsOf(columns) : [];
  if (lacksName) askForName(columns, likely, questions);
  const ofNames = lacksName && (columns.find(({ target }) => target === 'name') ?? likely[0]);
  const asked = columns.filter(column => column.question && column !== ofNames);
  asked.forEach(column => {
    const { fields, proposal } = column.question;
    const hasRival = asked.some(other => other !== column && other.question.proposal === proposal);
    questions.ask({
      id: columnQuestionIdOf(column),
      kind: 'column',
      heading: column.heading,
      cells: column.samples,
      options: [...new Set([...fields.map(({ key }) => key), TO_NOTES, column.target])],
      harmless: column.target,
      proposal: hasRival ? undefined : proposal,
      answersFor: target => answersForTarget(columns, column, target),
    });
  });
};
