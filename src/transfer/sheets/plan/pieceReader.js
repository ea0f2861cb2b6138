import { isGift, NAME_FIELD, STATUSES } from '../../../records';
import { clipText, memoizeByValue, tidyLine, tidyLines } from '../../../utilities';
import { createColumnReader } from '../cells/columnReaders';
import { FIELD_BY_KEY, isDateField, LEFT_OUT } from '../columns/columns';
import { withoutHtml } from '../cells/htmlText';
import { allows, putValue, startDraft, supports } from './pieceDraft';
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

/** A cell that states a status has done its work by now, and may only need a remark. */
const remarkOnStatement = (draft, { topic, answer }) => {
  if (!STATUSES.includes(topic)) return undefined;
  if (draft.isContradicted && answer) return { problem: 'twoStatuses' };
  return topic === 'owned' && !answer && !draft.piece.status ? { problem: 'notOwned' } : undefined;
};

/** A row's own cell outranks what the title above it says. */
const outranks = ({ topic, answer }, { topics }) =>
  topics.includes(topic) ||
  (answer && STATUSES.includes(topic) && topics.some(one => STATUSES.includes(one)));

const isOfTopic = (piece, topic) =>
  topic === 'gift' ? isGift(piece) : [piece.status, piece.giftKind].includes(topic);

const fillPlainly = (draft, step, result) => {
  const failure = putValue(draft, step.field, result);
  if (!failure && step.isOfInheritance && result.value) {
    Object.assign(draft.piece, { giftKind: 'inherited' });
  }
  return failure ?? (result.isNoted ? result : undefined);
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
    step.onDoubt(cell);
    reading = named(step.answer ?? step.likeliest?.key);
  }
  if (!reading) return ONLY_NOTED;
  step.onUse(reading.field);
  return putValue(draft, reading.field, reading.result);
};

/**
 * Returns a function from a row's cells, and the meaning of the title above it, to `{ piece,
 * problems, extraNotes }`. What cannot be stored in a field joins the piece's Notes as `extraNotes`.
 * `findings` gathers, by loose column, the fields that were `used` and an `example` of a cell in doubt.
 */
export const createPieceReader = (columns, context, findings) => {
  const indexOf = key => columns.find(({ target }) => target === key)?.index;
  const stepOf = column => {
    const { field, readings, heading } = column;
    const label = tidyLine(heading);
    const finding = { used: new Set() };
    if (readings) findings.set(column.id, finding);
    return {
      ...column,
      reads: (readings ?? (field ? [field] : [])).map(one =>
        createColumnReader(one, column, indexOf, context)
      ),
      isOfInheritance: field?.topic === 'gift' && INHERITED_HEADING.test(heading),
      mayState: !readings && !!field && (!!field.topic || field === FIELD_BY_KEY.status),
      noteOf: memoizeByValue(cell =>
        !field && meansNothing(cell) ? '' : `${label}: ${tidyLines(context.unguard(cell))}`
      ),
      onUse: used => finding.used.add(used.key),
      onDoubt: cell => {
        finding.example ??= cell;
      },
    };
  };
  const steps = columns
    .filter(({ target }) => target !== LEFT_OUT)
    .sort((a, b) => readingOrderOf(a) - readingOrderOf(b) || a.index - b.index)
    .map(stepOf);
  const statingSteps = steps.filter(({ mayState }) => mayState);

  return (cells, title) => {
    const statements = [];
    for (const step of statingSteps) {
      const result = cells[step.index] && step.reads[0](cells[step.index], cells);
      if (result?.topic) statements.push({ ...result, step });
    }
    const heedsTitle = !!title?.topics && !statements.some(one => outranks(one, title));
    if (heedsTitle && title.topic)
      statements.push({ topic: title.topic, answer: true, isNoted: true });
    const draft = startDraft(statements);
    const { piece } = draft;
    const problems = [];
    const extraNotes = [];
    let longName;

    const keepInNotes = (step, { problem, params }) => {
      const cell = cells[step.index];
      if (step.field === FIELD_BY_KEY.name && problem === 'tooLong') {
        longName = tidyLine(withoutHtml(context.unguard(cell)));
        piece.name = clipText(longName, NAME_FIELD.maxLength);
        problems.push({ column: step.index, cell, problem: 'longName', params });
        return;
      }
      const text = step.noteOf(cell);
      if (text) extraNotes.push({ column: step.index, text });
      if (problem) problems.push({ column: step.index, cell, problem, params });
    };

    for (let at = 0; at < steps.length; at += 1) {
      const step = steps[at];
      const cell = cells[step.index];
      let failure;
      if (cell && step.readings) failure = fillLoosely(draft, step, cell, cells);
      else if (cell && step.field) failure = fillPlainly(draft, step, step.reads[0](cell, cells));
      else if (cell) failure = ONLY_NOTED;
      if (failure) keepInNotes(step, failure);
    }
    statements.forEach(statement => {
      const remark = !statement.isNoted && remarkOnStatement(draft, statement);
      if (remark) keepInNotes(statement.step, remark);
    });

    if (heedsTitle && (title.topic || !title.topics.some(topic => isOfTopic(piece, topic)))) {
      title.onDoubt();
      if (!title.topic) extraNotes.push({ column: context.width, text: title.note });
    }

    const { notes: ownNotes, status: statedStatus } = piece;
    piece.status ??= 'owned';
    if (longName) piece.details = joinLines(longName, piece.details);
    if (extraNotes.length > 0) {
      extraNotes.sort((a, b) => a.column - b.column);
      piece.notes = joinLines(ownNotes, extraNotes.map(({ text }) => text).join('\n'));
    }
    return { piece, problems, extraNotes, ownNotes, hasStatus: !!statedStatus };
  };
};
