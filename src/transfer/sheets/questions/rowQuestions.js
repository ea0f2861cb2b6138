import { categoryProposedBy } from '../../../records';
import { foldText, joinParts } from '../../../utilities';
import { LEFT_OUT } from '../columns/columns';
import { countFilled, isFigure, mayBeHeadings } from '../tables/findHeadings';
import { footerOf, isLone, isTyped } from '../tables/rowShapes';
import { patternOf } from '../words';
import { hintIn } from './meaningsInWords';
import {
  AS_CATEGORY,
  choicesForTitle,
  isCapitals,
  isWishList,
  meaningOfTitle,
  namesCategory,
  titleWith,
} from './titleQuestions';

const AS_PIECE = 'piece';

const [TOTAL, TOTAL_WORD, ONE_JEWEL, NO_PIECE] = ['totals', 'totalWord', 'oneJewel', 'noPiece'].map(
  patternOf
);
const EXAMPLE = patternOf('example');
const NO_SUMS = [0, 0, 0];
const PIECE = {};

const amountsOf = piece => [
  piece.purchasePrice ?? 0,
  piece.appraisals?.[0].appraisedValue ?? 0,
  piece.soldAmount ?? 0,
];

const plus = (sums, amounts) => sums.map((sum, at) => sum + amounts[at]);

/**
 * Returns a function that is called with each of a table's rows in turn, its piece and the next row.
 * For a row that is no piece it gives its `kind`, and for a heading the `title` of the rows below.
 * Only a row that says "Total" or sums its column by formula is left out without a question.
 */
export const createRowJudge = ({ rows, columns, headingRow }, nameIndex, context) => {
  const moneyIndexes = columns.filter(({ field }) => field?.kind === 'money').map(one => one.index);
  const saysTotal = ({ cells, sumColumns }) =>
    sumColumns?.some(index => moneyIndexes.includes(index)) ||
    TOTAL.test(cells[nameIndex] || cells.find(Boolean));
  const hasOnlyFigures = ({ cells }) =>
    cells.every(
      (cell, index) =>
        !cell || index === nameIndex || isFigure(cell) || moneyIndexes.includes(index)
    );
  const isUsual = isSo => {
    const sample = rows.slice(0, 200);
    return sample.filter(isSo).length * 2 > sample.length;
  };
  const [isListOfNames, isListOfFigures] = [isLone, hasOnlyFigures].map(isUsual);
  const isInCapitals = isUsual(({ cells }) => isCapitals(cells[nameIndex] ?? ''));
  const footer = footerOf(rows);
  const namesJewel = name =>
    ONE_JEWEL.test(name) ||
    (name.includes(' ') && !!categoryProposedBy(name, context.labels.category));

  let [ofSection, ofTable, countInSection] = [NO_SUMS, NO_SUMS, 0];
  let lastTotal;
  let isBelowTotal = false;

  const ask = (row, name, reason, question) =>
    context.questions.ask({
      id: `row/${foldText(name)}`,
      kind: reason,
      cells: [joinParts(...row.cells)],
      options: [AS_PIECE, LEFT_OUT],
      ...question,
    });

  const followsTotal = () => !!lastTotal && countInSection === 0;

  const judgeLoneName = (row, name) => {
    if (isWishList(name)) return { kind: 'section', title: { isWish: true } };
    const isMarked = (isCapitals(name) && !isInCapitals) || NO_PIECE.test(name);
    if (!isMarked && ONE_JEWEL.test(name)) return PIECE;
    const hint = hintIn(name);
    // "Earrings" beside a price of 0 may well be a piece.
    const isCategory =
      namesCategory(name, context.labels) && row !== rows.at(-1) && countFilled(row.cells) === 1;
    const isHeading = isMarked || isCategory || !!hint || row.isAboveHeadings || followsTotal();
    if (!isHeading && isListOfNames) return PIECE;
    if (row === rows.at(-1)) {
      const harmless = isHeading ? LEFT_OUT : AS_PIECE;
      return ask(row, name, 'footer', { harmless }) === AS_PIECE ? PIECE : { kind: 'section' };
    }
    const choices = choicesForTitle(name);
    const answer = ask(row, name, 'loneName', {
      ...choices,
      options: [AS_PIECE, ...choices.options],
      harmless: (isCategory && AS_CATEGORY) || (isHeading ? LEFT_OUT : AS_PIECE),
    });
    return answer === AS_PIECE
      ? PIECE
      : { kind: 'section', title: titleWith(name, answer, context) };
  };

  /** A heading may also stand in another column than the names. */
  const judgeLoneCell = text => {
    const title = !isFigure(text) && meaningOfTitle(text, true, context);
    return title ? { kind: 'section', title } : PIECE;
  };

  /** Why a row may be no piece, and whether it is one until the user answers. */
  const doubtAbout = (row, name, amounts, next) => {
    if (EXAMPLE.test(name)) return { reason: 'example' };
    if (!headingRow && row === rows[0] && mayBeHeadings(row.cells)) {
      return { reason: 'headings', isPiece: true };
    }
    const isSum =
      countInSection !== 1 &&
      amounts.some((amount, at) => amount > 0 && [ofSection[at], ofTable[at]].includes(amount));
    if (TOTAL_WORD.test(name) && (isSum || hasOnlyFigures(row))) {
      return { reason: 'total', isPiece: !isSum && namesJewel(name) };
    }
    const isLast = !next;
    // In a list of only names and prices, a price in the middle may well be the sum of two others.
    const standsOut = () =>
      hasOnlyFigures(row) &&
      !namesJewel(name) &&
      (isLast || next.number > row.number + 1 || isLone(next) || !isListOfFigures);
    if (isSum && !ONE_JEWEL.test(name) && (isLast || standsOut())) {
      return { reason: 'total', isPiece: !standsOut() };
    }
    if (isBelowTotal && !namesJewel(name)) {
      const isPiece = countFilled(row.cells) > 3;
      return { reason: 'belowTotal', isPiece, groupId: `belowTotal/${isPiece}` };
    }
    // A total that was typed, and not kept up to date, is still the largest figure.
    const isLarge = amounts.some((amount, at) => amount > 0 && amount * 2 > ofTable[at]);
    if (isLast && isLarge && !isListOfFigures && hasOnlyFigures(row) && !namesJewel(name)) {
      return { reason: 'total', isPiece: true };
    }
    return footer.includes(row) && amounts.some(Boolean) && !namesJewel(name)
      ? { reason: 'footer', isPiece: true, groupId: 'footer' }
      : undefined;
  };

  const judge = (row, { name }, amounts, next) => {
    if (saysTotal(row)) return { kind: 'total' };
    if (!name) return isLone(row) ? judgeLoneCell(row.cells.find(isTyped)) : PIECE;
    if (isLone(row)) return judgeLoneName(row, name);
    const { reason, isPiece, groupId } = doubtAbout(row, name, amounts, next) ?? {};
    const harmless = isPiece ? AS_PIECE : LEFT_OUT;
    if (!reason || ask(row, name, reason, { groupId, harmless }) === AS_PIECE) return PIECE;
    return { kind: reason === 'total' ? 'total' : 'section' };
  };

  return (row, piece, next) => {
    const amounts = amountsOf(piece);
    const verdict = judge(row, piece, amounts, next);
    if (verdict.kind === 'total') {
      lastTotal ??= [...rows].reverse().find(saysTotal) ?? row;
      isBelowTotal = row.number >= lastTotal.number;
    }
    if (verdict.kind) [ofSection, countInSection] = [NO_SUMS, 0];
    else if (piece.name) {
      [ofSection, ofTable] = [plus(ofSection, amounts), plus(ofTable, amounts)];
      countInSection += 1;
    }
    return verdict;
  };
};
