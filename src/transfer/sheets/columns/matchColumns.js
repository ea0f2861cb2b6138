import { foldText } from '../../../utilities';
import { isDecade } from '../cells/dateCells';
import { columnQuestionIdOf, questionAboutUnmatched } from '../questions/columnQuestions';
import { DEPARTURES, hintIn, startsWithYes } from '../questions/meaningsInWords';
import { holdsCodes, shareThatFits } from './cellsFit';
import { FIELD_BY_KEY, headingOf, isDateField, LEFT_OUT, SHEET_FIELDS, TO_NOTES } from './columns';
import { currenciesOfHeading } from './currencies';
import { headingKeyOf } from './headingKeys';
import { HEADING_KEYS, isAgeKey, isArrivalKey, isNameHeading, looseFieldsOf } from './headings';
import { isPieceId } from '../plan/rowIds';
import { answerIn, meansNothing, patternOf } from '../words';

const SAMPLE_SIZE = 40;
const MOST = 0.5;
const [NUMBERING, HARMLESS_YES] = ['numberingHeading', 'harmlessYesHeading'].map(patternOf);

/** "Sold" over yes and no is an answer, before it is anything else. */
const FIELDS_IN_TURN = [
  ...SHEET_FIELDS.filter(({ kind }) => kind === 'answer'),
  ...SHEET_FIELDS.filter(({ kind }) => kind !== 'answer'),
];

/** Distinct cells, so that a thousand rows of "No" do not hide the one that says more. */
const samplesOf = (rows, index) => {
  const samples = new Set();
  for (let at = 0; at < rows.length && samples.size < SAMPLE_SIZE; at += 1) {
    const cell = rows[at].cells[index];
    if (cell) samples.add(cell);
  }
  return [...samples];
};

const fieldsProposedBy = ({ key }) =>
  SHEET_FIELDS.filter(field => HEADING_KEYS.get(field).includes(key));

/** Of "Value 2019" and "Value 2024", the later is the value. */
const yearInHeadingOf = ({ heading }) => /\b\d{4}\b/.exec(heading)?.[0] ?? 0;

/** Of "Price (GBP)" and "Price (USD)", the one in the collection's currency is the price. */
const isForeign = ({ heading }, currency) =>
  currenciesOfHeading(heading, currency)?.includes(currency) === false;

const likeliestFirst = currency => (a, b) =>
  isForeign(a, currency) - isForeign(b, currency) || yearInHeadingOf(b) - yearInHeadingOf(a);

/** 1, 2, 3 or E-101, E-102. Under a heading such as "No." they need not follow one another. */
const numbersRows = ({ heading, samples }) => {
  const numbers = samples.map(cell => Number(/^[a-z]{0,4}[ ./#-]?(\d{1,7})\.?$/i.exec(cell)?.[1]));
  if (numbers.some(Number.isNaN)) return false;
  const isCounting = numbers.length > 2 && numbers.every((one, at) => one === numbers[0] + at);
  return isCounting || NUMBERING.test(foldText(heading));
};

/** Nobody who keeps a sheet today bought anything before 1940, and a decade often dates a style. */
const holdsAges = ({ key, samples }) =>
  isAgeKey(key) && samples.some(cell => isDecade(cell) || (/^1\d{3}$/.test(cell) && cell < 1940));

const isAmountOrDate = field => field.kind === 'money' || isDateField(field);

/** 1987 and 2019 are far likelier years than prices, whereas 2000 could be either. */
const holdsYears = ({ samples }) =>
  samples.every(cell => !/^\d{5}/.test(cell)) &&
  samples.some(cell => /^\d{4}$/.test(cell) && cell % 50 > 0);

/** An export is known by its IDs and its Currency column, and its headings mean what they say. */
export const isExportedTable = ({ headings, rows }) => {
  const idIndex = headings.indexOf(headingOf(FIELD_BY_KEY.id));
  return (
    headings.includes(headingOf(FIELD_BY_KEY.currency)) &&
    rows.some(({ cells }) => isPieceId(cells[idIndex]))
  );
};

/* eslint-disable no-param-reassign -- Each step below fills in the columns that it can decide. */

/** What the steps share: how well a column fits a field, and what is still to be matched. */
const startMatching = (columns, tableKeys, context) => ({
  columns,
  tableKeys,
  isMostlyUnknown: context.isMostlyUnknown,
  currency: context.currency,
  fit: (column, field) => shareThatFits(column, field, context),
  isFree: field => !columns.some(column => column.target === field.key),
  undecided: () => columns.filter(column => !column.target && !column.readings),
});

/** Leaves the choice among these fields to the user. Until there is an answer, it is `harmless`. */
const ask = (column, fields, harmless = TO_NOTES) => {
  column.question = { fields };
  column.target = harmless;
};

const matchExported = (column, { isFree }) => {
  const field = SHEET_FIELDS.find(other => headingOf(other) === column.heading);
  if (field && isFree(field)) Object.assign(column, { target: field.key, isCertain: true });
};

/** The other field that both the heading and the cells allow: "Bought" over 1995. */
const rivalOf = (column, field, { fit, isFree }) =>
  isAmountOrDate(field) &&
  column.samples.some(cell => /^[1-9]\d{3,4}$/.test(cell)) &&
  fieldsProposedBy(column).find(
    other =>
      other !== field &&
      isAmountOrDate(other) &&
      isFree(other) &&
      fit(column, other) >= fit(column, field)
  );

const matchByHeading = (isEnough, matching) => {
  const { currency, fit, isFree, undecided } = matching;
  FIELDS_IN_TURN.forEach(field => {
    if (!isFree(field) && !field.takesSeveralColumns) return;
    if (field.part === 'stones' && isFree(FIELD_BY_KEY.gemstones)) return;
    const fitting = HEADING_KEYS.get(field)
      .flatMap(key =>
        undecided()
          .filter(column => column.key === key)
          .sort(likeliestFirst(currency))
      )
      .filter(column => isEnough(fit(column, field), field, column));
    const isDoubtful = candidate =>
      field.key === 'name' ? holdsCodes(candidate) : rivalOf(candidate, field, matching);
    const column = fitting.find(candidate => !isDoubtful(candidate)) ?? fitting[0];
    (field.takesSeveralColumns ? fitting : [column].filter(Boolean)).forEach(one => {
      one.target = field.key;
    });
  });
};

const mostFit = share => share >= MOST;

/** A few sound values under a heading with one meaning are worth having. The rest are problems. */
const someFit = (share, field, column) =>
  share > 0 && field.key !== 'name' && fieldsProposedBy(column).length === 1;

const askAmountOrDate = (column, matching) => {
  const field = FIELD_BY_KEY[column.target];
  const rival = field && !column.isCertain && rivalOf(column, field, matching);
  if (!rival) return;
  const [date, amount] = isDateField(field) ? [field, rival] : [rival, field];
  // A year changes no total, unless it is that of a sale.
  ask(column, [date, amount], holdsYears(column) && !date.topic ? date.key : TO_NOTES);
};

/** Right after "Sold for" or "Given to", a bare "Date" may well be that of the sale or the gift. */
const departureDateBeside = (column, columns) => {
  const { topic } = FIELD_BY_KEY[columns[columns.indexOf(column) - 1]?.target] ?? {};
  const isDeparture = DEPARTURES.includes(topic) && isAgeKey(column.key);
  return isDeparture && SHEET_FIELDS.find(field => field.topic === topic && isDateField(field));
};

/**
 * Gives a column its `readings`. Where a row does not choose among them, the `usual` one is taken
 * unasked, or else the `likeliest` until the user answers.
 */
const matchLoosely = (column, { columns, tableKeys, fit, isFree }) => {
  const { purchaseDate, fineness, material } = FIELD_BY_KEY;
  const isRepeated = tableKeys.indexOf(column.key) !== tableKeys.lastIndexOf(column.key);
  const proposed = looseFieldsOf(column.key);
  // Under two headings of "Date", no row can say which is which.
  const fields =
    isRepeated && proposed.some(isDateField) ? SHEET_FIELDS.filter(isDateField) : proposed;
  const readings = fields.filter(field => isFree(field) && fit(column, field) > 0);
  const answers = readings.filter(field => field.kind === 'answer' && fit(column, field) >= MOST);
  // The only date in a row is the day that the piece came, even if it has left since.
  const isArrival =
    readings.includes(purchaseDate) &&
    !isRepeated &&
    !columns.some(other => other !== column && other.readings?.includes(purchaseDate));
  const values = readings.filter(
    ({ kind, topic }) => kind !== 'answer' && !(isArrival && topic && topic !== 'gift')
  );
  const departureDate = readings.includes(purchaseDate) && departureDateBeside(column, columns);

  if (answers.length > 0) ask(column, answers);
  else if (departureDate && isArrival && isFree(departureDate))
    ask(column, [purchaseDate, departureDate]);
  else if (values.length > 0 && (isRepeated || holdsAges(column))) ask(column, values);
  else if (values.length > 0) {
    column.readings = values;
    // An empty "Purchase date" beside it shows that this column is some other date.
    const hasPurchaseDate = HEADING_KEYS.get(purchaseDate).some(key => tableKeys.includes(key));
    if (isArrivalKey(column.key) && !hasPurchaseDate) column.usual = purchaseDate;
    const isAllKarats = values.includes(fineness) && fit(column, fineness) === 1;
    if (isAllKarats && !isFree(material)) column.likeliest = fineness;
  }
};

/** "Value 2019" beside "Value 2024", and "Price (GBP)" beside "Price (USD)", need no question. */
const isOtherVersion = (column, { columns }) =>
  columns.some(
    other =>
      other.key === column.key &&
      other.heading !== column.heading &&
      FIELD_BY_KEY[other.target] &&
      (yearInHeadingOf(other) !== yearInHeadingOf(column) || !!currenciesOfHeading(column.heading))
  );

/**
 * The rest go to Notes, and are asked about if they may matter. `misfit` is the field that a heading
 * proposed in vain, so that the preview can say so.
 */
const sendToNotes = (column, matching) => {
  const { fit, isFree } = matching;
  const proposed = fieldsProposedBy(column);
  const yesOrNo = proposed.find(field => field.kind === 'answer' && isFree(field));
  // Under "Sold", any word may mean yes.
  if (yesOrNo) {
    column.target = yesOrNo.key;
    return;
  }
  column.target = TO_NOTES;
  column.numbersRows = numbersRows(column);
  const isAnswers = column.samples.every(
    cell => meansNothing(cell) || startsWithYes(cell) || answerIn(cell, true) !== undefined
  );
  // A stray "At the bank" among yes and no must not hide what the no means.
  const hasBoth =
    column.hasFewValues &&
    column.samples.some(startsWithYes) &&
    column.samples.some(cell => answerIn(cell) === false);
  // A column of only ones is a quantity.
  const isOnes = column.samples.join() === '1';
  column.holdsYesOrNo =
    (isAnswers || hasBoth) && !isOnes && proposed.length === 0 && !HARMLESS_YES.test(column.key);
  if (isAnswers || isOtherVersion(column, matching)) return;
  const isMostlyUnknown = matching.isMostlyUnknown && proposed.length === 0;
  column.question = questionAboutUnmatched(column, { ...matching, isMostlyUnknown });
  column.misfit =
    !column.question &&
    !column.samples.some(cell => hintIn(cell)) &&
    proposed.every(field => fit(column, field) < MOST) &&
    proposed.find(field => isFree(field) && field.key !== 'id');
};

/** An answer from this preview is taken as it is. An earlier one must fit this sheet's cells. */
const takeAnswers = ({ columns, fit, isFree }, { givenAnswerOf, answerOf }) => {
  [givenAnswerOf, answerOf].forEach(lookUp =>
    columns.forEach(column => {
      const answer = !column.target && lookUp(columnQuestionIdOf(column));
      const field = FIELD_BY_KEY[answer];
      const isRemembered = lookUp === answerOf;
      const isTaken = field
        ? (isFree(field) || field.takesSeveralColumns) && (!isRemembered || fit(column, field) > 0)
        : [TO_NOTES, LEFT_OUT].includes(answer);
      if (!isTaken) return;
      const isNumbering = answer === TO_NOTES && numbersRows(column);
      Object.assign(column, {
        target: answer,
        isCertain: true,
        isRemembered,
        numbersRows: isNumbering,
      });
    })
  );
};

/* eslint-enable no-param-reassign */

const matchAll = (unmatched, tableKeys, context, questions) => {
  const columns = unmatched.map(column => ({ ...column }));
  const matching = startMatching(columns, tableKeys, context);
  if (questions) takeAnswers(matching, questions);
  if (context.isOwnExport) matching.undecided().forEach(column => matchExported(column, matching));
  matchByHeading(mostFit, matching);
  matchByHeading(someFit, matching);
  columns.forEach(column => askAmountOrDate(column, matching));
  matching.undecided().forEach(column => matchLoosely(column, matching));
  matching.undecided().forEach(column => sendToNotes(column, matching));
  return columns;
};

/**
 * Whether a table says "sold" or "gift" in passing, and has no column for what has left. Its other
 * remarks may then say the same in words that no pattern knows.
 */
const tellsInRemarks = columns =>
  !columns.some(
    ({ target }) => target === 'status' || DEPARTURES.includes(FIELD_BY_KEY[target]?.topic)
  ) &&
  columns.some(
    ({ target, samples }) =>
      FIELD_BY_KEY[target]?.kind !== 'answer' && samples.some(cell => hintIn(cell))
  );

/**
 * A heading proposes, and the cells must agree. Gives the table's `columns` that hold anything, with:
 * - `target`: a field's key, `TO_NOTES` or `LEFT_OUT`, and a `question` where the user is to be asked;
 * - or else `readings`: the fields that a loose heading may mean, which each row chooses among.
 * A column `hasUnknownWords` if its table may say what has left in words that no pattern knows, and
 * `isMatchedByUser` if its heading does not bear out its target.
 * A table `lacksName` if no heading proposes one. Its `emptyColumns` have the `fields` that they may
 * have held at an earlier import.
 */
export const matchColumns = (table, context) => {
  const tableKeys = table.headings.map(headingKeyOf);
  const folded = table.headings.map(heading => foldText(heading.slice(0, 200)));
  const all = table.headings.map((heading, index) => {
    const repeats = folded.slice(0, index).filter(other => other === folded[index]).length;
    const id = repeats > 0 ? `${folded[index]} #${repeats + 1}` : folded[index];
    const samples = samplesOf(table.rows, index);
    const hasFewValues = samples.length < SAMPLE_SIZE;
    // The letter of "Column G" or "Column R" must not pass for grams or rand.
    const writtenHeading = table.written[index] ?? '';
    return { id, index, heading, writtenHeading, key: tableKeys[index], samples, hasFewValues };
  });
  const unmatched = all.filter(({ samples }) => samples.length > 0);
  const isInOtherWords = table.knownHeadings < Math.min(5, unmatched.length / 2);
  const isMostlyUnknown = isInOtherWords || !table.headings.some(isNameHeading);
  const match = questions =>
    matchAll(unmatched, tableKeys, { ...context, isMostlyUnknown }, questions);

  const answered = match(context.questions);
  // A question stays on the page once it is answered, so the questions are those asked without answers.
  const hasAnswers = unmatched.some(one => context.questions.answerOf(columnQuestionIdOf(one)));
  const unanswered = hasAnswers ? match() : answered;
  const hasUnknownWords = isInOtherWords || tellsInRemarks(unanswered);
  const fieldsOfEmpty = column => {
    const field = FIELD_BY_KEY[context.questions.answerOf(columnQuestionIdOf(column))];
    return field ? [field] : [...fieldsProposedBy(column), ...looseFieldsOf(column.key)];
  };
  return {
    emptyColumns: all
      .filter(({ samples }) => samples.length === 0)
      .map(column => ({ ...column, fields: fieldsOfEmpty(column) })),
    lacksName: !unanswered.some(({ target }) => target === 'name'),
    columns: answered.map((column, at) => ({
      ...column,
      field: FIELD_BY_KEY[column.target] ?? column.readings?.[0],
      holdsYesOrNo: unanswered[at].holdsYesOrNo,
      hasUnknownWords,
      isMatchedByUser: !!column.isCertain && column.target !== unanswered[at].target,
      question: column.readings
        ? undefined
        : (unanswered[at].question ??
          column.question ??
          (column.isRemembered ? { fields: [] } : undefined)),
    })),
  };
};
