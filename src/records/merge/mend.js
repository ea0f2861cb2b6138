import { translate } from '../../localization';
import { cellsOf } from './cells';
import { cellNameOf, hasShapeOf, isId, storedKeysOf } from '../fields/fieldKinds';
import { PAPERS_FIELD } from '../types/papers';
import { PHOTOS_FIELD } from '../types/photos';
import { FIELDS_BY_TYPE, isWellFormed } from '../types/recordTypes';
import { asDefault, contentKeysOf, NEVER_WRITTEN } from './stamps';

/** The placeholder for a required value that damage has destroyed. */
const standInFor = field => {
  if (!field.isRequired) return undefined;
  if (field.kind === 'text') return translate('problems:unnamed');
  return field.whenBlank ?? field.choices?.[0];
};

const brokenFieldsOf = (fields, object) => fields.filter(field => !hasShapeOf([field], object));

const mendRows = (fields, rows) => {
  // Placeholders would turn anything into a row, so only one that still has its id gets them.
  const isRow = row => isId(row.id) || !brokenFieldsOf(fields, row).some(each => each.isRequired);
  const sound = rows
    .filter(row => row && typeof row === 'object' && !Array.isArray(row) && isRow(row))
    .map(row => mendFields(fields, row))
    .filter(row => hasShapeOf(fields, row));
  return sound.length > 0 ? sound : undefined;
};

const mendFields = (fields, object) => {
  const mended = { ...object };
  brokenFieldsOf(fields, object).forEach(field => {
    const value = object[field.key];
    storedKeysOf(field).forEach(key => delete mended[key]);
    const hasRows = field.kind === 'rows' && Array.isArray(value);
    mended[field.key] = hasRows ? mendRows(field.fields, value) : standInFor(field);
  });
  return mended;
};

/** Marks the lost cells as never written, so that any version from sync or a backup replaces them. */
const withCellsUnwritten = (record, lostFields) => {
  if (lostFields.length === 0) return record;
  const lost = new Set(lostFields.map(cellNameOf));
  const isLost = name => lost.has(name.split('/')[0]);
  const stamps = [
    ...Object.entries(record.stamps ?? {}).filter(([name]) => !isLost(name)),
    ...[...lost, ...cellsOf(record).keys()].filter(isLost).map(name => [name, NEVER_WRITTEN]),
  ];
  return { ...record, stamps: Object.fromEntries(stamps) };
};

const asBareTombstone = record => {
  const bare = { ...record, deleted: true };
  contentKeysOf(record).forEach(key => delete bare[key]);
  return bare;
};

/**
 * Makes a damaged record safe to show and store. Gives the `record`, and the `lostFields` whose
 * values had to go. A record that is not valid without them becomes a tombstone with the lowest
 * stamp, which any other device's version replaces.
 */
export const mendRecord = damaged => {
  const { base, stamps, erased, ...content } = damaged;
  const unstamped = asDefault(content);
  const fields = [...new Set([...FIELDS_BY_TYPE[damaged.type], PHOTOS_FIELD, PAPERS_FIELD])];
  const lostFields = brokenFieldsOf(fields, damaged);
  const mended = {
    ...mendFields(fields, isWellFormed(asBareTombstone(damaged)) ? damaged : unstamped),
    deleted: damaged.deleted === true,
  };
  if (isWellFormed(mended)) return { record: withCellsUnwritten(mended, lostFields), lostFields };
  return { record: asBareTombstone(unstamped), lostFields: FIELDS_BY_TYPE[damaged.type] };
};
