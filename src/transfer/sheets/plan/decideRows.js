import { labelKeyOf, LABEL_TYPES } from '../../../records';

/** What becomes of a row: `add`, `update` or `skip`. Only a new row is imported unasked. */
const fateOf = (row, fates) => {
  const fate = fates[row.id];
  if (fate === 'skip' || (fate === 'add' && row.piece)) return fate;
  if (row.kind === 'changed' && fate === 'update') return fate;
  return row.kind === 'new' ? 'add' : 'skip';
};

const labelsUsedBy = (records, newLabels) => {
  if (newLabels.length === 0) return [];
  const used = new Set();
  LABEL_TYPES.map(labelKeyOf).forEach(key => records.forEach(record => used.add(record[key])));
  return newLabels.filter(({ id }) => used.has(id));
};

/**
 * Applies the user's `fates`, by row id, to a plan without reading the sheet again. Adds
 * `fateOf(row)`, the `added` and `updated` rows, the `pieces` and `labels` to create, and the
 * `problems` in those rows.
 */
export const decideRows = (plan, fates = {}) => {
  const added = plan.rows.filter(row => fateOf(row, fates) === 'add');
  const updated = plan.rows.filter(row => fateOf(row, fates) === 'update');
  const pieces = added.map(({ piece }) => piece);
  const problems = plan.rows
    .filter(row => row.problems?.length > 0 && fateOf(row, fates) !== 'skip')
    .flatMap(row =>
      row.problems.map(problem => ({
        row: row.place,
        heading: row.table.headings[problem.column],
        ...problem,
      }))
    );
  return {
    ...plan,
    fateOf: row => fateOf(row, fates),
    added,
    updated,
    pieces,
    problems,
    labels: labelsUsedBy(pieces.concat(updated.map(({ changes }) => changes)), plan.newLabels),
  };
};
