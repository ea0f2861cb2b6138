import { isGift, labelKeyOf, NAME_FIELD, STATUSES } from '../../../records';
import { clipText, foldText, memoizeByValue, tidyLine, tidyLines } from '../../../utilities';
import { createColumnReader } from '../cells/columnReaders';
import { FIELD_BY_KEY, isDateField, LEFT_OUT, TO_NOTES } from '../columns/columns';
import { withoutHtml } from '../cells/htmlText';
import { allows, hasSureStatus, putValue, startDraft, supports } from './pieceDraft';
import { doubtAboutSale, withFiguresAsked } from '../questions/figureQuestions';
import { fieldForStatus, withImpliedMeaningAsked } from '../questions/impliedMeanings';
import { DEPARTURES, GIFT_MEANINGS } from '../questions/meaningsInWords';
import { createMeaningReader } from '../questions/valueQuestions';
import { meansNothing, patternOf } from '../words';

const INHERITED_HEADING = patternOf('inheritedHeading');
const ONLY_NOTED = { isNoted: true };

const joinLines = (first, second) => (first && second ? `${first}\n${second}` : first || second);

/**
 * A row's columns are read in this order, because the later ones depend on the earlier:
 * 0. plain fields;
 * 1. a stone's details, the karat, and the people and dates of a sale, gift away or loss;
 * 2. a sale's amounts, since 0 is kept only if the piece is by then known to be sold;
 * 3. columns whose heading could mean several fields, such as "From";
 * 4. such columns that hold dates.
 */
const readingOrderOf = ({ field, readings }) => {
  if (readings) return isDateField(field) ? 4 : 3;
  if (STATUSES.includes(field?.topic)) return field.kind === 'money' ? 2 : 1;
  return field?.part === 'stones' || field?.kind === 'fineness' ? 1 : 0;
};

const isEmpty = result => result.value === undefined && !result.foreign && !result.problem;

/** Whether a piece is what a cell or title in doubt may say of it, or has left in another way. */
const needsNoQuestion = (piece, { proposal, isDeparture }) =>
  isDeparture
    ? DEPARTURES.includes(piece.status)
    : (proposal === 'gift' && isGift(piece)) || (!!proposal && proposal === piece.giftKind);

/** "Gave to Ann" casts doubt on a sale that only a date under "Date sold" implies. */
const disputesStatus = (draft, { proposal }) =>
  DEPARTURES.includes(proposal) && proposal !== draft.piece.status && !hasSureStatus(draft);

const lacksSoldAmount = piece => piece.soldAmount === undefined && !piece.soldAmountForeign;

const statementOf = ({ topic }) => ({ topic, answer: true });

/**
 * What a row says of its status and of being a gift. What the user has answered about a cell outranks
 * the row's other cells, unless they plainly say how the piece left. A title ranks below them all,
 * and only the nearest title that gives a status counts.
 */
const statementsOf = (plain, meanings, titles) => {
  if (meanings.length + titles.length === 0) return plain;
  const isDeparture = ({ topic }) => DEPARTURES.includes(topic);
  // "Gave to Ann" says more of its row than the answer for every "No" under "Still have".
  const answered = meanings
    .filter(({ topic }) => topic)
    .sort((a, b) => !!b.proposal - !!a.proposal)
    .map(statementOf);
  const departure = [...plain, ...answered].find(one => one.answer && isDeparture(one));
  const own = answered.includes(departure)
    ? [departure, ...plain.filter(({ topic }) => GIFT_MEANINGS.includes(topic))]
    : plain;
  const nearest = titles.find(({ topic }) => STATUSES.includes(topic));
  const telling = titles.filter(title =>
    title === nearest ? isDeparture(title) : GIFT_MEANINGS.includes(title.topic)
  );
  const isOutranked = title =>
    own.some(
      ({ topic, answer }) =>
        topic === title.topic || (answer && STATUSES.includes(topic) && isDeparture(title))
    );
  return [
    ...own,
    ...answered.filter(one => !isDeparture(one)),
    ...telling.filter(title => !isOutranked(title)).map(statementOf),
  ];
};

const ifNoted = result => (result.isNoted ? result : undefined);

const fillPlainly = (draft, step, result) => {
  const field = step.mayImplyOther ? fieldForStatus(step.field, draft.piece.status) : step.field;
  const failure = putValue(draft, field, result);
  if (!failure && step.isOfInheritance && result.value) {
    Object.assign(draft.piece, { giftKind: 'inherited' });
  }
  return failure ?? ifNoted(result);
};

/**
 * Under a loose heading, a cell goes to the one field that its row speaks for. Where the row does
 * not tell, the user is asked, and the cell goes to Notes until there is an answer.
 */
const fillLoosely = (draft, step, cell, cells) => {
  const read = step.readings.map((field, at) => ({ field, result: step.reads[at](cell, cells) }));
  if (read.every(({ result }) => isEmpty(result))) {
    return read.some(({ result }) => result.isNoted || result.answer) ? ONLY_NOTED : undefined;
  }
  const sound = read.filter(({ result }) => !isEmpty(result) && !result.problem);
  if (sound.length === 0) return read.find(({ result }) => result.problem).result;

  const open = sound.filter(({ field, result }) => allows(draft, field, result));
  const supported = open.filter(({ field }) => supports(draft, field));
  const named = key => open.find(({ field }) => field.key === key);
  let reading = supported.length === 1 ? supported[0] : named(step.usual?.key);
  if (!reading && open.length > 0) {
    reading = named(step.askWhichField(cell));
  }
  if (!reading) return { ...ONLY_NOTED, ask: sound[0].result.ask };
  step.usedKeys.add(reading.field.key);
  return putValue(draft, reading.field, reading.result) ?? ifNoted(reading.result);
};

/** A line of Notes starts with its column's heading, and any further lines of the cell are indented. */
const noteLineOf = (heading, text) => `${heading}: ${tidyLines(text).replace(/\n/g, '\n  ')}`;

const stepOf = (column, indexOf, context) => {
  const { field, readings, heading } = column;
  const reads = (readings ?? (field ? [field] : [])).map(one => {
    const read = createColumnReader(one, column, indexOf, context);
    return one.kind === 'money' || isDateField(one)
      ? withFiguresAsked(read, column, context)
      : read;
  });
  const question = readings && {
    ...{ id: `doubt/${column.id}`, kind: 'rowsOfColumn', heading },
    options: [...readings.map(({ key }) => key), TO_NOTES],
    harmless: column.likeliest?.key ?? TO_NOTES,
  };
  const mayState = !readings && !!field && (!!field.topic || field === FIELD_BY_KEY.status);
  const hasMeanings =
    !context.isOwnExport || mayState || (column.hasFewValues && context.questions.hasAnswers);
  const mayImplyOther =
    column.isMatchedByUser && !!field?.topic && (field.kind === 'text' || isDateField(field));
  const meaningOf =
    hasMeanings &&
    createMeaningReader(column, cell => reads[0]?.(cell, []) ?? {}, indexOf, context);
  return {
    ...column,
    reads,
    mayState,
    mayImplyOther,
    meaningOf: mayImplyOther
      ? withImpliedMeaningAsked(meaningOf, column, indexOf, context)
      : meaningOf,
    askWhichField: cell =>
      context.questions.ask(
        { ...question, cells: [cell] },
        { id: `${question.id}/${foldText(cell)}`, text: cell }
      ),
    isOfInheritance: field?.topic === 'gift' && INHERITED_HEADING.test(heading),
    noteOf: memoizeByValue(cell =>
      !field && meansNothing(cell) ? '' : noteLineOf(tidyLine(heading), context.unguard(cell))
    ),
  };
};

/** Adds what the user's answers about cells and titles give, and gives those that the row leaves open. */
const finishMeanings = (draft, ofCells, titles, context) => {
  const { piece } = draft;
  const meanings = [...ofCells, ...titles];
  const isByAnswer = meanings.some(({ topic }) => topic);
  return meanings.filter(meaning => {
    const { topic, details, label, isAboutCategory } = meaning;
    const isSo = topic && [piece.status, piece.giftKind].includes(topic);
    if (isSo)
      Object.keys(details).forEach(key =>
        Object.assign(piece, { [key]: piece[key] ?? details[key] })
      );
    const isOpen = isAboutCategory
      ? !piece.categoryId
      : !!topic ||
        (isByAnswer && !!meaning.proposal) ||
        !needsNoQuestion(piece, meaning) ||
        (ofCells.includes(meaning) && disputesStatus(draft, meaning));
    if (label) piece[labelKeyOf(label.type)] ??= context.labelIdOf(label.type, label.name);
    return isOpen && meaning.ask && !meaning.isSettledBy?.(draft);
  });
};

/**
 * Returns a function from a row's cells, the meanings of the titles above it, and its cells' links
 * and comments, to `{ piece, problems, hasStatus, doubts }`. Each doubt has an `ask()`.
 * What cannot be stored in a field joins the piece's Notes.
 */
export const createPieceReader = (columns, context) => {
  const indexOf = key => columns.find(({ target }) => target === key)?.index;
  const steps = columns
    .filter(({ target }) => target !== LEFT_OUT)
    .sort((a, b) => readingOrderOf(a) - readingOrderOf(b) || a.index - b.index)
    .map(column => stepOf(column, indexOf, context));
  const remarkSteps = steps.filter(({ field }) => field?.kind !== 'money' && !isDateField(field));
  const tellingSteps = steps.filter(({ meaningOf }) => meaningOf);

  return (cells, titles, remarks) => {
    const plain = [];
    const meanings = [];
    let forNotes;
    for (let at = 0; at < tellingSteps.length; at += 1) {
      const step = tellingSteps[at];
      const cell = cells[step.index];
      const meaning = cell && step.meaningOf(cell, cells);
      const result = cell && step.mayState && !meaning.topic && step.reads[0](cell, cells);
      if (result?.topic) plain.push({ ...result, step });
      if (meaning?.ask) meanings.push(meaning);
      if (meaning?.isForNotes) forNotes = (forNotes ?? new Map()).set(step, meaning);
    }
    const draft = startDraft(statementsOf(plain, meanings, titles));
    const { piece } = draft;
    const problems = [];
    const noteLines = [];
    let longName;
    const doubts = [];

    // Under "From", a relative is simply the giver once the row has said that this is a gift.
    const isOnlyNoted = step =>
      !!forNotes?.has(step) && !(step.readings && isGift(piece) && !forNotes.get(step).topic);

    const keepInNotes = (step, { problem, params, ask }) => {
      const cell = cells[step.index];
      if (ask) doubts.push({ ask });
      if (step.field === FIELD_BY_KEY.name && problem === 'tooLong') {
        longName = tidyLine(withoutHtml(context.unguard(cell)));
        piece.name = clipText(longName, NAME_FIELD.maxLength);
        problems.push({ column: step.index, cell, problem: 'longName', params });
        return;
      }
      noteLines[step.index] = step.noteOf(cell);
      if (problem) problems.push({ column: step.index, cell, problem, params });
    };

    for (let at = 0; at < steps.length; at += 1) {
      const step = steps[at];
      const cell = cells[step.index];
      let failure;
      if (cell && (!step.field || isOnlyNoted(step))) failure = ONLY_NOTED;
      else if (cell && step.readings) failure = fillLoosely(draft, step, cell, cells);
      else if (cell) failure = fillPlainly(draft, step, step.reads[0](cell, cells));
      if (failure) keepInNotes(step, failure);
    }
    if (draft.isContradicted) {
      plain
        .filter(({ topic, answer }) => answer && STATUSES.includes(topic))
        .forEach(({ step }) => keepInNotes(step, { problem: 'twoStatuses' }));
    }
    if (meanings.length + titles.length > 0) {
      doubts.push(...finishMeanings(draft, meanings, titles, context));
      noteLines.push(...titles.map(title => !needsNoQuestion(piece, title) && title.note));
    }

    if (piece.status === 'sold' && !context.isOwnExport && lacksSoldAmount(piece)) {
      const said = remarkSteps.filter(
        step => step.field?.kind === 'longText' || noteLines[step.index]
      );
      const sale = doubtAboutSale(
        piece.name,
        said.map(({ index }) => cells[index] ?? ''),
        context
      );
      if (sale) doubts.push(sale);
      Object.assign(piece, sale?.details);
    }

    remarks?.forEach(({ column, text }) => {
      const heading = context.headings[column] ?? context.headings.at(-1);
      noteLines.push(noteLineOf(tidyLine(heading), text));
    });

    const hasStatus =
      !!piece.status || plain.some(({ topic, answer }) => !answer && DEPARTURES.includes(topic));
    piece.status ??= 'owned';
    if (longName) piece.details = joinLines(longName, piece.details);
    const extraNotes = noteLines.filter(Boolean).join('\n');
    if (extraNotes) piece.notes = joinLines(piece.notes, extraNotes);
    return { piece, problems, hasStatus, doubts };
  };
};
