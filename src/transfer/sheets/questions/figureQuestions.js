import { foldText, joinParts, memoizeByValue, splitAmount } from '../../../utilities';
import { amountsIn, yearsIn } from '../cells/figuresInWords';
import { TO_NOTES } from '../columns/columns';
import { amountOfSale, hintIn, startsWithYes } from './meaningsInWords';

/** An answer names a figure by its position, so that one answer serves many cells. */
const POSITIONS = ['first', 'second', 'third'];

/** Gives the one of the `figures` that the user has chosen, if any, and `ask()`. */
const choiceAmong = (figures, { id, groupId, ...question }, questions) => {
  const positions = POSITIONS.slice(0, figures.length);
  return {
    chosen: figures[positions.indexOf(questions.answerOf(id))],
    ask: () =>
      questions.ask({
        ...{ ...question, id, figures },
        groupId: `${groupId}/${positions.length}`,
        options: [...positions, TO_NOTES],
        harmless: TO_NOTES,
      }),
  };
};

/**
 * Makes a column's reader ask about a figure among words, such as "about £45", "200-300" or
 * "Xmas 2015". Such a cell's result has an `ask()`, and the whole cell stays in Notes.
 */
export const withFiguresAsked = (read, column, { currency, questions }) => {
  const kindByProblem = { notMoney: 'amountInWords', notDate: 'yearInWords' };
  const choiceFor = memoizeByValue(kind =>
    memoizeByValue(cell => {
      // Such a cell is asked about as a value, and its amount is not the column's.
      if (hintIn(cell) || startsWithYes(cell)) return false;
      const figuresOf = options =>
        kind === 'yearInWords'
          ? yearsIn(cell)
          : amountsIn(cell, currency, options).map(({ text }) => text);
      const likely = figuresOf();
      // Among amounts, even "18k" and "450ish" may be one.
      const figures = likely.length > 0 ? likely : figuresOf({ takesAnyNumber: true });
      const question = {
        ...{ kind, heading: column.heading, cells: [cell] },
        id: `${kind}/${column.id}/${foldText(cell)}`,
        groupId: `${kind}/${column.id}/${likely.length > 0}`,
        proposal: likely.length === 1 ? POSITIONS[0] : undefined,
      };
      return figures.length > 0 && choiceAmong(figures, question, questions);
    })
  );
  return (cell, cells) => {
    const result = read(cell, cells);
    const kind = result.problem && kindByProblem[result.problem];
    const choice = kind && choiceFor(kind)(cell);
    if (!choice) return result;
    return {
      ...(choice.chosen ? read(choice.chosen, cells) : result),
      isNoted: true,
      ask: choice.ask,
    };
  };
};

/**
 * For a sold piece without an amount, whose `remarks` hold one: gives the `details` that the user's
 * answer adds, and `ask()`. A bare amount is left to the question about its column.
 */
export const doubtAboutSale = (name, remarks, context) => {
  const telling = remarks
    .filter(cell => /\d/.test(cell) && splitAmount(cell, context.currency).problem)
    .map(cell => ({ cell, amounts: amountsIn(cell, context.currency) }))
    .filter(({ amounts }) => amounts.length > 0);
  if (telling.length === 0) return undefined;
  const text = joinParts(...telling.map(({ cell }) => cell));
  const { chosen, ask } = choiceAmong(
    telling.flatMap(({ amounts }) => amounts.map(amount => amount.text)),
    { id: `sale/${foldText(text)}`, groupId: 'sale', kind: 'sale', heading: name, cells: [text] },
    context.questions
  );
  return { details: chosen ? amountOfSale(chosen, context) : {}, ask };
};
