export const MAX_HUNDREDTHS = 99999999999;

const numberPattern = (decimalMark, groupMark) =>
  new RegExp(
    `^(\\d*|[1-9]\\d{0,2}([${groupMark} '’])(?:(?:\\d{3}\\2)*|(?:\\d{2}\\2)+)\\d{3})` +
      `(?:[${decimalMark}](\\d*))?$`
  );
const PATTERNS = { '.': numberPattern('.', ','), ',': numberPattern(',', '.') };
const LONGEST_NUMBER = 40;

// The zeros of the Arabic, Persian, Devanagari, Bengali and Burmese digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const OTHER_DIGIT = /[٠-٩۰-۹०-९০-৯၀-၉]/g;

const valueOfDigit = digit => {
  const code = digit.charCodeAt(0);
  return code - ZEROS.find(zero => code - zero < 10);
};

/** Some keypads type their own digits and marks. */
export const plainDigits = text =>
  /[^ -~]/.test(text)
    ? text.normalize('NFKC').replace(OTHER_DIGIT, valueOfDigit).replace('٫', '.').replace(/٬/g, ' ')
    : text;

/** The digits on each side of the given decimal mark, or null where the text does not fit it. */
export const readDigits = (text, decimalMark) => {
  const match = text.length <= LONGEST_NUMBER && PATTERNS[decimalMark].exec(text);
  if (!match || !(match[1] || match[3])) return null;
  const [, whole, groupMark, fraction = ''] = match;
  return { whole: groupMark ? whole.replace(/\D/g, '') : whole, fraction };
};

/** Reads a number as an integer of 10^-places, by the given mark or, failing that, the other. */
const parseScaled = (text, decimalMark, places, unreadable) => {
  if (/^[-−–(]\D{0,4}\d/.test(text)) return { problem: 'negative' };
  const digits = readDigits(text, decimalMark) ?? readDigits(text, decimalMark === '.' ? ',' : '.');
  if (!digits) return { problem: unreadable };
  // 1.230 may be a mistyped thousand, whereas 1.2300 is plainly padded.
  const fraction =
    digits.fraction.length > 3 ? digits.fraction.replace(/0+$/, '') : digits.fraction;
  if (fraction.length > places) return { problem: 'tooPrecise', params: { count: places } };
  if (Number(digits.whole) > MAX_HUNDREDTHS / 100) return { problem: 'tooLarge' };
  return { value: Number(digits.whole + fraction.padEnd(places, '0')) };
};

/** Reads bare digits into `{ value }` in hundredths, or `{ problem, params }`. */
export const parseHundredths = (digits, decimalMark) =>
  parseScaled(digits, decimalMark, 2, 'notMoney');

/** A carat, length or weight: above zero, with up to three decimals. */
export const parseMeasure = (text, decimalMark) => {
  const result = parseScaled(plainDigits(text).trim(), decimalMark, 3, 'notNumber');
  if (result.problem === 'negative' || result.value === 0) return { problem: 'notAboveZero' };
  return result.problem ? result : { value: result.value / 1000 };
};

export const parseCount = text => {
  const plain = plainDigits(text).trim();
  return /^0*[1-9]\d{0,5}$/.test(plain) ? { value: Number(plain) } : { problem: 'notCount' };
};
