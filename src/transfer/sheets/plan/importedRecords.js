import { IMPORT_ANSWERS_SETTING_ID, isUndone, withPhotoRows } from '../../../records';
import { isSameValue, mapInSlices, memoizeByObject } from '../../../utilities';
import { storedIdOf } from '../questions/questions';

const fingerprintsOf = memoizeByObject(row => row.table.memory.textFor(row));

/** Resolves to the fingerprints of a plan's new rows. Making them first keeps the commit short. */
export const fingerprintNewRows = plan => mapInSlices(plan.added, rows => rows.map(fingerprintsOf));

/** Sync may have run since the preview. A piece that has arrived meanwhile is left alone. */
const piecesToAdd = (plan, { find, photoNamesByRow, newId }) =>
  plan.added.flatMap(row => {
    const piece = { ...row.piece, sheetFingerprints: fingerprintsOf(row) };
    if (photoNamesByRow.has(row)) piece.photos = withPhotoRows([], photoNamesByRow.get(row));
    if (row.kind === 'copy') return { ...piece, id: newId() };
    const stored = find('jewelry', piece.id);
    return !stored || isUndone(stored) ? piece : [];
  });

/** A piece is updated only if the affected fields are still as the preview showed them. */
const piecesToUpdate = (plan, { find, photoNamesByRow }) =>
  plan.rows
    .filter(row => row.hasStaleMemory)
    .flatMap(row => {
      const current = find('jewelry', row.stored.id);
      const photoNames = photoNamesByRow.get(row) ?? [];
      const accepted = row.changes
        .filter(plan.isAccepted)
        // A picture that could not be read replaces nothing.
        .filter(({ fact, isEmptied }) => fact !== 'photos' || isEmptied || photoNames.length > 0);
      const isAsShown = ['deleted', 'status', ...accepted.flatMap(({ keys }) => keys)].every(key =>
        isSameValue(current[key], row.stored[key])
      );
      if (!isAsShown) return [];
      const updated = accepted.reduce((piece, { applyTo }) => applyTo(piece, photoNames), current);
      return { ...updated, sheetFingerprints: row.table.memory.textFor(row, current) };
    });

const answersToStore = ({ answersToRemember }, { find }) => {
  if (answersToRemember.length === 0) return [];
  const setting = find('setting', IMPORT_ANSWERS_SETTING_ID);
  const rows = new Map(setting?.importAnswers?.map(row => [row.id, row]));
  answersToRemember.forEach(([id, answer]) =>
    rows.set(storedIdOf(id), { id: storedIdOf(id), answer })
  );
  return { type: 'setting', id: IMPORT_ANSWERS_SETTING_ID, importAnswers: [...rows.values()] };
};

/**
 * The records that a decided plan stores: its labels, its pieces with what was read of them, and the
 * user's answers. `here` is `{ find(type, id), photoNamesByRow, newId }`.
 */
export const importedRecordsOf = (plan, here) => {
  const pieces = piecesToAdd(plan, here).concat(piecesToUpdate(plan, here));
  return pieces.length > 0 ? plan.labels.concat(pieces, answersToStore(plan, here)) : [];
};
