import { upgradeFormat1 } from '../records';

const readJson = async (transaction, sql) =>
  (await transaction.execute(sql)).rows.map(({ json }) => JSON.parse(json));

/**
 * Splits each whole-record conflict copy into a copy of each cell that differs, and mends travel
 * items that Undo left malformed. Every other record of format 1 is valid as it is.
 */
export const upgradeToFormat2 = async transaction => {
  const copies = await readJson(transaction, 'SELECT conflict AS json FROM conflicts');
  const found = await readJson(
    transaction,
    `SELECT record AS json FROM records
     WHERE type NOT IN ('jewelry', 'look', 'wishItem')
        OR id IN (SELECT conflict ->> '$.record.id' FROM conflicts)`
  );
  const { records, conflicts } = upgradeFormat1({
    records: found,
    conflicts: copies.map(copy => copy.record),
  });

  for (const record of records.filter((each, at) => each !== found[at])) {
    await transaction.execute('UPDATE records SET record = ? WHERE type = ? AND id = ?', [
      JSON.stringify(record),
      record.type,
      record.id,
    ]);
  }
  await transaction.execute('DELETE FROM conflicts');
  for (const conflict of conflicts) {
    await transaction.execute('INSERT OR REPLACE INTO conflicts VALUES (?, ?)', [
      conflict.id,
      JSON.stringify(conflict),
    ]);
  }
};
