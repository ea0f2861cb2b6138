import { currencyMarksOf, readDate, readDigits } from '../../../utilities';
import { isDateField } from './columns';
import { cellKindOf } from '../cells/cellKinds';
import { dateTextOf, isEmptyDate } from '../cells/dateCells';
import { wordsOfHeading } from './headingKeys';
import { mayHaveLostMark, MEASURES, unitOfHeading } from '../cells/measureCells';

const EITHER_MARK = /^[^\d.,]*(?:[a-z]\. ?)?[1-9]\d{0,2}([.,])\d{3}\D*$/i;
const DIGITS = /\d(?:[\d.,'’ ]{0,40}\d)?/;
const IN_FIGURES = /^(\d\d?)([ ./-]) ?(\d\d?)[ ./-] ?(\d\d|\d{4})$/;
const ANY_TODAY = '2099';

const isNumeric = ({ field }) => !!field && !!cellKindOf(field).hasDecimals;
const isDated = ({ field }) => isDateField(field);

const markProvedBy = cell => {
  const digits = DIGITS.exec(cell)?.[0] ?? '';
  const [byDot, byComma] = [readDigits(digits, '.'), readDigits(digits, ',')];
  if (!byDot === !byComma) return undefined;
  return byDot ? '.' : ',';
};

const figuresOf = cell =>
  (cell[4] === '-' && cell[2] !== '-') || isEmptyDate(cell)
    ? null
    : IN_FIGURES.exec(dateTextOf(cell));

const orderProvedBy = cell => {
  const [, first, , second] = figuresOf(cell) ?? [];
  if (first > 12 === second > 12) return undefined;
  const order = first > 12 ? 'DMY' : 'MDY';
  // 31/02/2020 proves nothing.
  return readDate(dateTextOf(cell), order, ANY_TODAY) ? order : undefined;
};

/** The readings that some cell of these columns proves, the most proved first. */
const provedIn = (rows, columns, provedBy) => {
  const tally = new Map();
  columns.forEach(({ index }) =>
    new Set(rows.map(cells => cells[index])).forEach(cell => {
      const reading = cell && provedBy(cell);
      if (reading) tally.set(reading, (tally.get(reading) ?? 0) + 1);
    })
  );
  return [...tally.keys()].sort((a, b) => tally.get(b) - tally.get(a));
};

const findCell = (rows, { index }, isSought) =>
  rows.find(cells => cells[index] && isSought(cells[index], cells))?.[index];

const inferDecimalMark = (rows, column, columns, { locale, numberTexts, isOwnExport }) => {
  // Any number but one like 1,234 reads the same by either mark.
  const example = findCell(rows, column, cell => EITHER_MARK.test(cell) && !numberTexts?.has(cell));
  if (!example) return { value: '.' };
  // A workbook's number says nothing of how its author types one.
  const provedBy = cell => !numberTexts?.has(cell) && markProvedBy(cell);
  const proved = provedIn(rows, [column], provedBy);
  const mark = EITHER_MARK.exec(example)[1];
  // No jewel weighs a thousand grams, so in a measure the mark is never taken for thousands unasked.
  if (column.field.kind === 'measure') {
    const isSure = proved.length === 1 ? proved[0] === mark : isOwnExport && proved.length === 0;
    return isSure ? { value: mark } : { value: mark, example, options: ['.', ','] };
  }
  if (proved.length === 1) return { value: proved[0] };
  const value = proved[0] ?? provedIn(rows, columns.filter(isNumeric), provedBy)[0];
  // No price has three decimals.
  const likeliest = value ?? (mark === '.' ? ',' : '.');
  // Thousands written as the user's region writes them are not worth a question.
  const isPlain = proved.length === 0 && likeliest === locale.decimalMark && likeliest !== mark;
  return isPlain ? { value: likeliest } : { value: likeliest, example, options: ['.', ','] };
};

const orderInHeading = heading =>
  ({ dm: 'DMY', md: 'MDY' })[
    /\b(d)d?\W(m)|\b(m)m?\W(d)/.exec(heading.toLowerCase())?.slice(1).join('')
  ];

/** With a year of two digits, any of the three figures may be the year. */
const ordersThatFit = (rows, { index }) => {
  const dates = [...new Set(rows.map(cells => cells[index]))]
    .filter(cell => cell && figuresOf(cell))
    .map(dateTextOf);
  return ['YMD', 'DMY', 'MDY'].filter(order =>
    dates.every(date => readDate(date, order, ANY_TODAY))
  );
};

const inferDateOrder = (rows, column, columns, locale) => {
  const inFigures = findCell(rows, column, figuresOf);
  if (!inFigures) return { value: 'DMY' };
  const [, , separator, , year] = figuresOf(inFigures);
  if (locale.dateOrder === 'YMD' && year.length === 2) {
    const options = ordersThatFit(rows, column);
    if (options[0] === 'YMD') {
      return options.length === 1
        ? { value: 'YMD' }
        : { value: 'YMD', example: dateTextOf(inFigures), options };
    }
  }
  const proved = provedIn(rows, [column], orderProvedBy);
  if (proved.length === 1) return { value: proved[0] };
  const example = findCell(rows, column, cell => {
    const [, first, , second] = figuresOf(cell) ?? [];
    return first <= 12 && second <= 12 && Number(first) !== Number(second);
  });
  const value =
    proved[0] ??
    orderInHeading(column.heading) ??
    provedIn(rows, columns.filter(isDated), orderProvedBy)[0] ??
    (separator !== '.' && locale.dateOrder === 'MDY' ? 'MDY' : 'DMY');
  return example || proved.length > 0
    ? { value, example: dateTextOf(example ?? inFigures), options: ['DMY', 'MDY'] }
    : { value };
};

const inferUnit = (rows, column, columns, locale) => {
  const { key } = column.field;
  const named = unitOfHeading(key, wordsOfHeading(column.writtenHeading));
  if (named || key !== 'lengthValue') return { value: named };
  const unitIndex = columns.find(({ field }) => field?.key === MEASURES[key].unitKey)?.index;
  const example = findCell(rows, column, (cell, cells) => /\d$/.test(cell) && !cells[unitIndex]);
  return { value: locale.lengthUnit, example, options: example && ['cm', 'in', 'mm'] };
};

const inferLostMark = (rows, column, { isOwnExport }) => {
  const example = isOwnExport && findCell(rows, column, mayHaveLostMark);
  return example ? { value: 'whole', example, options: ['thousandths', 'whole'] } : {};
};

const inferSigns = (rows, column) => {
  const signsOf = cell => currencyMarksOf(cell).join();
  const example = findCell(rows, column, cell => EITHER_MARK.test(cell));
  return {
    value:
      !!example &&
      !!findCell(rows, column, cell => /\d/.test(cell) && signsOf(cell) !== signsOf(example)),
  };
};

/**
 * How a column writes its values, inferred from all of them: its decimal mark, date order, unit and
 * so on, as far as they apply. Each is `{ value }`, with `example` and `options` where it is a guess.
 */
export const inferNotation = (rows, column, columns, context) => {
  if (isDated(column)) return { dateOrder: inferDateOrder(rows, column, columns, context.locale) };
  if (!isNumeric(column)) return {};
  const decimalMark = inferDecimalMark(rows, column, columns, context);
  if (!MEASURES[column.field.key])
    return { decimalMark, hasSeveralSigns: inferSigns(rows, column) };
  const unit = inferUnit(rows, column, columns, context.locale);
  return { decimalMark, unit, lostMark: inferLostMark(rows, column, context) };
};
