import { costOf, isForeignOnly, isGift, latestAppraisalOf } from '../records';
import { compareAscending, memoizeByObject, monthOf, sortKeyOf, yearOf } from '../utilities';
import { selectTable } from './records';
import { keepSorted } from './sortedLists';

/* eslint-disable no-param-reassign -- an entry is a cache, whose costly parts fill in on first use */

/**
 * What lists filter, sort and total by, worked out once per version of a piece. Every entry has
 * the same keys, which an interpreter reads much faster than records of many shapes.
 */
const entryOf = memoizeByObject(piece => {
  const appraisal = latestAppraisalOf(piece);
  return {
    id: piece.id,
    piece,
    status: piece.status,
    createdAt: piece.createdAt,
    categoryId: piece.categoryId,
    // A piece that has gone remembers where it was kept, but is not there.
    locationId: piece.status === 'owned' ? piece.locationId : undefined,
    collectionId: piece.collectionId,
    price: costOf(piece),
    isPriceForeign: isForeignOnly(piece, 'purchasePrice'),
    purchaseDate: piece.purchaseDate,
    store: piece.purchaseStore ?? '',
    // A year-only date keeps its four digits as its month: "1987, month unknown".
    month: monthOf(piece.purchaseDate ?? ''),
    year: yearOf(piece.purchaseDate ?? ''),
    appraisal,
    value: appraisal?.appraisedValue,
    isValueForeign: !!appraisal && isForeignOnly(appraisal, 'appraisedValue'),
    isGift: isGift(piece),
    nameKey: '',
    indexNumber: 0,
  };
});

/** Works out the entries of these records' pieces ahead of the list. */
export const prepareEntries = records =>
  records.forEach(record => record.type === 'jewelry' && !record.deleted && entryOf(record));

export const nameKeyOf = entry => {
  entry.nameKey ||= sortKeyOf(entry.piece.name);
  return entry.nameKey;
};

const compareByAge = (a, b) => b.createdAt - a.createdAt || compareAscending(a.id, b.id);

/** A selector of the live pieces' entries in this order, optionally only those that pass `test`. */
export const selectEntriesBy = (compare, test) => {
  const itemOf = test ? piece => test(piece) && entryOf(piece) : entryOf;
  const sort = keepSorted(itemOf, (a, b) => compare(a, b) || compareByAge(a, b));
  return state => sort(selectTable('jewelry')(state));
};

/** Every live piece, the most recently added first. */
export const selectEntries = selectEntriesBy(() => 0);
