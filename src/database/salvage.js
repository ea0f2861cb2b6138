import { CURRENT_FORMAT, recordKeyOf } from '../records';
import { groupInto } from '../utilities';
import { hasIdentity } from './readContents';

const ROWS_PER_READ = 512;
// After a failed read the search tries each next row, then doubles its stride after so many misses.
const MISSES_PER_STRIDE = 100;
const MOST_MISSES = 1200;

const rowsOf = (connection, sql, params) =>
  connection.execute(sql, params).then(
    ({ rows }) => rows,
    () => null
  );

/** The rows of a table that SQLite can still reach. A bad page fails every read that touches it. */
const readReachableRows = async (connection, table, columns) => {
  const sql = `SELECT rowid AS at, ${columns} FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
  const found = [];
  for (let from = 0, count = ROWS_PER_READ, misses = 0; misses < MOST_MISSES;) {
    const rows = await rowsOf(connection, sql, [from, count]);
    if (rows?.length === 0) break;
    if (rows) {
      found.push(...rows);
      // A corrupt row number must not send the search backwards.
      from = Math.max(from, ...rows.map(({ at }) => Number(at)).filter(at => at < from + 1e6)) + 1;
      count = Math.min(count * 2, ROWS_PER_READ);
      misses = 0;
    } else if (count > 1) count /= 2;
    else {
      from += 2 ** Math.floor(misses / MISSES_PER_STRIDE);
      misses += 1;
    }
  }
  return found;
};

const parsedIn = (rows, read) =>
  rows.flatMap(row => {
    try {
      return [read(JSON.parse(row.json), row)];
    } catch {
      return [];
    }
  });

/** How many records of each type the key index lists that were not read; null if it is bad too. */
const countLost = async (connection, records) => {
  const listed = await rowsOf(connection, 'SELECT type, id FROM records ORDER BY type, id');
  if (!listed) return null;
  const readKeys = new Set(records.map(recordKeyOf));
  const lost = listed.filter(key => hasIdentity(key) && !readKeys.has(recordKeyOf(key)));
  return Object.fromEntries(
    [...groupInto(lost, ({ type }) => type)].map(([type, keys]) => [type, keys.length])
  );
};

/** Reads what it can of a damaged database, changing nothing: its contents, `format` and `lost`. */
export const salvage = async connection => {
  // Exclusive locking needs no disk space for a side file, and a writable schema lets SQLite read
  // a file that is cut short.
  await rowsOf(connection, 'PRAGMA locking_mode = EXCLUSIVE');
  await rowsOf(connection, 'PRAGMA writable_schema = ON');
  const read = async (table, columns, parse) =>
    parsedIn(await readReachableRows(connection, table, columns), parse);

  const local = await read('local', 'key, value AS json', (value, { key }) => [key, value]);
  const conflicts = await read('conflicts', 'conflict AS json', conflict => conflict);
  const records = (
    await read('records', 'type, id, record AS json', (record, { type, id }) =>
      hasIdentity(record) ? record : { ...record, type, id }
    )
  ).filter(hasIdentity);
  return {
    format: (await rowsOf(connection, 'PRAGMA user_version'))?.[0].user_version || CURRENT_FORMAT,
    local: Object.fromEntries(local),
    conflicts: conflicts.filter(conflict => hasIdentity(conflict?.record) && conflict.id),
    records,
    lost: await countLost(connection, records),
  };
};
