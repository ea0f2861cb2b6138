import { foldText, memoizeByValue } from '../../utilities';
import { isSameInFields } from '../fields/fieldKinds';
import { hashOfText } from '../formats/hashOfText';
import { FIELDS_BY_TYPE } from '../types/recordTypes';
import { rowsByKey } from './cells';
import { stampOfCell, unseenStampIn } from './cellStamps';
import { baseOf, compareStamps, coversStamp, isNeverWritten, isWeak } from './stamps';

// A spreadsheet has no ids for a piece's gemstones and appraisals. A list's `pairedBy` names the field
// by which an imported row is known to be one of the real piece's rows.

const pairedListsOf = memoizeByValue(type => FIELDS_BY_TYPE[type].filter(field => field.pairedBy));

/** A sheet repeats a few stones and dates thousands of times. */
const hashOfValue = memoizeByValue(text => hashOfText(foldText(text)));

const pairingValueOf = (list, row) => hashOfValue(row[list.pairedBy] ?? '');

/** The id that an import gives each row: its pairing value, and its place among rows with that value. */
const contentIdsOf = (list, rows = []) => {
  const counts = new Map();
  return rows.map(row => {
    const value = pairingValueOf(list, row);
    counts.set(value, (counts.get(value) ?? 0) + 1);
    return `${value}-${counts.get(value)}`;
  });
};

/** The record's paired lists with ids from their content, so that two imports of a sheet agree. */
export const listsWithContentIds = record => {
  const lists = {};
  pairedListsOf(record.type).forEach(list => {
    const rows = record[list.key];
    if (rows) lists[list.key] = contentIdsOf(list, rows).map((id, at) => ({ ...rows[at], id }));
  });
  return lists;
};

/**
 * The cells that an import would use for the rows that an edit removes. They are stamped as removed
 * too, because a removed row keeps no value by which an older sheet's row could be paired with it.
 */
export const importedCellsRemovedBy = (record, previous) =>
  pairedListsOf(record.type).flatMap(list => {
    const [before, after] = [previous[list.key], record[list.key]];
    if (before === after) return [];
    const remaining = new Set([...contentIdsOf(list, after), ...rowsByKey(list, after).keys()]);
    return contentIdsOf(list, before)
      .filter(id => !remaining.has(id))
      .map(id => `${list.key}/${id}`);
  });

const describeRows = (record, list) => {
  const contentIds = contentIdsOf(list, record[list.key]);
  return [...rowsByKey(list, record[list.key])].map(([key, row], at) => {
    const name = `${list.key}/${key}`;
    return { key, name, row, contentId: contentIds[at], stamp: stampOfCell(record, name, row) };
  });
};

/** The tests of whether an imported row is a real one, the surest first. */
const PAIRING_TESTS = [
  (list, imported, real) => isSameInFields(list.fields, imported.row, real.row),
  (list, imported, real) => imported.key === real.contentId,
  (list, imported, real) => pairingValueOf(list, imported.row) === pairingValueOf(list, real.row),
];

/** Gives the `pairs`, as a map from an imported row to its real one, and the real rows left `unpaired`. */
const pairRows = (list, ownRows, version, other) => {
  const otherRows = describeRows(other, list);
  const isIn = (rows, { key }) => rows.some(each => each.key === key);
  // A row that `other` has already paired or removed is paired again only to pass on new edits.
  const isOpen = ({ name }) =>
    isNeverWritten(stampOfCell(other, name)) || unseenStampIn(version, name, other.seen);
  const imported = ownRows.filter(own => isWeak(own.stamp) && !isIn(otherRows, own) && isOpen(own));
  let unpaired = otherRows.filter(real => !isIn(ownRows, real) && !version.stamps?.[real.name]);
  const pairs = new Map();
  PAIRING_TESTS.forEach(isPair =>
    imported.forEach(own => {
      const fits = real => compareStamps(real.stamp, own.stamp) > 0 && isPair(list, own, real);
      const real = !pairs.has(own) && unpaired.find(fits);
      if (!real) return;
      pairs.set(own, real);
      unpaired = unpaired.filter(each => each !== real);
    })
  );
  return { pairs, unpaired };
};

const withListPaired = (version, other, list) => {
  const ownRows = describeRows(version, list);
  const { pairs, unpaired } = pairRows(list, ownRows, version, other);
  const stamps = { ...version.stamps };
  pairs.forEach((real, own) => {
    Object.keys(stamps)
      .filter(name => name.startsWith(`${own.name}/`))
      .forEach(name => {
        stamps[name.replace(own.name, () => real.name)] = stamps[name];
        delete stamps[name];
      });
    stamps[real.name] = own.stamp;
    // The imported id counts as removed from now on, so that an older file does not add it again.
    stamps[own.name] = real.stamp;
  });
  // Removing a row from an imported piece removes the real row that it stood for.
  unpaired.forEach(real => {
    const name = `${list.key}/${real.contentId}`;
    const removal = version.stamps?.[name];
    // A marked stamp is not that of a row which the piece had. If `other` has a stamp for the imported
    // row too, it has dealt with that row itself.
    const isRemoved = removal && !removal[2] && !ownRows.some(own => own.name === name);
    const isNews = isRemoved && !other.stamps?.[name] && !coversStamp(other.seen, removal);
    if (isNews && isWeak(baseOf(version))) stamps[real.name] = removal;
  });
  const rows = ownRows.map(own => ({ ...own.row, id: pairs.get(own)?.key ?? own.row.id }));
  return { ...version, stamps, ...(pairs.size > 0 && { [list.key]: rows }) };
};

/** A version whose imported rows have the ids of the rows that they stand for in `other`. */
export const withRowsPaired = (version, other) => {
  const hasImports = isWeak(baseOf(version)) || Object.values(version.stamps ?? {}).some(isWeak);
  if (!hasImports) return version;
  return pairedListsOf(version.type)
    .filter(list => other[list.key])
    .reduce((paired, list) => withListPaired(paired, other, list), version);
};
