import {
  asOwnedAgain,
  hashOfText,
  isGift,
  keysOfField,
  latestAppraisalOf,
  STATUS_FIELDS,
  withAppraisal,
  withPhotoRows,
  withStatus,
} from '../../../records';
import { foldText, isSameValue, pickKeys } from '../../../utilities';
import { comparableNotes, FACT_FIELDS, isNoteLine, partsOfNotes } from './facts';

/** Whether a stored row of a list has all that the sheet says of it. */
const hasAllOf = (stored, read) =>
  Object.keys(read).every(key => key === 'id' || isSameValue(stored[key], read[key]));

/** Each stone that was read is the next stored one of its type, which keeps its other details. */
const gemstonesAfter = ({ gemstones: stored = [] }, read) => {
  const unpaired = [...stored];
  return read?.map((stone, index) => {
    const at = unpaired.findIndex(({ type }) => foldText(type) === foldText(stone.type));
    const [same] = at < 0 ? [] : unpaired.splice(at, 1);
    return {
      ...same,
      ...stone,
      id: same?.id ?? hashOfText(`${stone.type} ${index} ${stored.map(({ id }) => id)}`),
    };
  });
};

/** A new value with a new date is another appraisal. Anything else corrects the latest. */
const appraisalsAfter = (piece, read, today) => {
  const latest = latestAppraisalOf(piece);
  if (!read)
    return piece.appraisals?.length > 1
      ? piece.appraisals.filter(one => one !== latest)
      : undefined;
  if (piece.appraisals?.some(stored => hasAllOf(stored, read))) return piece.appraisals;
  const hasNewValue = ['appraisedValue', 'appraisedValueForeign'].some(
    key => read[key] !== undefined && !isSameValue(read[key], latest?.[key])
  );
  if (latest && (!hasNewValue || read.appraisalDate === latest.appraisalDate)) {
    const amount = hasNewValue && pickKeys(read, ['appraisedValue', 'appraisedValueForeign']);
    const corrected = { ...latest, ...read, ...amount, id: latest.id };
    return piece.appraisals.map(stored => (stored === latest ? corrected : stored));
  }
  const value = read.appraisedValue ?? read.appraisedValueForeign?.amount;
  const id = hashOfText(`${read.appraisalDate ?? today} ${value}`);
  return withAppraisal(piece, { ...read, id }, today).appraisals;
};

const notesAfter = (piece, fact, row) => {
  const { headingsOfNotes } = row.table.memory;
  const text = partsOfNotes(row.piece.notes, headingsOfNotes).get(fact);
  const parts = partsOfNotes(piece.notes, headingsOfNotes);
  const ordered = fact === 'notes' && !parts.has(fact) ? [[fact], ...parts] : parts;
  return [...new Map(ordered).set(fact, text).values()].filter(Boolean).join('\n') || undefined;
};

/** Whether Notes already hold what the row says, perhaps among the user's own words. */
export const hasNoteAlready = (piece, fact, row) => {
  const text = partsOfNotes(row.piece.notes, row.table.memory.headingsOfNotes).get(fact);
  return !!text && ` ${comparableNotes(piece.notes ?? '')} `.includes(` ${comparableNotes(text)} `);
};

const statusAfter = (piece, read, today) =>
  read.status === 'owned'
    ? asOwnedAgain(piece, today)
    : withStatus(
        piece,
        read.status,
        pickKeys(read, STATUS_FIELDS[read.status].flatMap(keysOfField))
      );

/** The keys of a field, as the row has them. */
const fieldAfter = (piece, field, { piece: read, table }) => {
  const keys = field.key === 'lengthValue' ? [field.key, 'lengthUnit'] : keysOfField(field);
  // "Gift? Yes" is also true of an inherited piece, and of one that only names its giver.
  if (field.key === 'giftKind' && read.giftKind === 'gift' && !table.isOwnExport && isGift(piece))
    return {};
  // The user may have added what a foreign amount was in the collection's currency.
  const [, foreignKey] = keysOfField(field);
  const isSameForeign =
    read[foreignKey]?.amount === piece[foreignKey]?.amount &&
    read[foreignKey]?.currency === piece[foreignKey]?.currency;
  return read[foreignKey] && isSameForeign && read[field.key] === undefined
    ? {}
    : pickKeys(read, keys);
};

/**
 * A piece with one fact as its row has it. The row's `photoNames` take the place of the piece's photos
 * if `replacesPhotos`, and otherwise follow them.
 */
export const withFactOfRow = (piece, fact, row, { today, replacesPhotos, photoNames }) => {
  const read = row.piece;
  if (fact === 'status') return statusAfter(piece, read, today);
  if (fact === 'notes' || isNoteLine(fact))
    return { ...piece, notes: notesAfter(piece, fact, row) };
  if (fact === 'gemstones') return { ...piece, gemstones: gemstonesAfter(piece, read.gemstones) };
  if (fact === 'appraisals')
    return { ...piece, appraisals: appraisalsAfter(piece, read.appraisals?.[0], today) };
  if (fact !== 'photos') return { ...piece, ...fieldAfter(piece, FACT_FIELDS.get(fact), row) };
  const kept = piece.photos?.filter(
    ({ fileName }) => !replacesPhotos || photoNames?.includes(fileName)
  );
  const photos = withPhotoRows(kept, photoNames ?? []);
  return { ...piece, photos: photos.length > 0 ? photos : undefined };
};
