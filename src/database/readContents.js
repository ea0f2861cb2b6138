import { isId, RECORD_TYPES, upgradeFormat1 } from '../records';

export const NO_CONTENTS = { local: {}, conflicts: [], records: [] };

export const hasIdentity = record => RECORD_TYPES.includes(record?.type) && isId(record.id);

export const readVersion = async connection =>
  (await connection.execute('PRAGMA user_version')).rows[0].user_version;

/** For what was read without migrating. A copy of format 1 is a whole record, and names no cell. */
export const inCurrentFormat = ({ records, conflicts, local }) => {
  const losers = conflicts.filter(({ cell }) => !cell).map(({ record }) => record);
  const upgraded = upgradeFormat1({ records, conflicts: losers });
  const copies = [...conflicts.filter(({ cell }) => cell), ...upgraded.conflicts];
  return { records: upgraded.records, conflicts: copies, local };
};

/** One string and one parse cross to JavaScript several times faster than 10,000 row objects. */
const readJsonColumn = async (connection, table, column) => {
  const { rows } = await connection.execute(
    `SELECT '[' || ifnull(group_concat(${column}), '') || ']' AS list FROM ${table}`
  );
  return JSON.parse(rows[0].list);
};

/** Everything in the database. One row that cannot be read rejects the whole. */
export const readContents = async connection => {
  const { rows } = await connection.execute('SELECT key, value FROM local');
  const contents = {
    local: Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
    conflicts: await readJsonColumn(connection, 'conflicts', 'conflict'),
    records: await readJsonColumn(connection, 'records', 'record'),
  };
  const isSound =
    contents.records.every(hasIdentity) &&
    contents.conflicts.every(conflict => hasIdentity(conflict?.record));
  if (!isSound) throw new SyntaxError('A row is not a record');
  return contents;
};
