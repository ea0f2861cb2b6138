import { foreignKeyOf, hashOfText, JEWELRY_FIELDS, latestAppraisalOf } from '../../../records';
import { foldText, memoizeByValue } from '../../../utilities';
import { FIELD_BY_KEY } from '../columns/columns';

// A fact is something that a sheet can say of a piece: a field, or one line of its Notes. A row is
// compared with a piece fact by fact, through short fingerprints that hold none of the text.

const LISTS = ['photos', 'gemstones', 'appraisals'];

export const FACT_FIELDS = new Map(
  JEWELRY_FIELDS.filter(
    ({ key }) => LISTS.includes(key) || (FIELD_BY_KEY[key] && key !== 'lengthUnit')
  ).map(field => [field.key, field])
);

const FACT_BY_STORED_KEY = new Map(
  [...FACT_FIELDS.keys()].flatMap(key => [
    [key, key],
    [foreignKeyOf(key), key],
  ])
);

const NOTE_PREFIX = 'note ';

export const factOfNoteLine = heading => NOTE_PREFIX + heading;

export const isNoteLine = fact => fact.startsWith(NOTE_PREFIX);

/** The fact that a column's field fills, if any. */
export const factOfField = ({ key, part, kind, moneyField }) => {
  if (part === 'appraisal') return 'appraisals';
  if (part === 'stones') return 'gemstones';
  return kind === 'fineness' ? 'material' : FACT_BY_STORED_KEY.get(moneyField?.key ?? key);
};

/** Divides Notes into the lines under each of these headings, and the rest under `notes`. */
export const partsOfNotes = (notes, headings) => {
  const parts = new Map();
  let fact;
  notes?.split('\n').forEach(line => {
    const heading = line.includes(': ') && headings.find(one => line.startsWith(`${one}: `));
    if (heading) fact = factOfNoteLine(heading);
    else if (!fact || !line.startsWith('  ')) fact = 'notes';
    parts.set(fact, parts.has(fact) ? `${parts.get(fact)}\n${line}` : line);
  });
  return parts;
};

/** Saving a sheet again turns 120.00 into 120, and 80.50 into 80,5. */
export const comparableNotes = text =>
  text
    .replace(/(?<=\d)[.,](\d\d?)\b/g, (_, decimals) => String(Number(`0.${decimals}`)).slice(1))
    .replace(/\s+/g, ' ')
    .trim();

/** A spreadsheet saves 0456789 as 456789, and 6.50 as 6.5. */
const comparableText = text => (/^\d{1,12}(?:\.\d+)?$/.test(text) ? String(Number(text)) : text);

const amountTextOf = (record, key) => {
  const foreign = record[foreignKeyOf(key)];
  return foreign ? `${record[key]} ${foreign.currency} ${foreign.amount}` : record[key];
};

const valueOfFact = (field, piece, labelNameOf) => {
  const { key, kind, labelType } = field;
  const value = piece[key];
  if (kind === 'money') return amountTextOf(piece, key);
  if (value === undefined || value.length === 0) return undefined;
  if (labelType) return labelNameOf(labelType, value);
  if (key === 'lengthValue') return `${value} ${piece.lengthUnit}`;
  if (key === 'photos') return value.map(({ fileName }) => fileName).join();
  if (key === 'gemstones') {
    return value.map(stone => field.fields.map(part => stone[part.key]).join('\x1f')).join('\x1e');
  }
  if (key !== 'appraisals') return Array.isArray(value) ? value.join('\x1f') : value;
  const latest = latestAppraisalOf(piece);
  return [amountTextOf(latest, 'appraisedValue'), latest.appraisalDate, latest.appraiser].join();
};

const comparerOf = fact => {
  const field = FACT_FIELDS.get(fact);
  if (!field || fact === 'notes') return comparableNotes;
  if (field.labelType) return foldText;
  return field.kind === 'text' ? comparableText : String;
};

/**
 * Returns a function that gives the fingerprint of each of a piece's facts, as a map. Fingerprints are
 * stored, so the way that they are made may never change.
 */
export const createFingerprinter = (headings, labelNameOf) => {
  const printerOf = memoizeByValue(fact => {
    const comparable = comparerOf(fact);
    return memoizeByValue(value => hashOfText(`${fact}\n${comparable(value)}`).slice(-6));
  });
  return piece => {
    const prints = new Map();
    Object.keys(piece).forEach(key => {
      const fact = FACT_BY_STORED_KEY.get(key);
      if (!fact || fact === 'notes') return;
      const value = valueOfFact(FACT_FIELDS.get(fact), piece, labelNameOf);
      if (value !== undefined) prints.set(fact, printerOf(fact)(value));
    });
    if (piece.notes) {
      partsOfNotes(piece.notes, headings).forEach((text, fact) => {
        if (text.trim()) prints.set(fact, printerOf(fact)(text));
      });
    }
    return prints;
  };
};
