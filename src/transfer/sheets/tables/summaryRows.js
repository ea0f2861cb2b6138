import { foldText } from '../../../utilities';
import { countFilled, isFigure } from './findHeadings';
import { isWishList, topicsOfTitle } from './titles';
import { patternOf, wordsIn } from '../words';

const [TOTAL, TOTAL_WORD, JEWEL, FOOTNOTE] = ['totals', 'totalWord', 'jewel', 'footnote'].map(
  patternOf
);
const EXAMPLE = patternOf('example');
const [SECTIONS, SECTIONS_OR_PIECES, SECTION_ENDINGS] = [
  'sections',
  'sectionsOrPieces',
  'sectionEndings',
].map(name => new Set(wordsIn(name)));
// "Average", "Sales tax" and "Total insured value".
const FIGURE_LABEL = new RegExp(`^(?:(?:${wordsIn('figureLabels').join('|')})(?:[ :]+|$))+$`, 'i');
const DECORATED = /:$|^[-=*#[]{2}|^[-=*#[].*[-=*#\]]$/;

const wordsOf = text => foldText(text).match(/[a-z]+/g) ?? [];

const namesSection = words => words.length > 0 && words.every(word => SECTIONS.has(word));

const namesGroup = words =>
  words.length > 0 && words.every(word => SECTIONS.has(word) || SECTIONS_OR_PIECES.has(word));

const isCapitals = text => text === text.toUpperCase() && text !== text.toLowerCase();

const isLone = row => countFilled(row.cells) === 1 && !row.pictures;

/** The rows that hold only a name and head the fuller rows below them, such as "Rings". */
const findSections = (rows, nameOf) => {
  const isAfterGap = at => at > 0 && rows[at].number > rows[at - 1].number + 1;
  const candidates = rows.flatMap((row, at) => {
    if (!nameOf(row) || !isLone(row)) return [];
    const next = rows[at + 1];
    const name = nameOf(row);
    if (isWishList(name) || topicsOfTitle(name).length > 0) return { row, isCertain: true };
    if (!row.isAboveHeadings && (!next || isLone(next))) return [];
    const words = wordsOf(name);
    const isCertain =
      DECORATED.test(name) || SECTION_ENDINGS.has(words.at(-1)) || namesSection(words);
    const marks = [
      isCapitals(name) && !!next && !isCapitals(nameOf(next) ?? ''),
      isAfterGap(at),
      row.isAboveHeadings,
    ].filter(Boolean).length;
    const hints = marks + (namesGroup(words) && words.length === 1 ? 1 : 0);
    return { row, isCertain: isCertain || hints > 1, marks, hints: hints + (at === 0 ? 1 : 0) };
  });
  // One such row could be a piece with only a name. Several, if any stands out, are the sheet's layout.
  const likely = candidates.filter(({ isCertain, hints }) => isCertain || hints > 0);
  const isLayout =
    likely.length > 1 && likely.some(({ isCertain, marks }) => isCertain || marks > 0);
  return likely.filter(({ isCertain }) => isCertain || isLayout).map(({ row }) => row);
};

/** Remarks such as "Last updated in May" under the last of the fuller rows. */
const findFootnotes = (rows, nameOf) => {
  let end = rows.length;
  while (end > 0 && isLone(rows[end - 1])) end -= 1;
  return end > 0 ? rows.slice(end).filter(row => FOOTNOTE.test(nameOf(row))) : [];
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
  const sections = new Set([...findSections(rows, nameOf), ...findFootnotes(rows, nameOf)]);
  let [ofSection, ofTable] = [NO_SUMS, NO_SUMS];
  let rowsInSection = 0;
  let lastName;
  let nextAt = 0;

  const endsBlock = row => {
    while (rows[nextAt]?.number <= row.number) nextAt += 1;
    const next = rows[nextAt];
    return !next || next.number > row.number + 1 || sections.has(next) || !nameOf(next);
  };

  const isTotal = (row, name, amounts) => {
    if (row.sumColumns?.some(isOfAmounts) || TOTAL.test(row.cells[0] || row.cells.find(Boolean)))
      return true;
    const sumCount = amounts.filter(
      (amount, at) => amount > 0 && (amount === ofSection[at] || amount === ofTable[at])
    ).length;
    const sumsAbove = sumCount > 0;
    // One price may well be the sum of two others.
    const isNoChance =
      sumsAbove && (sumCount > 1 ? rowsInSection !== 1 : ![1, 2].includes(rowsInSection));
    if (!name) return isNoChance;
    const hasOnlyFigures = () =>
      row.cells.every(
        (cell, index) => !cell || index === nameIndex || isFigure(cell) || isOfAmounts(index)
      );
    if (FIGURE_LABEL.test(name) && !isLone(row) && hasOnlyFigures()) return true;
    // "Total eclipse pin" and "Studs, 1 ct total" are pieces.
    if (TOTAL_WORD.test(name)) {
      const others = name.replace(TOTAL_WORD, '');
      const endsWithIt = name.startsWith(others) && !/\d|\bcarat|\bct\b/i.test(name);
      if (TOTAL.test(name) || (sumsAbove && !/^all\b/i.test(name))) return true;
      return (endsWithIt || namesGroup(wordsOf(others))) && (sumsAbove || hasOnlyFigures());
    }
    if (!sumsAbove || rowsInSection === 1 || !hasOnlyFigures()) return false;
    return namesSection(wordsOf(name))
      ? !namesGroup(wordsOf(lastName))
      : isNoChance && !JEWEL.test(name) && endsBlock(row);
  };

  return (row, piece) => {
    const amounts = amountsOf(piece);
    const isRemark = sections.has(row) || EXAMPLE.test(nameOf(row));
    const kind = (isTotal(row, piece.name, amounts) && 'total') || (isRemark && 'section');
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
