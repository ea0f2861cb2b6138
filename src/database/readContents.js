import { isId, RECORD_TYPES, upgradeContents } from '../records';
import { letScreenDrawIfDue } from '../utilities';

export const NO_CONTENTS = { local: {}, conflicts: [], records: [] };

export const hasIdentity = record => RECORD_TYPES.includes(record?.type) && isId(record.id);

export const readVersion = async connection =>
  (await connection.execute('PRAGMA user_version')).rows[0].user_version;

/** Upgrades contents that were read without migrating, from a full disk or a damaged file. */
export const inCurrentFormat = (format, { local, ...lists }) => {
  const { settledIds, keptUndo } = local;
  const { records, conflicts, ...values } = upgradeContents(format, {
    ...lists,
    ...(settledIds && { settledIds }),
    ...(keptUndo && { keptUndo }),
  });
  return { records, conflicts, local: { ...local, ...values } };
};

// JSON holds no bare line break, so a list can be cut wherever this stands.
const SEPARATOR = ',\n';
const CHARACTERS_PER_SLICE = 150000;

const parseInSlices = async (list, isSound) => {
  const slices = [];
  for (let start = 0; start < list.length;) {
    if (list.length > CHARACTERS_PER_SLICE) await letScreenDrawIfDue();
    const cut = list.indexOf(SEPARATOR, start + CHARACTERS_PER_SLICE);
    const end = cut < 0 ? list.length : cut;
    slices.push(JSON.parse(`[${list.slice(start, end)}]`));
    if (!slices.at(-1).every(isSound)) throw new SyntaxError('A row is not a record');
    start = end + SEPARATOR.length;
  }
  return [].concat(...slices);
};

/** One string crosses to JavaScript several times faster than 10,000 row objects. */
const readJsonColumn = async (connection, { source, column, params, isSound }) => {
  const { rows } = await connection.execute(
    `SELECT group_concat(${column}, '${SEPARATOR}') AS list FROM ${source}`,
    params
  );
  return parseInSlices(rows[0].list ?? '', isSound);
};

export const readLocal = async connection => {
  const { rows } = await connection.execute('SELECT key, value FROM local');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
};

/**
 * The conflict copies, and the records in `source`. One row that cannot be read rejects the whole.
 */
export const readRecords = async (connection, source = 'records', params = []) => {
  const conflicts = await readJsonColumn(connection, {
    source: 'conflicts',
    column: 'conflict',
    isSound: conflict => hasIdentity(conflict?.record),
  });
  const records = await readJsonColumn(connection, {
    source,
    column: 'record',
    params,
    isSound: hasIdentity,
  });
  return { conflicts, records };
};

/** Everything in the database, but for the note of the first page. */
export const readContents = async connection => {
  const { firstPage, ...local } = await readLocal(connection);
  return { local, ...(await readRecords(connection)) };
};
