import { upgradeFormat2 } from '../records';

const readRows = async (transaction, sql) => (await transaction.execute(sql)).rows;

const parsed = rows => rows.map(({ json }) => JSON.parse(json));

/** Rewrites the records, conflict copies, settled ids and kept Undo that format 3 stores differently. */
export const upgradeToFormat3 = async transaction => {
  const recordRows = await readRows(transaction, 'SELECT rowid AS at, record AS json FROM records');
  const localRows = await readRows(
    transaction,
    "SELECT key, value FROM local WHERE key IN ('settledIds', 'keptUndo')"
  );
  const found = {
    ...Object.fromEntries(localRows.map(({ key, value }) => [key, JSON.parse(value)])),
    records: parsed(recordRows),
    conflicts: parsed(await readRows(transaction, 'SELECT conflict AS json FROM conflicts')),
  };
  const upgraded = upgradeFormat2(found);

  for (const [index, record] of upgraded.records.entries()) {
    if (record !== found.records[index]) {
      const values = [JSON.stringify(record), recordRows[index].at];
      await transaction.execute('UPDATE records SET record = ? WHERE rowid = ?', values);
    }
  }
  await transaction.execute('DELETE FROM conflicts');
  for (const conflict of upgraded.conflicts.filter(each => each?.id)) {
    const values = [conflict.id, JSON.stringify(conflict)];
    await transaction.execute('INSERT OR REPLACE INTO conflicts VALUES (?, ?)', values);
  }
  for (const { key } of localRows) {
    const values = [JSON.stringify(upgraded[key]), key];
    await transaction.execute('UPDATE local SET value = ? WHERE key = ?', values);
  }
};
