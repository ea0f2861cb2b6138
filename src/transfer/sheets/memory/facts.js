import { foreignKeyOf, shortHashOfText, JEWELRY_FIELDS, latestAppraisalOf } from '../../../records';
import { foldText, memoizeByObject, memoizeByValue } from '../../../utilities';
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

export const holdsAmount = fact => fact === 'appraisals' || FACT_FIELDS.get(fact)?.kind === 'money';

const NOTE_PREFIX = 'note ';

export const factOfNoteLine = heading => NOTE_PREFIX + heading.toLowerCase();

export const isNoteLine = fact => fact.startsWith(NOTE_PREFIX);

/** The fact that a column's field fills, if any. */
export const factOfField = ({ key, part, kind, moneyField }) => {
  if (part === 'appraisal') return 'appraisals';
  if (part === 'stones') return 'gemstones';
  return kind === 'fineness' ? 'material' : FACT_BY_STORED_KEY.get(moneyField?.key ?? key);
};

const startsWithHeading = (line, heading) =>
  line.startsWith(': ', heading.length) &&
  line.slice(0, heading.length).toLowerCase() === heading.toLowerCase();

/** Divides Notes into the lines under each of these headings, and the rest under `notes`. */
export const partsOfNotes = (notes, headings) => {
  const parts = new Map();
  let fact;
  notes?.split('\n').forEach(line => {
    const heading = line.includes(': ') && headings.find(one => startsWithHeading(line, one));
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
  if (!field) return line => comparableNotes(line.slice(fact.length - NOTE_PREFIX.length));
  if (fact === 'notes') return comparableNotes;
  if (field.labelType) return foldText;
  return field.kind === 'text' ? comparableText : String;
};

const printerOf = fact => {
  const comparable = comparerOf(fact);
  const print = value => shortHashOfText(`${fact}\n${comparable(value)}`).slice(-6);
  const { labelType, suggests, choices, kind } = FACT_FIELDS.get(fact) ?? {};
  // Remembering a fingerprint pays only where many pieces share a few values.
  return labelType || suggests || choices || kind === 'roughDate' ? memoizeByValue(print) : print;
};

/**
 * Returns a function that calls `onPrint(fingerprint, fact)` for each fact that a piece has.
 * Fingerprints are stored, so the way that they are made may never change.
 */
export const createFingerprinter = (headings, labelNameOf) => {
  const printerFor = memoizeByValue(printerOf);
  const stepsByKey = new Map(
    [...FACT_BY_STORED_KEY]
      .filter(([key]) => key !== 'notes')
      .map(([key, fact]) => [key, { fact, field: FACT_FIELDS.get(fact), print: printerFor(fact) }])
  );
  return (piece, onPrint) => {
    for (const key of Object.keys(piece)) {
      const step = stepsByKey.get(key);
      // An amount has two keys, and is printed at the first that it uses.
      const isDue =
        step && piece[key] !== undefined && (key === step.fact || piece[step.fact] === undefined);
      const value = isDue ? valueOfFact(step.field, piece, labelNameOf) : undefined;
      if (value !== undefined) onPrint(step.print(value), step.fact);
    }
    if (!piece.notes) return;
    partsOfNotes(piece.notes, headings).forEach((text, fact) => {
      if (text.trim()) onPrint(printerFor(fact)(text), fact);
    });
  };
};

/** Makes of a fingerprinter a function that gives a map by fact, once for each piece or row. */
export const printsBy = forEachPrint =>
  memoizeByObject(source => {
    const prints = new Map();
    forEachPrint(source, (print, fact) => prints.set(fact, print));
    return prints;
  });
