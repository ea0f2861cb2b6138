import {
  canBringBack,
  changedCells,
  DELETED_CELL,
  describeCell,
  hasNamesakeAmong,
  isBookkeepingCell,
  isPurged,
  LABEL_TYPES,
  labelKeyOf,
  photoNamesOf,
  recordKeyOf,
  removedRowsOf,
  stampRecord,
  undeletedFrom,
  valueOfCell,
  withCells,
} from '../../records';
import { foldText, memoizeByObject } from '../../utilities';

/** A piece that was bought from the wish list has its wish's name and photos. */
const nameAndPhotosOf = record => [foldText(record.name), ...photoNamesOf(record)];

/** When the latest piece with each name or photo was added. */
const latestPieceByNameOrPhoto = memoizeByObject(records => {
  const latest = new Map();
  records
    .filter(record => record.type === 'jewelry' && !isPurged(record))
    .sort((a, b) => a.createdAt - b.createdAt)
    .forEach(piece =>
      nameAndPhotosOf(piece).forEach(nameOrPhoto => latest.set(nameOrPhoto, piece.createdAt))
    );
  return latest;
});

/**
 * Whether a deleted wish was bought. An erased wish has lost its `boughtAsId`, and format 1 never
 * set one. Such a wish counts as bought if a piece with its name or photo was added after it.
 */
const wasBought = (wish, tombstone, { records }) => {
  if (tombstone.stamps && !isPurged(tombstone)) return !!tombstone.boughtAsId;
  const isTakenOver = nameOrPhoto =>
    latestPieceByNameOrPhoto(records).get(nameOrPhoto) >= wish.createdAt;
  return !!tombstone.boughtAsId || nameAndPhotosOf(wish).some(isTakenOver);
};

const recordOffers = (saved, tombstone, collection) => {
  const { type } = saved;
  if (!canBringBack(type)) return [];
  if (type === 'wishItem' && wasBought(saved, tombstone, collection)) return [];
  if (LABEL_TYPES.includes(type) && hasNamesakeAmong(collection.records, saved)) return [];
  return [{ key: recordKeyOf(saved), group: type, title: tombstone.name ?? saved.name, saved }];
};

const rowOffers = (saved, current) =>
  removedRowsOf(saved, current)
    .filter(({ field }) => field.kind === 'rows')
    .map(({ field, row }) => {
      const position = saved[field.key].indexOf(row);
      const key = `${recordKeyOf(saved)}/${field.key}/${position}`;
      return { key, group: field.key, title: current.name, saved, field, row, position };
    });

/** A label that was deleted has an offer of its own, which puts it back on its pieces. */
const isWorthOffering = ({ fields: [field] }, value, { find }) =>
  !!field && (!field.labelType || find(field.labelType, value[field.key])?.deleted === false);

const clearedFieldOffers = (saved, current, collection) =>
  changedCells(current, saved).flatMap(cell => {
    const description = describeCell(saved.type, cell);
    const value = valueOfCell(saved, cell);
    const isCleared =
      cell !== DELETED_CELL && value !== undefined && valueOfCell(current, cell) === undefined;
    const isOffered =
      isCleared &&
      !(description.isRow && description.list.fields) &&
      !isBookkeepingCell(description) &&
      isWorthOffering(description, value, collection);
    const key = `${recordKeyOf(saved)}/${cell}`;
    return isOffered ? { key, group: 'values', title: current.name, saved, cell, value } : [];
  });

const partOffers = (saved, current, collection) => [
  ...rowOffers(saved, current),
  ...clearedFieldOffers(saved, current, collection),
];

/**
 * What the backup has of one record that has been deleted, removed or cleared since, each as
 * `{ key, group, title, saved }`. A row of a list also has its `field`, `row` and `position`, and a
 * cleared field its `cell` and `value`.
 */
export const offersOf = (saved, collection) => {
  const current = collection.find(saved.type, saved.id);
  if (saved.deleted || current === saved) return [];
  if (current.deleted) return recordOffers(saved, current, collection);
  const isEdited = current.stamps || current.updatedAt !== saved.updatedAt;
  return isEdited && canBringBack(saved.type) ? partOffers(saved, current, collection) : [];
};

const withPart = (record, { field, row, position, cell, value }) => {
  if (cell) return { ...record, ...withCells(record, [[cell, value]]) };
  const rows = record[field.key] ?? [];
  return { ...record, [field.key]: [...rows.slice(0, position), row, ...rows.slice(position)] };
};

/** A record returns with all that the backup has of it, also what was removed before its deletion. */
const withOfferAccepted = (offer, current, collection) => {
  const { stamp } = collection;
  const isPart = !!(offer.row || offer.cell);
  const live = isPart ? current : undeletedFrom(offer.saved, current, stamp);
  const parts = isPart ? [offer] : partOffers(offer.saved, live, collection);
  return stampRecord(parts.reduce(withPart, live), live, stamp);
};

/** The records that change, stamped as ordinary edits. A label returns to the pieces that had it. */
export const acceptOffers = (offers, savedRecords, collection) => {
  const { find, stamp } = collection;
  const changed = new Map();
  const change = ({ type, id }, edit) => {
    const key = recordKeyOf({ type, id });
    changed.set(key, edit(changed.get(key) ?? find(type, id)));
  };

  offers.forEach(offer =>
    change(offer.saved, current => withOfferAccepted(offer, current, collection))
  );
  offers
    .filter(({ group }) => LABEL_TYPES.includes(group))
    .forEach(({ saved: label }) => {
      const key = labelKeyOf(label.type);
      const withLabel = piece =>
        isPurged(piece) || piece[key]
          ? piece
          : stampRecord({ ...piece, [key]: label.id }, piece, stamp);
      savedRecords
        .filter(saved => saved[key] === label.id)
        .forEach(saved => change(saved, withLabel));
    });
  return [...changed.values()].filter(record => record !== find(record.type, record.id));
};
