/** Adds a row to one of a record's lists, or replaces the row that has its id. */
export const withRow = (record, { key }, row) => {
  const rows = record[key] ?? [];
  const isKnown = rows.some(({ id }) => id === row.id);
  return {
    ...record,
    [key]: isKnown ? rows.map(other => (other.id === row.id ? row : other)) : [...rows, row],
  };
};
