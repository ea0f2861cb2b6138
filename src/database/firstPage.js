import { LOCAL_KEYS } from '../store/localKeys';
import { readLocal, readRecords } from './readContents';

const NAMED_RECORDS = `json_each(?) AS named
  CROSS JOIN records ON records.type = named.value ->> 0 AND records.id = named.value ->> 1`;

/**
 * What the first screen needs: as `readContents`, with only the records whose `[type, id]` are
 * among the `keys` of the note `firstPage`. Null where there is no note, or it names a missing
 * record.
 */
export const readFirstPage = async connection => {
  const { firstPage, ...local } = await readLocal(connection);
  if (!firstPage) return null;
  const found = await readRecords(connection, NAMED_RECORDS, [JSON.stringify(firstPage.keys)]);
  return found.records.length === firstPage.keys.length ? { ...found, local, firstPage } : null;
};

export const isNoted = async (connection, firstPage) => {
  const { rows } = await connection.execute('SELECT value FROM local WHERE key = ?', [
    LOCAL_KEYS.firstPage,
  ]);
  return (rows[0]?.value ?? 'null') === JSON.stringify(firstPage);
};
