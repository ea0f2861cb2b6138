import { translate } from '../../localization';
import { FIELD_KINDS, LABEL_FIELDS } from '../../records';
import { foldText, memoizeByValue, parseAmount } from '../../utilities';
import { markOfCurrencyCell } from './currencies';
import { readDateCell } from './dateCells';
import { unguardText } from './textGuard';
import { readGemstones, readStoneField } from './gemstoneText';
import { headingKeyOf } from './headings';
import { withoutHtml } from './htmlText';
import { itemsOf, unescapeItem } from './listText';
import { isUnit, MEASURES, readMeasureCell } from './measureCells';
import { readMoneyCell } from './numberCells';
import { isPieceId } from './rowIds';

const WORDS = translate('csv:words', { returnObjects: true });
const wordSetOf = list => new Set(list.split(', '));
const [NOTHING, UNKNOWN, YES, NO] = [WORDS.nothing, WORDS.unknown, WORDS.yes, WORDS.no].map(
  wordSetOf
);
const LONGEST_PLACEHOLDER = 14;
const TEXT_KINDS = ['text', 'longText', 'reference', 'gemstones'];

const choiceReader = ({ field: { key, choices }, heading }) => {
  const meanings = new Map(
    choices.flatMap(choice =>
      [
        choice,
        translate(`fields:choices.${key}.${choice}`),
        ...(WORDS[key]?.[choice]?.split(', ') ?? []),
      ].map(word => [headingKeyOf(String(word)), choice])
    )
  );
  // A column headed "Sold" holds yes and no.
  const ifYes = meanings.get(headingKeyOf(heading));
  return cell => {
    const answer = foldText(cell);
    if (ifYes && YES.has(answer)) return { value: ifYes };
    if (ifYes && ifYes !== choices[0] && NO.has(answer)) return {};
    const value = meanings.get(headingKeyOf(cell));
    return value === undefined ? { problem: 'notChoice' } : { value };
  };
};

const labelReader =
  ({ field }, { labelIdOf }) =>
  cell => {
    const name = FIELD_KINDS.text.read(cell, LABEL_FIELDS[0]);
    return name.value ? { value: labelIdOf(field.labelType, name.value) } : name;
  };

const readUnit = cell => (isUnit(cell.toLowerCase()) ? {} : { problem: 'notUnit' });

const readerOfKind = (column, context) => {
  const { field } = column;
  if (field.part === 'stones') return cell => readStoneField(cell, field.key);
  if (field.labelType) return labelReader(column, context);
  if (field.key === 'lengthUnit') {
    const { units } = MEASURES.lengthValue;
    return cell => ({ ...readUnit(cell), value: units.get(cell.toLowerCase())?.storedUnit });
  }
  switch (field.kind) {
    case 'money':
      return cell => readMoneyCell(cell, context);
    case 'measure':
      return cell => readMeasureCell(cell, field.key, context);
    case 'date':
    case 'roughDate':
      return cell => readDateCell(cell, field, context);
    case 'choice':
      return choiceReader(column);
    case 'gemstones':
      return readGemstones;
    case 'textList':
      return cell => FIELD_KINDS.textList.read(itemsOf(cell).map(unescapeItem), field);
    case 'foreign':
      return cell => ({ value: parseAmount(cell, { decimalMark: '.' }).foreign });
    case 'unit':
      return readUnit;
    case 'currency':
      return cell => (markOfCurrencyCell(cell) ? {} : { problem: 'notCurrency' });
    case 'id':
      return cell => (isPieceId(cell) ? {} : { problem: 'notId' });
    case 'longText':
      return cell =>
        FIELD_KINDS.longText.read(context.isOwnExport ? cell : withoutHtml(cell), field);
    default:
      return cell => FIELD_KINDS[field.kind].read(cell, field, context);
  }
};

export const meansNothing = cell =>
  cell.length <= LONGEST_PLACEHOLDER && NOTHING.has(cell.toLowerCase());

/**
 * Returns a function from a filled cell to `{ value }`, `{ problem, params }`, or `{}` where it only
 * says "n/a". Each distinct cell is read once. Text in our own export is taken at its word.
 */
export const createCellReader = (column, context) => {
  const read = readerOfKind(column, context);
  const isText = TEXT_KINDS.includes(column.field.kind);
  const isLiteral = isText && (context.isOwnExport || column.field.key === 'name');
  return memoizeByValue(guarded => {
    const cell = unguardText(guarded);
    if (isLiteral) return read(cell);
    if (meansNothing(cell)) return {};
    const result = read(cell);
    return result.problem && !isText && UNKNOWN.has(cell.toLowerCase()) ? {} : result;
  });
};
