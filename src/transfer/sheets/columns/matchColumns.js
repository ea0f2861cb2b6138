import { shareThatFits } from './cellsFit';
import { FIELD_BY_KEY, headingOf, isDateField, SHEET_FIELDS, TO_NOTES } from './columns';
import { currenciesOfHeading } from './currencies';
import { headingKeyOf } from './headingKeys';
import { HEADING_KEYS, isAgeKey, isArrivalKey, looseFieldsOf } from './headings';
import { isPieceId } from '../plan/rowIds';
import { answerIn, meansNothing } from '../words';

const SAMPLE_SIZE = 40;
const MOST = 0.5;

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
const yearOf = ({ heading }) => /\b\d{4}\b/.exec(heading)?.[0] ?? 0;

/** Of "Price (GBP)" and "Price (USD)", the one in the collection's currency is the price. */
const isForeign = ({ heading }, currency) =>
  currenciesOfHeading(heading, currency)?.includes(currency) === false;

const likeliestFirst = currency => (a, b) =>
  isForeign(a, currency) - isForeign(b, currency) || yearOf(b) - yearOf(a);

/** R-001 is a name only where no column holds better ones. */
const holdsCodes = ({ samples }) =>
  samples.every(cell => /^[a-z]{1,4}[ ./#-]?\d+[a-z]?$/i.test(cell));

/** Nobody who keeps a sheet today bought anything before 1940. */
const holdsAges = ({ key, samples }) =>
  isAgeKey(key) && samples.some(cell => /^1\d{3}$/.test(cell) && cell < 1940);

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
  tableKeys,
  currency: context.currency,
  fit: (column, field) => shareThatFits(column, field, context),
  isFree: field => !columns.some(column => column.target === field.key),
  undecided: () => columns.filter(column => !column.target && !column.readings),
});

/** Leaves the choice among these fields to the user. Until there is an answer, it is `harmless`. */
const ask = (column, fields, harmless = TO_NOTES) => {
  column.options = [...fields.map(({ key }) => key), TO_NOTES];
  column.target = column.options.includes(column.answer) ? column.answer : harmless;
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
    if (!isFree(field) || (field.part === 'stones' && isFree(FIELD_BY_KEY.gemstones))) return;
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
    if (column) column.target = field.key;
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

/**
 * Gives a column its `readings`. Where a row does not choose among them, the `usual` one is taken
 * unasked, or else the `likeliest` until the user answers.
 */
const matchLoosely = (column, { tableKeys, fit, isFree }) => {
  const { purchaseDate, fineness, material } = FIELD_BY_KEY;
  const isRepeated = tableKeys.indexOf(column.key) !== tableKeys.lastIndexOf(column.key);
  const proposed = looseFieldsOf(column.key);
  // Under two headings of "Date", no row can say which is which.
  const fields =
    isRepeated && proposed.some(isDateField) ? SHEET_FIELDS.filter(isDateField) : proposed;
  const readings = fields.filter(field => isFree(field) && fit(column, field) > 0);
  const answers = readings.filter(field => field.kind === 'answer' && fit(column, field) >= MOST);
  const values = readings.filter(({ kind }) => kind !== 'answer');

  if (answers.length > 0) ask(column, answers);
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

/** Names as `misfit` the field that the heading proposed in vain, so that the preview can say so. */
const sendToNotes = (column, { fit, isFree }) => {
  const isAnswers = column.samples.every(
    cell => meansNothing(cell) || answerIn(cell, true) !== undefined
  );
  column.target = TO_NOTES;
  const proposed = fieldsProposedBy(column);
  column.misfit =
    !isAnswers &&
    proposed.every(field => fit(column, field) < MOST) &&
    proposed.find(field => isFree(field) && field.key !== 'id');
};

/* eslint-enable no-param-reassign */

/**
 * A heading proposes, and the cells must agree. Gives the table's columns that hold anything, with:
 * - `target`: a field's key, `TO_NOTES` or `LEFT_OUT`, and `options` where the user is to be asked;
 * - or else `readings`: the fields that a loose heading may mean, which each row chooses among.
 * `answers` holds the user's `targets` by column id, and `flips` by question id.
 */
export const matchColumns = (table, answers, context) => {
  const tableKeys = table.headings.map(headingKeyOf);
  const columns = table.headings
    .map((heading, index) => {
      const id = table.firstColumnId + index;
      const target = answers.targets?.[id];
      const answer = answers.flips?.[`${id}.meaning`];
      const samples = samplesOf(table.rows, index);
      return {
        id,
        index,
        heading,
        key: tableKeys[index],
        samples,
        target,
        isCertain: !!target,
        answer,
      };
    })
    .filter(({ samples }) => samples.length > 0);
  const matching = startMatching(columns, tableKeys, context);

  if (context.isOwnExport) matching.undecided().forEach(column => matchExported(column, matching));
  matchByHeading(mostFit, matching);
  matchByHeading(someFit, matching);
  columns.forEach(column => askAmountOrDate(column, matching));
  matching.undecided().forEach(column => matchLoosely(column, matching));
  matching.undecided().forEach(column => sendToNotes(column, matching));

  return columns.map(column => ({
    ...column,
    field: FIELD_BY_KEY[column.target] ?? column.readings?.[0],
  }));
};
