import { foldText } from '../../../utilities';
import { isNameHeading } from '../columns/headings';
import { namesCategory } from '../questions/titleQuestions';

export const sheetAnswerIdOf = sheet => `sheet/${foldText(sheet.name ?? '')}`;

/** The first sheet with a column of names and other headings that we know, or the nearest to it. */
const likeliestSheetIn = sheets => {
  const scores = sheets.map(
    ({ tables: [{ headings, knownHeadings }] }) =>
      Math.min(knownHeadings, 3) + (headings.some(isNameHeading) ? 3 : 0)
  );
  return sheets[scores.indexOf(Math.max(...scores))];
};

/**
 * The positions of the sheets to read until the user says otherwise: those of the last import, or the
 * likeliest. Another sheet may be an old copy, unless each tab is named after a category.
 */
export const chooseSheets = (sheets, { questions, labels }) => {
  const positionsOf = isChosen => [...sheets.keys()].filter(at => isChosen(sheets[at]));
  const remembered = positionsOf(sheet => questions.answerOf(sheetAnswerIdOf(sheet)) === 'yes');
  if (remembered.length > 0) return remembered;
  const likeliest = likeliestSheetIn(sheets);
  const isCategory = ({ name = '' }) => namesCategory(name, labels);
  return positionsOf(sheet => sheet === likeliest || (isCategory(likeliest) && isCategory(sheet)));
};
