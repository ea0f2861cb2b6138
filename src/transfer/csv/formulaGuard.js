// Text that already starts with apostrophes gets one more, so that taking one off is always right.
const WOULD_RUN = /^'*[=+\-@\t\r＝＋－＠]/;
const FORMULA_FOR_TEXT = /^="([^"]*)"$/;

/** Keeps a spreadsheet from running the owner's text as a formula. */
export const guardText = text => (WOULD_RUN.test(text) ? `'${text}` : text);

/** Undoes `guardText`, and the `="007"` by which other programs protect leading zeros. */
export const unguardText = text => {
  if (text[0] === "'") return WOULD_RUN.test(text) ? text.slice(1) : text;
  return text[0] === '=' ? text.replace(FORMULA_FOR_TEXT, '$1') : text;
};
