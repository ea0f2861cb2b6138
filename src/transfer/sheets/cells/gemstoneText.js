import { GEMSTONE_FIELDS, readField } from '../../../records';
import { escapeItem, itemsOf, unescapeItem, writeList } from './listText';
import { wordsIn } from '../words';

const LONGEST_CELL = 20000;
const FIELD_BY_KEY = Object.fromEntries(GEMSTONE_FIELDS.map(field => [field.key, field]));

const NUMBER = '(\\d{1,6}(?:[.,]\\d+)?|[.,]\\d+)';
const CARAT_UNIT = '(?:carats?|ctw|tcw|cttw|cts?)\\b\\.?';
const AS_EXPORTED = new RegExp(`^((?:\\\\.|[^\\\\×])+)×\\s*(\\d+)(?:\\s+${NUMBER})?$`);
// In "18ct white gold" the carat is the metal's.
const CARAT_WITH_UNIT = new RegExp(
  `(?<![\\d./])${NUMBER} ?${CARAT_UNIT}(?!\\.? ?(?:(?:yellow|white|rose) )?gold\\b)`,
  'i'
);
const UNIT_AT_END = new RegExp(` ?${CARAT_UNIT}$`, 'i');
const CARAT_AT_END = / (\d{0,6}[.,]\d+)$/;
const COUNT_AFTER = /(?:× ?|(?<![a-z\d])(?<!\d )x ?)(\d+)(?![\d.,]| ?mm)/i;
const COUNT_BEFORE = /^(\d+)(?: ?[x×](?: |$)| ?×| )(?!mm\b|[x×\d])/i;
const CARAT_OF_EACH = /\b(?:each|ea\b\.?|apiece|per stone)/i;
const COUNT_TIMES_CARAT = new RegExp(`\\d ?[x×] ?${NUMBER} ?${CARAT_UNIT}`, 'i');
const CARAT_OF_ALL = /\b(?:in total|total(?: weight)?|tw|in all)\b/i;

const FRACTION_OF_CARAT = /(?<![\d./])(?:(\d{1,2})[ -])?([1-7])\/([2-8]|10)(?= ?(?:c|tcw|$))/i;
const POINTS = /(?<![\d.,])(\d{1,2}) ?(?:pts?|points?|pointer)\b\.?/i;
const ROUGHLY = /(?:\b(?:approx(?:imately)?|about)\b\.?|~) ?(?=[\d.])/i;
// Another weight, or the start of a range of weights, is no part of a stone's name.
const LEFTOVER_WEIGHT = /\d[.,]\d+ ?(?:-|–|to)? *$/;
const KARAT_OF_GOLD = /^(?:9|14|15|18|22|24)$/;
const COUNT_WORDS = wordsIn('counts');
const LEADING_COUNT_WORD = new RegExp(
  `^(?:${COUNT_WORDS.join('|')}|an?)(?= (?!carat|stone|tone))`,
  'i'
);
const BETWEEN_PHRASES = new RegExp(
  `,(?!\\d)|(?<!\\d),|\\n| [&+] | (?:and|with) (?=\\d|(?:${COUNT_WORDS.join('|')}|an?) )|(?<=\\d ?ct) (?:and|with) `,
  'i'
);

const either = name => `(?:${wordsIn(name).join('|')})`;
const CLARITY = '(?:FL|IF|VVS[12]?|VS[12]?|SI[123]?|I[123])';
const COLOR_GRADE = '[D-Z](?:[-/][D-Z])?';

/** Grades are found anywhere in a phrase, and these words only where they are a whole phrase. */
const GRADES = {
  clarity: new RegExp(`(?:^|[ /]|(?<=\\())(${CLARITY}(?:[-/]${CLARITY})?)(?: clarity)?(?=$|[ )])`),
  color: new RegExp(`(?:^|(?<=[ (]))(?:colou?r )?(${COLOR_GRADE})(?: colou?r)?(?= *\\)? *$)`),
};
const WHOLE_PHRASES = {
  color: new RegExp(`^${either('stoneColors')}$`, 'i'),
  cut: new RegExp(`^(?:${either('stoneCuts')}|.+ cut)$`, 'i'),
  clarity: new RegExp(`^${CLARITY}$`, 'i'),
  remark: new RegExp(`^(?:${either('stoneRemarks')}|[\\d., x×-]+mm)$`, 'i'),
};

/** `Diamond×2 0.5; Ruby×1` */
export const writeGemstones = stones =>
  stones
    .map(({ type, count, carat }) => `${escapeItem(type)}×${count}${carat ? ` ${carat}` : ''}`)
    .join('; ');

/** One field of every stone, in the stones' order: `G; ; Red`. */
export const writeStoneField = (stones, key) =>
  stones.some(stone => stone[key] !== undefined)
    ? writeList(stones.map(stone => String(stone[key] ?? '')))
    : '';

/** Writes "1 1/2 ct", "25 pts" and "about 2 ct" as plain carats. */
const withPlainCarats = text =>
  text
    .replace(ROUGHLY, '')
    .replace(POINTS, (_, points) => `${points / 100} ct`)
    .replace(FRACTION_OF_CARAT, (_, whole, above, below) =>
      String(Math.round((Number(whole ?? 0) + above / below) * 100) / 100)
    );

const figureOfCount = word => Math.max(COUNT_WORDS.indexOf(word.toLowerCase()), 0) + 1;

// No stone weighs a thousand carats, so either mark is a decimal mark.
const readStoneText = (key, text = '') =>
  readField(
    FIELD_BY_KEY[key],
    key === 'carat' && text ? withPlainCarats(text).replace(UNIT_AT_END, '') : text,
    { decimalMark: text.includes(',') ? ',' : '.' }
  );

/** Takes the figures and grades out of words such as "2 diamonds (0.5 ct)". What is left is the stone. */
const pickApart = phrase => {
  const whole = Object.keys(WHOLE_PHRASES).find(key => WHOLE_PHRASES[key].test(phrase));
  if (whole) return { [whole]: phrase };

  let rest = withPlainCarats(phrase.replace(/\s+/g, ' ')).replace(
    LEADING_COUNT_WORD,
    figureOfCount
  );
  const take = pattern => {
    const found = pattern.exec(rest);
    if (found) rest = rest.replace(pattern, ' ').trim();
    return found ? (found[1] ?? found[0]) : undefined;
  };
  const isTimes = COUNT_TIMES_CARAT.test(rest);
  const carat = take(CARAT_WITH_UNIT) ?? take(CARAT_AT_END);
  const isTotal = carat && take(CARAT_OF_ALL);
  const isEach = carat && (take(CARAT_OF_EACH) ?? (isTimes && !isTotal));
  const count = take(COUNT_AFTER) ?? take(COUNT_BEFORE);
  const clarity = take(GRADES.clarity);
  const color = take(GRADES.color);
  // A comma inside brackets may have left one bracket in each phrase.
  const type = rest.replace(/\( *\)|\( *$|^ *\)$/g, '').replace(/^[ :-]|[ :@-]{1,3}$/g, '');
  const isUnclear = carat && (CARAT_WITH_UNIT.test(type) || LEFTOVER_WEIGHT.test(type));
  const mayBeKarat = !isTotal && KARAT_OF_GOLD.test(carat);
  return { type, count, carat, isEach, clarity, color, isUnclear, mayBeKarat };
};

/** Adds a later phrase's details to a stone. Gives undefined if the stone already has one of them. */
const describedBy = (stone, { remark, type, ...details }) => {
  const given = Object.entries(details).filter(([, text]) => text);
  if (given.some(([key]) => stone[key])) return undefined;
  return {
    ...stone,
    ...Object.fromEntries(given),
    type: remark ? `${stone.type}, ${remark}` : stone.type,
  };
};

const phrasesOf = item => {
  const exported = AS_EXPORTED.exec(item);
  if (exported) {
    return [{ type: unescapeItem(exported[1]), count: exported[2], carat: exported[3] }];
  }
  return item
    .split(BETWEEN_PHRASES)
    .map(part => part.trim())
    .filter(Boolean)
    .map(pickApart);
};

/** In "Diamond, 0.5 ct, G, VS1" only the first phrase names a stone. The others describe it. */
const stoneTextsOf = cell => {
  const stones = [];
  itemsOf(cell)
    .flatMap(phrasesOf)
    .forEach(phrase => {
      const described = !phrase.type && stones.length > 0 && describedBy(stones.at(-1), phrase);
      if (described) stones[stones.length - 1] = described;
      else stones.push(phrase);
    });
  return stones;
};

const stoneOf = (texts, at) => {
  if (texts.isUnclear) return undefined;
  const stone = { id: `stone-${at + 1}` };
  for (const { key } of GEMSTONE_FIELDS) {
    const { value, problem } = readStoneText(key, texts[key]);
    if (problem) return undefined;
    if (value !== undefined) stone[key] = value;
  }
  // A stone's carat is the total for its row.
  if (texts.isEach) stone.carat = Math.round(stone.carat * stone.count * 1000) / 1000;
  return stone;
};

/** Reads what `writeGemstones` writes, and lists as people type them, into `{ value }` or `{ problem }`. */
export const readGemstones = cell => {
  const texts = cell.length > LONGEST_CELL ? [] : stoneTextsOf(cell);
  if (texts.some(({ type, mayBeKarat }) => mayBeKarat && /diamond/i.test(type))) {
    return { problem: 'mayBeKarat' };
  }
  const stones = texts.map(stoneOf);
  return stones.length > 0 && stones.every(Boolean)
    ? { value: stones }
    : { problem: 'notGemstones' };
};

/** Reads what `writeStoneField` writes: `{ value }` holds one value, or undefined, for each stone. */
export const readStoneField = (cell, key) => {
  if (cell.length > LONGEST_CELL) return { problem: 'notGemstones' };
  const results = itemsOf(cell).map(item => (item ? readStoneText(key, unescapeItem(item)) : {}));
  return results.find(result => result.problem) ?? { value: results.map(result => result.value) };
};
