import { labelKeyOf, LABEL_TYPES } from '../../../records';

const labelsUsedBy = (records, newLabels) => {
  if (newLabels.length === 0) return [];
  const used = new Set();
  LABEL_TYPES.map(labelKeyOf).forEach(key => records.forEach(record => used.add(record[key])));
  return newLabels.filter(({ id }) => used.has(id));
};

/**
 * Applies the user's `ticks`, by the id of a row or of a change, without reading the sheet again. Adds
 * `isTaken(row)` and `isAccepted(change)`, the `added` and `updated` rows, those whose changes are all
 * `declined`, the `pieces` and `labels` to create, and the `problems` in those rows.
 */
export const decideRows = (plan, ticks = {}) => {
  const isAccepted = change => ticks[change.id] ?? change.isTicked;
  const isTaken = row =>
    row.stored
      ? !!row.changes?.some(isAccepted)
      : !!row.piece && (ticks[row.id] ?? row.kind === 'new');
  const taken = plan.rows.filter(isTaken);
  const added = taken.filter(row => !row.stored);
  const updated = taken.filter(row => row.stored);
  const pieces = added.map(({ piece }) => piece);
  const updates = updated.map(({ stored, changes }) =>
    changes.filter(isAccepted).reduce((piece, { applyTo }) => applyTo(piece), stored)
  );
  const problems = taken.flatMap(row =>
    row.problems.map(problem => ({
      row: row.place,
      heading: row.table.headings[problem.column],
      ...problem,
    }))
  );
  return {
    ...plan,
    ...{ isTaken, isAccepted, added, updated, pieces, problems },
    declined: plan.rows.filter(row => row.kind === 'changed' && !isTaken(row)),
    labels: labelsUsedBy(pieces.concat(updates), plan.newLabels),
  };
};
