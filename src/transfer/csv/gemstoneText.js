import { GEMSTONE_FIELDS, readField } from '../../records';

const LONGEST_CELL = 20000;
const FIELD_BY_KEY = Object.fromEntries(GEMSTONE_FIELDS.map(field => [field.key, field]));

const NUMBER = '(\\d{1,6}(?:[.,]\\d+)?|[.,]\\d+)';
const CARAT_UNIT = '(?:carats?|ctw|tcw|cttw|cts?)\\b\\.?';
const AS_EXPORTED = new RegExp(`^((?:\\\\.|[^\\\\×])+)×\\s*(\\d+)(?:\\s+${NUMBER})?$`);
const CARAT_WITH_UNIT = new RegExp(`(?<![\\d./])${NUMBER} ?${CARAT_UNIT}`, 'i');
const CARAT_AT_END = / (\d{0,6}[.,]\d+)$/;
const COUNT_AFTER = /(?:× ?|(?<![a-z\d])(?<!\d )x ?)(\d+)(?![\d.,]| ?mm)/i;
const COUNT_BEFORE = /^(\d+)(?: ?[x×] | ?×| )(?!mm\b|[x×\d])/i;
const ONLY_A_CARAT = new RegExp(`^${NUMBER} ?${CARAT_UNIT}$`, 'i');

const escapeItem = text => text.replace(/[\\;×]/g, '\\$&');
const unescapeItem = text => text.replace(/\\([\\;×])/g, '$1');

const itemsOf = cell =>
  cell.includes(';')
    ? [...`${cell};`.matchAll(/((?:\\.|[^;])*?);/gs)].map(([, item]) => item.trim())
    : [cell];

/** `Diamond×2 0.5; Ruby×1` */
export const writeGemstones = stones =>
  stones
    .map(({ type, count, carat }) => `${escapeItem(type)}×${count}${carat ? ` ${carat}` : ''}`)
    .join('; ');

/** One field of every stone, in the stones' order: `G; ; Red`. */
export const writeStoneField = (stones, key) =>
  stones.some(stone => stone[key] !== undefined)
    ? stones
        .map(stone => escapeItem(String(stone[key] ?? '')))
        .join('; ')
        .trim()
    : '';

// No stone weighs a thousand carats, so either mark is a decimal mark.
const readStoneText = (key, text = '') =>
  readField(
    FIELD_BY_KEY[key],
    key === 'carat' ? text.replace(new RegExp(` ?${CARAT_UNIT}$`, 'i'), '') : text,
    { decimalMark: text.includes(',') ? ',' : '.' }
  );

/** Takes the count and carat out of words such as "2 diamonds (0.5 ct)". What is left is the stone. */
const pickApart = words => {
  let rest = words.replace(/\s+/g, ' ');
  const take = pattern => {
    const found = pattern.exec(rest)?.[1];
    if (found) rest = rest.replace(pattern, ' ').trim();
    return found;
  };
  const carat = take(CARAT_WITH_UNIT) ?? take(CARAT_AT_END);
  const count = take(COUNT_AFTER) ?? take(COUNT_BEFORE);
  return { type: rest.replace(/\( *\)/g, '').replace(/^[ :-]|[ :-]{1,3}$/g, ''), count, carat };
};

const stoneTextsOf = item => {
  const exported = AS_EXPORTED.exec(item);
  if (exported) {
    return [{ type: unescapeItem(exported[1]), count: exported[2], carat: exported[3] }];
  }
  const phrases = [];
  item.split(/,(?!\d)|(?<!\d),|\n| [&+] /).forEach(part => {
    const phrase = part.trim();
    // In "Diamond, 0.5 ct" the comma does not start another stone.
    if (phrases.length > 0 && ONLY_A_CARAT.test(phrase)) phrases.push(`${phrases.pop()} ${phrase}`);
    else if (phrase) phrases.push(phrase);
  });
  return phrases.map(pickApart);
};

/** Reads our own form, and lists as people type them, into `{ value }` or `{ problem }`. */
export const readGemstones = cell => {
  if (cell.length > LONGEST_CELL) return { problem: 'notGemstones' };
  const stones = [];
  for (const texts of itemsOf(cell).flatMap(stoneTextsOf)) {
    const stone = { id: `stone-${stones.length + 1}` };
    for (const [key, text] of Object.entries(texts)) {
      const { value, problem } = readStoneText(key, text);
      if (problem) return { problem: 'notGemstones' };
      if (value !== undefined) stone[key] = value;
    }
    stones.push(stone);
  }
  return stones.length > 0 ? { value: stones } : { problem: 'notGemstones' };
};

/** Reads what `writeStoneField` writes: `{ value }` holds one value, or undefined, for each stone. */
export const readStoneField = (cell, key) => {
  if (cell.length > LONGEST_CELL) return { problem: 'notGemstones' };
  const results = itemsOf(cell).map(item => (item ? readStoneText(key, unescapeItem(item)) : {}));
  return results.find(result => result.problem) ?? { value: results.map(result => result.value) };
};
