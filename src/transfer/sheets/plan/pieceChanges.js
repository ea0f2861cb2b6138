import {
  foreignKeyOf,
  isGift,
  JEWELRY_FIELDS,
  latestAppraisalOf,
  withAppraisal,
  withStatus,
} from '../../../records';
import { foldText, isSameValue } from '../../../utilities';

const FIELD_BY_STORED_KEY = new Map(
  JEWELRY_FIELDS.flatMap(field => [
    [field.key, field],
    [foreignKeyOf(field.key), field],
  ])
);
const COMPARED_APART = ['type', 'id', 'createdAt', 'status', 'notes', 'gemstones', 'appraisals'];

/** A spreadsheet saves 0456789 as 456789, and 6.50 as 6.5. */
const isSavedAs = (stored, read) => /^[\d.]+$/.test(stored) && String(Number(stored)) === read;

/** Whether a stored row of a list has all that the sheet says of it. */
const hasAllOf = (stored, read) =>
  !!stored && Object.keys(read).every(key => key === 'id' || isSameValue(stored[key], read[key]));

const gemstonesAfter = ({ gemstones: stored = [] }, read, newId) => {
  const isSame =
    stored.length === read.length && read.every((one, at) => hasAllOf(stored[at], one));
  if (isSame) return stored;
  return read.map((stone, at) => {
    const isSameStone = stored[at] && foldText(stored[at].type) === foldText(stone.type);
    const id = stored[at]?.id ?? newId();
    return { ...(isSameStone && stored[at]), ...stone, id };
  });
};

/** A new value with a new date is another appraisal. Anything else corrects the latest. */
const appraisalsAfter = (piece, [read], today) => {
  if (piece.appraisals?.some(stored => hasAllOf(stored, read))) return piece.appraisals;
  const latest = latestAppraisalOf(piece);
  const hasNewValue = ['appraisedValue', 'appraisedValueForeign'].some(
    key => read[key] !== undefined && !isSameValue(read[key], latest?.[key])
  );
  if (latest && (!hasNewValue || read.appraisalDate === latest.appraisalDate)) {
    const corrected = { ...latest, ...read, id: latest.id };
    return piece.appraisals.map(stored => (stored === latest ? corrected : stored));
  }
  const value = read.appraisedValue ?? read.appraisedValueForeign?.amount;
  const id = `appraisal-${read.appraisalDate ?? today}-${value}`;
  return withAppraisal(piece, { ...read, id }, today).appraisals;
};

// Saving a sheet again turns 120.00 into 120.
const comparable = text => `\n${text.replace(/(\d)[.,]0+\b/g, '$1')}\n`;
const headingOfLine = line => line.slice(0, line.indexOf(': ') + 1);

/** The row's Notes cell replaces the stored notes, and a line such as "Era: Deco" the line of that heading. */
const notesAfter = ({ notes = '' }, { ownNotes, extraNotes, table }) => {
  const stored = comparable(notes);
  const has = text => stored.includes(comparable(text));
  const fresh = extraNotes
    .filter(({ column, text }) => !table.counterColumns.includes(column) && !has(text))
    .map(({ text }) => text);
  const keepsOwn = !ownNotes || has(ownNotes);
  if (keepsOwn && fresh.length === 0) return notes || undefined;

  const isOfColumn = line => table.headings.includes(headingOfLine(line).slice(0, -1));
  const isReplaced = line =>
    isOfColumn(line) ? fresh.some(text => headingOfLine(text) === headingOfLine(line)) : !keepsOwn;
  const kept = notes ? notes.split('\n').filter(line => !isReplaced(line)) : [];
  return [...(keepsOwn ? [] : [ownNotes]), ...kept, ...fresh].join('\n');
};

/**
 * What a row would change in a stored piece, by key. A blank cell clears nothing: only a new status
 * takes away the old one's details, and a new foreign amount the old one's equivalent.
 */
export const changesFor = (stored, row, { labels, today, newId }) => {
  const { piece: read } = row;
  const changes = {};
  const offer = (key, value) => {
    if (!isSameValue(stored[key], value)) changes[key] = value;
  };

  if (row.hasStatus && stored.status !== read.status) {
    Object.entries(withStatus(stored, read.status)).forEach(([key, value]) => offer(key, value));
  }
  for (const key of Object.keys(read)) {
    const field = FIELD_BY_STORED_KEY.get(key);
    const isSameLabel =
      field?.labelType && labels[field.labelType].byId.get(stored[key])?.id === read[key];
    // "Gift? Yes" is also true of an inherited piece, and of one that only names its giver.
    const isSameGift =
      read[key] === 'gift' && key === 'giftKind' && !row.table.isOwnExport && isGift(stored);
    const isResaved = field?.kind === 'text' && isSavedAs(stored[key], read[key]);
    if (!COMPARED_APART.includes(key) && !isSameLabel && !isSameGift && !isResaved)
      offer(key, read[key]);
    if (changes[key] && field && key !== field.key) offer(field.key, read[field.key]);
  }
  if (read.gemstones) offer('gemstones', gemstonesAfter(stored, read.gemstones, newId));
  if (read.appraisals) offer('appraisals', appraisalsAfter(stored, read.appraisals, today));
  if (read.notes) offer('notes', notesAfter(stored, row));
  return changes;
};

/** The fields that these changes touch, in the order of the form. */
export const fieldsChangedBy = changes =>
  JEWELRY_FIELDS.filter(({ key }) => key in changes || foreignKeyOf(key) in changes);
