// Hebrew, Arabic and the scripts between them, with their presentation forms.
const RIGHT_TO_LEFT = '\u05be-\u08ff\ufb1d-\ufdff\ufe70-\ufefc';
const LEFT_TO_RIGHT = 'A-Za-z\u00c0-\u02af\u0370-\u058f\u0904-\u1fff\u3040-\ud7ff';

const HAS_RIGHT_TO_LEFT = new RegExp(`[${RIGHT_TO_LEFT}]`);
const LETTERS = new RegExp(`[${RIGHT_TO_LEFT}${LEFT_TO_RIGHT}]`, 'g');
const RUNS = new RegExp(`[${RIGHT_TO_LEFT}](?:[^${LEFT_TO_RIGHT}\\n]*[${RIGHT_TO_LEFT}])?`, 'g');

const LEFT_TO_RIGHT_MARK = '\u200e';
const SEPARATOR = ' · ';

const isolate = text => `\u2067${text}\u2069`;

/** Whether this is the user's own right-to-left text, and not a sentence of the app's around a name. */
const isWhollyRightToLeft = text => {
  const sides = (text.match(LETTERS) ?? []).map(letter => HAS_RIGHT_TO_LEFT.test(letter));
  return !!sides[0] && sides.at(-1) && sides.filter(Boolean).length > sides.length / 2;
};

/**
 * The text as it is drawn, with invisible marks that keep a right-to-left name from moving the words
 * and numbers around it. A text that is right-to-left as a whole keeps its own direction.
 */
export const isolateRightToLeft = text => {
  if (!HAS_RIGHT_TO_LEFT.test(text)) return text;
  const parts = text.split(SEPARATOR);
  if (parts.length === 1 && isWhollyRightToLeft(text)) return text;
  const isolated = parts.map(part =>
    isWhollyRightToLeft(part) ? isolate(part) : part.replace(RUNS, isolate)
  );
  // Each platform takes a line's direction from its first letter, and some look inside an isolate.
  return isolated.join(SEPARATOR).replace(/^/gm, LEFT_TO_RIGHT_MARK);
};
