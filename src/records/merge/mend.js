import { translate } from '../../localization';
import { cellsOf, DELETED_CELL, stampOfCell } from './cells';
import { cellNameOf, hasShapeOf, keysOfField } from '../fields/fieldKinds';
import { PAPERS_FIELD } from '../types/papers';
import { PHOTOS_FIELD } from '../types/photos';
import { FIELDS_BY_TYPE, isWellFormed } from '../types/recordTypes';
import { asDefault, contentKeysOf, WEAK } from './stamps';

// The device id in a mended cell's stamp. It sorts after every real id, so it loses every tie.
const MENDER = 'zz';

/** The placeholder for a required value that damage has destroyed. */
const standInFor = field => {
  if (!field.isRequired) return undefined;
  if (field.kind === 'text') return translate('problems:unnamed');
  return field.whenBlank ?? field.choices?.[0];
};

const brokenFieldsOf = (fields, object) => fields.filter(field => !hasShapeOf([field], object));

const mendFields = (fields, object) => {
  const mended = { ...object };
  brokenFieldsOf(fields, object).forEach(field => {
    const value = object[field.key];
    keysOfField(field).forEach(key => delete mended[key]);
    mended[field.key] =
      field.kind === 'rows' && Array.isArray(value)
        ? value
            .filter(row => row && typeof row === 'object')
            .map(row => mendFields(field.fields, row))
            .filter(row => hasShapeOf(field.fields, row))
        : standInFor(field);
  });
  return mended;
};

/** Makes the lost cells weak, so that any real version from sync or a backup replaces them. */
const withWeakCells = (record, lostFields) => {
  const lost = new Set(lostFields.map(cellNameOf));
  const cells = cellsOf(record);
  const stamps = [DELETED_CELL, ...cells.keys(), ...Object.keys(record.stamps ?? {})]
    .filter(name => !lost.has(name.split('/')[0]))
    .map(name => [name, stampOfCell(record, name, cells.get(name))]);
  return { ...record, base: [record.updatedAt, MENDER, WEAK], stamps: Object.fromEntries(stamps) };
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
  if (isWellFormed(mended)) return { record: withWeakCells(mended, lostFields), lostFields };
  return { record: asBareTombstone(unstamped), lostFields: FIELDS_BY_TYPE[damaged.type] };
};
