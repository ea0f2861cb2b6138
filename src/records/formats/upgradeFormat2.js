import { isFormat2Purged, isFormat2Record } from './format2Shape';
import { hashOfText } from './hashOfText';
import { FORMAT_2_FIELDS, format2KeysOf } from './releasedFields';
import { upgradeSetLinks } from './upgradeSetLinks';

// Format 3 ranks a stamp by what wrote it, stamps each field of a row, keeps the user's text out of
// cell names, and names a set. Nothing here makes a new stamp, so every device gets the same result.
//
// Step 3 of the database's migrations runs this file. It must give format 3 in every later release,
// so it uses nothing from ../merge or ../types.

const NEVER_WRITTEN = [0, ''];
const MENDER_ID = 'zz';
const TEXT_LISTS = ['otherGivers', 'people', 'foreignCurrencies'];
const TEXT_CELL = new RegExp(`^(${TEXT_LISTS.join('|')})/([^]*)$`);
const COPY_ID = /^((?:[^/]*\/){4})([^]*)$/;
const IMPORTED_ROW_ID = /^(stone-\d+|appraisal-1)$/;

const upgradeCellName = name =>
  name.replace(TEXT_CELL, (match, list, text) => `${list}/${hashOfText(text)}`);

const upgradeCopyId = id =>
  typeof id === 'string'
    ? id.replace(COPY_ID, (match, version, cell) => version + upgradeCellName(cell))
    : id;

/** A base that is later than the record's creation is that of an edit by format 1. */
const upgradeBase = ({ base, createdAt, updatedAt, updatedBy }) => {
  const [time, deviceId, mark] = base ?? [updatedAt, updatedBy];
  if (deviceId === MENDER_ID) return NEVER_WRITTEN;
  return !mark && time > createdAt ? [time, deviceId, 'whole'] : base;
};

const upgradeStamp = (stamp, base = NEVER_WRITTEN) => {
  if (stamp[1] === MENDER_ID) return NEVER_WRITTEN;
  // Deleting a label cleared it from a piece under the stamp that its value had.
  const isOfBase = stamp[0] > 0 && stamp[0] === base[0] && stamp[1] === base[1];
  return isOfBase && !stamp[2] && base[2] !== 'weak' ? [stamp[0], stamp[1], 'base'] : stamp;
};

/** A row's stamp covered all its fields. In format 3 it covers only those that have a value. */
const withRowFieldsStamped = (record, found) => {
  const stamps = { ...found };
  FORMAT_2_FIELDS[record.type].forEach(({ key, fields }) => {
    if (!fields) return;
    record[key]?.forEach((row, index) => {
      const name = `${key}/${row.id ?? row.fileName ?? `#${index}`}`;
      const stamp = stamps[name];
      if (!stamp || stamp[2]) return;
      // An imported row that was edited stays an imported row, so that it still finds its real one.
      const isImported = record.base?.[2] === 'weak' && IMPORTED_ROW_ID.test(row.id);
      const isBlank = field => format2KeysOf(field).every(each => row[each] === undefined);
      fields
        .filter(field => isImported || isBlank(field))
        .forEach(field => {
          stamps[`${name}/${field.key}`] = stamp;
        });
      if (isImported) delete stamps[name];
    });
  });
  return stamps;
};

/**
 * Deleting a label cleared it under the stamp of its value. If that was the base, a merge dropped the
 * stamp, and format 3 would take the blank as never written and let an old file refill it.
 */
const stampsOfClearedLabels = record => {
  const { base, seen } = record;
  if (!base || base[2] || Object.keys(seen).length < 2) return {};
  const blank = FORMAT_2_FIELDS[record.type].filter(
    ({ key, labelType }) => labelType && !record[key]
  );
  return Object.fromEntries(blank.map(({ key }) => [key, base]));
};

const upgradeRecord = record => {
  const base = upgradeBase(record);
  if (base === record.base && !record.stamps) return record;
  const renamed = Object.entries({ ...stampsOfClearedLabels(record), ...record.stamps }).map(
    ([name, stamp]) => [upgradeCellName(name), upgradeStamp(stamp, record.base)]
  );
  const stamps = withRowFieldsStamped(record, Object.fromEntries(renamed));
  // A record that was made again after its erasure must still outrank that deletion.
  if (record.erased && !record.deleted && base?.[2] === 'whole')
    stamps.deleted ??= base.slice(0, 2);
  return { ...record, ...(base && { base }), ...(Object.keys(stamps).length > 0 && { stamps }) };
};

const upgradeCopy = copy =>
  TEXT_CELL.test(copy?.cell)
    ? { ...copy, id: upgradeCopyId(copy.id), cell: upgradeCellName(copy.cell) }
    : copy;

const upgradeUndoCell = cell => ({
  ...cell,
  name: upgradeCellName(cell.name),
  ...(TEXT_LISTS.includes(cell.name) && cell.value && { value: cell.value.map(hashOfText) }),
});

const upgradeUndo = undo => ({
  ...undo,
  steps: undo.steps?.map(step =>
    step.cells
      ? {
          ...step,
          cells: step.cells.map(upgradeUndoCell),
          orders: step.orders.map(upgradeUndoCell),
        }
      : step
  ),
});

/**
 * Turns the `records`, `conflicts`, `settledIds` and `keptUndo` of format 2 into those of format 3.
 * The records keep their places, and malformed ones are passed on, to be reported.
 */
export const upgradeFormat2 = ({ records, conflicts, settledIds, keptUndo, ...others }) => {
  const withContent = records.filter(record => isFormat2Record(record) && !isFormat2Purged(record));
  const upgraded = upgradeSetLinks(withContent).map(upgradeRecord);
  const byOriginal = new Map(withContent.map((record, at) => [record, upgraded[at]]));
  return {
    ...others,
    records: records.map(record => byOriginal.get(record) ?? record),
    // A set makes no conflict copies.
    conflicts: conflicts.filter(copy => !/^goesWithIds\//.test(copy?.cell)).map(upgradeCopy),
    ...(settledIds && { settledIds: settledIds.map(upgradeCopyId) }),
    ...(keptUndo && { keptUndo: upgradeUndo(keptUndo) }),
  };
};
