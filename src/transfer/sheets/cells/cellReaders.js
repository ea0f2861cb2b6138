import { FIELD_KINDS, STATUSES } from '../../../records';
import { memoizeByValue } from '../../../utilities';
import { isFigure } from '../tables/findHeadings';
import { answerIn, isFormulaError, isOneOf, meansNothing, patternOf } from '../words';
import { cellKindOf } from './cellKinds';
import { withoutHtml } from './htmlText';
import { unguardText } from './textGuard';

const isUnknown = isOneOf('unknown');
const [PLAN, SELF] = ['plan', 'self'].map(patternOf);
const SHORTENED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;

/** In these fields "N" and "Y" are values, such as ring sizes and colour grades, not no and yes. */
const FIELDS_WITH_LETTERS = ['size', 'color', 'locationId'];

const isTextField = field => !!cellKindOf(field).isText;

const readByKind = (cell, field, context) => cellKindOf(field).read(cell, field, context);

const readPerson = (cell, field) => {
  if (field.topic && SELF.test(cell)) return { isNoted: true };
  if (isFigure(cell)) return { problem: 'notPerson' };
  if (STATUSES.includes(field.topic) && PLAN.test(cell)) return { problem: 'onlyPlanned' };
  return FIELD_KINDS.text.read(cell, field);
};

/**
 * Reads a yes or no under a heading that asks for a value. "No" under "Sold to" names no buyer, but
 * says that the piece was not sold. Gives undefined for any other cell.
 */
const readStrayAnswer = (cell, field) => {
  const takesLetters = FIELDS_WITH_LETTERS.includes(field.key);
  const answer = answerIn(cell, !takesLetters && !/\d/.test(cell));
  if (answer === undefined) return undefined;
  // A single letter may also be somebody's initial.
  const aside = { isAside: true, isNoted: cell.length === 1 && isTextField(field) };
  if (field.topic) return { ...aside, topic: field.topic, answer };
  return answer ? { problem: 'onlyAnswer' } : aside;
};

/** Reads a cell that a person, or another program, wrote. */
const readHandWrittenCell = (cell, field, context) => {
  const knownWord = cellKindOf(field).hasFixedWords && readByKind(cell, field, context);
  if (knownWord && !knownWord.problem) return knownWord;
  if (field.key !== 'name' && meansNothing(cell)) return {};
  if (isFormulaError(cell)) return { problem: 'formulaError' };
  if (field.key === 'name') return readByKind(withoutHtml(cell), field, context);
  if (field.kind === 'longText') return readByKind(withoutHtml(cell), field, context);
  const stray = field.kind !== 'answer' && readStrayAnswer(cell, field);
  if (stray) return stray;
  if (field.suggests === 'person' && field.kind === 'text') {
    return cell === '0' ? {} : readPerson(withoutHtml(cell), field);
  }
  if (isTextField(field)) return readByKind(withoutHtml(cell), field, context);
  const result = readByKind(cell, field, context);
  return result.problem && isUnknown(cell) ? {} : result;
};

/**
 * Returns a function that reads a filled cell, each distinct one once. It gives any of:
 * - `{ value }`, `{ foreign }` or `{ problem, params }`;
 * - `{ topic, answer }`, where the cell says that the piece is, or is not, sold and so on.
 *   `isAside` marks a yes or no under a heading that asks for something else;
 * - `{ isNoted }`, for words that belong in Notes and are no problem;
 * - `{}`, where it only says "n/a".
 * Text in the app's own export is stored exactly as it stands.
 */
export const createCellReader = (field, context) => {
  const { isOwnExport, unguard = unguardText } = context;
  const read = isOwnExport && isTextField(field) ? readByKind : readHandWrittenCell;
  // Spreadsheets shorten a long number to 1.23457E+11. Only in an export of format 1, which put no
  // apostrophe before such text, may that be what the user typed.
  const mayBeShortened = field.isVerbatim && unguard === unguardText;
  return memoizeByValue(cell =>
    mayBeShortened && SHORTENED_NUMBER.test(cell)
      ? { problem: 'shortened' }
      : read(unguard(cell), field, context)
  );
};
