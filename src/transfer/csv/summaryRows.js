import { foldText } from '../../utilities';
import { countFilled, isFigure } from './findHeadings';
import { patternOf, wordsIn } from './words';

const TOTAL = patternOf('totals');
const TOTAL_WORD = patternOf('totalWord');
const [SECTIONS, SECTIONS_OR_PIECES, SECTION_ENDINGS] = [
  'sections',
  'sectionsOrPieces',
  'sectionEndings',
].map(name => new Set(wordsIn(name)));
const DECORATED = /:$|^[-=*#[]{2}|^[-=*#[].*[-=*#\]]$/;

const wordsOf = text => foldText(text).match(/[a-z]+/g) ?? [];

const namesSection = words => words.length > 0 && words.every(word => SECTIONS.has(word));

const namesGroup = words =>
  words.length > 0 && words.every(word => SECTIONS.has(word) || SECTIONS_OR_PIECES.has(word));

const isCapitals = text => text === text.toUpperCase() && text !== text.toLowerCase();

/** The rows that hold only a name and head the fuller rows below them, such as "Rings". */
const findSections = (rows, nameOf) => {
  const isLone = row => countFilled(row.cells) === 1 && !row.pictures;
  const isAfterGap = at => at > 0 && rows[at].number > rows[at - 1].number + 1;
  const candidates = rows.flatMap((row, at) => {
    if (!nameOf(row) || !isLone(row)) return [];
    const next = rows[at + 1];
    if (!row.isAboveHeadings && (!next || isLone(next))) return [];
    const name = nameOf(row);
    const words = wordsOf(name);
    const isCertain =
      DECORATED.test(name) || SECTION_ENDINGS.has(words.at(-1)) || namesSection(words);
    const hints = [
      namesGroup(words) && words.length === 1,
      isCapitals(name) && !!next && !isCapitals(nameOf(next) ?? ''),
      isAfterGap(at),
      row.isAboveHeadings,
    ].filter(Boolean).length;
    return { row, isCertain: isCertain || hints > 1, hints: hints + (at === 0 ? 1 : 0) };
  });
  // One such row could be a piece with only a name. Several are the sheet's layout.
  const likely = candidates.filter(({ isCertain, hints }) => isCertain || hints > 0);
  const isLayout = likely.length > 1;
  return new Set(likely.filter(({ isCertain }) => isCertain || isLayout).map(({ row }) => row));
};

const amountsOf = piece => [
  piece?.purchasePrice ?? 0,
  piece?.appraisals?.[0].appraisedValue ?? 0,
  piece?.soldAmount ?? 0,
];

const NO_SUMS = [0, 0, 0];
const plus = (sums, amounts) => sums.map((sum, at) => sum + amounts[at]);

/**
 * Returns a function that tells, for each of a table's rows in turn and the piece read from it,
 * whether it is a `total`, a `section` or (undefined) neither.
 */
export const createSummaryTest = ({ rows, columns }, nameIndex) => {
  const isOfAmounts = column =>
    columns.some(({ index, field }) => index === column && field?.kind === 'money');
  const nameOf = row => row.cells[nameIndex];
  const sections = findSections(rows, nameOf);
  let [ofSection, ofTable] = [NO_SUMS, NO_SUMS];
  let rowsInSection = 0;
  let lastName;

  const isTotal = (row, amounts) => {
    if (row.sumColumns?.some(isOfAmounts) || TOTAL.test(row.cells[0] || row.cells.find(Boolean)))
      return true;
    const name = nameOf(row);
    if (!name) return false;
    const sumsAbove = amounts.some(
      (amount, at) => amount > 0 && (amount === ofSection[at] || amount === ofTable[at])
    );
    const hasOnlyFigures = () =>
      row.cells.every((cell, index) => !cell || index === nameIndex || isFigure(cell));
    // "Total eclipse pin" and "Studs, 1 ct total" are pieces.
    if (TOTAL_WORD.test(name)) {
      const others = name.replace(TOTAL_WORD, '');
      const endsWithIt = name.startsWith(others) && !/\d|\bcarat|\bct\b/i.test(name);
      if (TOTAL.test(name) || (sumsAbove && !/^all\b/i.test(name))) return true;
      return (endsWithIt || namesGroup(wordsOf(others))) && (sumsAbove || hasOnlyFigures());
    }
    return (
      sumsAbove &&
      rowsInSection > 1 &&
      !namesGroup(wordsOf(lastName ?? '')) &&
      namesSection(wordsOf(name)) &&
      hasOnlyFigures()
    );
  };

  return (row, piece) => {
    const amounts = amountsOf(piece);
    const kind = (isTotal(row, amounts) && 'total') || (sections.has(row) && 'section');
    if (kind) {
      [ofSection, rowsInSection] = [NO_SUMS, 0];
      return kind;
    }
    [ofSection, ofTable] = [plus(ofSection, amounts), plus(ofTable, amounts)];
    rowsInSection += 1;
    lastName = nameOf(row);
    return undefined;
  };
};
