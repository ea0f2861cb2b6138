const WOULD_RUN = /^[=+\-@\t\r＝＋－＠]/;
const FORMULA_FOR_TEXT = /^="([^"]*)"$/;

const LONGEST_VALUE = 60;
// What a spreadsheet takes for a part of a number, a date or a time.
const WORDS_IN_VALUES =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:e(?=[+-]?\d)|t(?=\d)|st|nd|rd|th| ?[ap]m?$)/gi;
const ONLY_FIGURES = /^[\d\s.,:/%()+'’$£€¥-]+$/;
// From twelve digits on, a spreadsheet shows and saves 1.23457E+11.
const SAVED_AS_IT_IS = /^(?:0|[1-9]\d{0,10}|(?:0|[1-9]\d{0,5})\.\d{0,3}[1-9])$/;

const wouldChange = text =>
  text.length <= LONGEST_VALUE &&
  (/\d/.test(text)
    ? !SAVED_AS_IT_IS.test(text) && ONLY_FIGURES.test(text.replace(WORDS_IN_VALUES, ''))
    : /^(?:true|false)$/i.test(text));

// Text that already starts with apostrophes gets one more, so that taking one off is always right.
const afterApostrophes = text => (text[0] === "'" ? text.replace(/^'+/, '') : text);

const needsGuard = text => WOULD_RUN.test(text) || wouldChange(text);

/** Keeps a spreadsheet from running the user's text as a formula, or making a number or date of it. */
export const guardText = text => (needsGuard(afterApostrophes(text)) ? `'${text}` : text);

/** Undoes `guardText`, and the `="007"` by which other programs protect leading zeros. */
export const unguardText = text => {
  if (text[0] === "'") return needsGuard(afterApostrophes(text)) ? text.slice(1) : text;
  return text[0] === '=' ? text.replace(FORMULA_FOR_TEXT, '$1') : text;
};

/** For exports of format 1, which end with the ID column. They guarded only formulas, so `'98` stays. */
export const unguardFormula = text =>
  text[0] === "'" && WOULD_RUN.test(afterApostrophes(text)) ? text.slice(1) : text;
