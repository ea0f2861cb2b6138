/**
 * The records of one type, tombstones included. None is ever removed, so each keeps its position.
 * Positions of the newest few are kept apart, so that adding one does not copy the whole index.
 */
export const EMPTY_TABLE = { rows: [], positions: new Map(), recentPositions: new Map() };

const MOST_RECENT = 200;

const positionOf = (table, id) => table.positions.get(id) ?? table.recentPositions.get(id);

export const findInTable = (table, id) => {
  const position = positionOf(table, id);
  return position === undefined ? undefined : table.rows[position];
};

export const putInTable = (table, records) => {
  const isLarge = table.recentPositions.size + records.length > MOST_RECENT;
  const next = isLarge
    ? {
        rows: table.rows.slice(),
        positions: new Map([...table.positions, ...table.recentPositions]),
        recentPositions: new Map(),
      }
    : { ...table, rows: table.rows.slice(), recentPositions: new Map(table.recentPositions) };
  const added = isLarge ? next.positions : next.recentPositions;
  records.forEach(record => {
    const position = positionOf(next, record.id);
    if (position === undefined) added.set(record.id, next.rows.push(record) - 1);
    else next.rows[position] = record;
  });
  return next;
};
