import { translate } from '../../../localization';
import { FIELD_KINDS, LABEL_FIELDS, STATUSES } from '../../../records';
import { currenciesOfMark, memoizeByValue } from '../../../utilities';
import { FIELD_BY_KEY, isDateField } from '../columns/columns';
import { readDateCell } from './dateCells';
import { isFigure } from '../tables/findHeadings';
import { readGemstones, readStoneField } from './gemstoneText';
import { headingKeyOf } from '../columns/headings';
import { withoutHtml } from './htmlText';
import { itemsOf, unescapeItem } from './listText';
import { isUnit, MEASURES, readMeasureCell } from './measureCells';
import { readMoneyCell, withDecimals } from './numberCells';
import { isPieceId } from '../plan/rowIds';
import { unguardText } from './textGuard';
import {
  answerIn,
  isEitherGift,
  isFormulaError,
  isOneOf,
  meansNothing,
  patternOf,
  WORDS,
} from '../words';

const [isUnknown, isStillOwned, isNotGift] = ['unknown', 'stillOwned', 'notGift'].map(isOneOf);
const [PLAN, SELF] = ['plan', 'self'].map(patternOf);
const SHORTENED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const KARAT = /^(8|9|10|12|14|15|18|21|22|24) ?(k|kt|ct|c|[ck]arats?)?\.?$/i;

const TEXT_KINDS = ['text', 'longText', 'textList', 'reference', 'gemstones'];
/** N and Y are ring sizes and colour grades. */
const FIELDS_WITH_LETTERS = ['size', 'color', 'locationId'];

const isTextField = field => TEXT_KINDS.includes(field.kind);

const choicesByWord = memoizeByValue(key => {
  const labels = translate(`fields:choices.${key}`, { returnObjects: true });
  return new Map(
    Object.entries(labels).flatMap(([choice, label]) =>
      [choice, label, ...WORDS[key][choice].split(', ')].map(word => [headingKeyOf(word), choice])
    )
  );
});

const readGiftKind = cell => {
  const kind = choicesByWord('giftKind').get(headingKeyOf(cell));
  if (kind) return { topic: kind, answer: true, isNoted: /\d/.test(cell) };
  return isNotGift(cell) ? { topic: 'gift', answer: false } : { problem: 'notChoice' };
};

/** A status that cannot be read is still not "sold", so that nothing else may imply it. */
export const readStatus = (cell, { meaning } = {}) => {
  if (isEitherGift(cell)) {
    const topic = FIELD_BY_KEY[meaning]?.topic;
    return topic ? { topic, answer: true } : { topic: 'unclear', answer: true, isNoted: true };
  }
  // "Lost?" is a doubt, and the year of "Sold 2019" must not vanish.
  const status = !cell.includes('?') && choicesByWord('status').get(headingKeyOf(cell));
  if (status) return { topic: status, answer: true, isNoted: /\d/.test(cell) };
  if (isStillOwned(cell)) return { topic: 'owned', answer: true, isNoted: true };
  const asGift = readGiftKind(cell);
  return asGift.problem ? { ...asGift, topic: 'unclear', answer: true } : asGift;
};

const readAnswer = (cell, { topic }) => {
  const named = readStatus(cell);
  const answer = named.topic === topic ? named.answer : answerIn(cell, true);
  if (answer !== undefined)
    return { topic, answer, isNoted: named.topic === topic && named.isNoted };
  // "Listed" under "Sold?" is no yes, whereas a date or an amount there contradicts nothing.
  const isUnclear = STATUSES.includes(topic) && !/\d/.test(cell);
  return { problem: 'notAnswer', ...(isUnclear && { topic: 'unclear', answer: true }) };
};

const readPerson = (cell, field) => {
  if (field.topic && SELF.test(cell)) return { isNoted: true };
  if (isFigure(cell)) return { problem: 'notPerson' };
  if (STATUSES.includes(field.topic) && PLAN.test(cell)) return { problem: 'onlyPlanned' };
  return FIELD_KINDS.text.read(cell, field);
};

const readFineness = cell => {
  const [, number, unit = 'k'] = KARAT.exec(cell) ?? [];
  if (!number) return { problem: 'notKarat' };
  return { value: number + (/^k/i.test(unit) ? 'k' : 'ct') };
};

const readUnit = cell => (isUnit(cell.toLowerCase()) ? {} : { problem: 'notUnit' });

const readLabel = (cell, field, { labelIdOf }) => {
  const name = FIELD_KINDS.text.read(cell, LABEL_FIELDS[0]);
  return name.value ? { value: labelIdOf(field.labelType, name.value) } : name;
};

const readByKind = (cell, field, context) => {
  if (field.part === 'stones') return readStoneField(cell, field.key);
  if (field.labelType) return readLabel(cell, field, context);
  if (isDateField(field)) return readDateCell(cell, field, context);
  if (field.key === 'status') return readStatus(cell, context);
  if (field.key === 'giftKind') return readGiftKind(cell);
  if (field.key === 'lengthUnit') {
    const value = MEASURES.lengthValue.units.get(cell.toLowerCase())?.storedUnit;
    return { ...readUnit(cell), value };
  }
  const isNumber = context.numberTexts?.has(cell);
  const notation = isNumber ? { ...context, decimalMark: '.' } : context;
  switch (field.kind) {
    case 'money':
    case 'foreign':
      return readMoneyCell(isNumber ? withDecimals(cell, 2) : cell, notation);
    case 'measure':
      return readMeasureCell(isNumber ? withDecimals(cell, 3) : cell, field.key, notation);
    case 'answer':
      return readAnswer(cell, field);
    case 'fineness':
      return readFineness(cell);
    case 'gemstones':
      return readGemstones(cell);
    case 'textList':
      return FIELD_KINDS.textList.read(itemsOf(cell).map(unescapeItem), field);
    case 'unit':
      return readUnit(cell);
    case 'currency':
      return currenciesOfMark(cell, context.currency) ? {} : { problem: 'notCurrency' };
    case 'id':
      return isPieceId(cell) ? {} : { problem: 'notId' };
    default:
      return FIELD_KINDS[field.kind].read(cell, field, context);
  }
};

/** "No" under "Sold to" is no buyer but says something of the sale. Elsewhere it is no value. */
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
const readLooseCell = (cell, field, context) => {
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
 * Text in our own export is taken at its word.
 */
export const createCellReader = (field, context) => {
  const { isOwnExport, unguard = unguardText } = context;
  const read = isOwnExport && isTextField(field) ? readByKind : readLooseCell;
  // An export that leaves numbers unguarded may have written 1.23457E+11 itself.
  const mayBeShortened = field.isVerbatim && unguard === unguardText;
  return memoizeByValue(cell =>
    mayBeShortened && SHORTENED_NUMBER.test(cell)
      ? { problem: 'shortened' }
      : read(unguard(cell), field, context)
  );
};
