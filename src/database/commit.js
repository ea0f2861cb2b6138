import { LOCAL_KEYS } from '../store/localKeys';
import { inChunks } from '../utilities';

const ROWS_PER_STATEMENT = 500;
const TABLES = ['records', 'conflicts', 'local'];

const putRecords = (transaction, records) => {
  const params = [];
  records.forEach(record => params.push(record.type, record.id, JSON.stringify(record)));
  return transaction.execute(
    `INSERT INTO records (type, id, record)
     VALUES (?, ?, ?)${', (?, ?, ?)'.repeat(records.length - 1)}
     ON CONFLICT DO UPDATE SET record = excluded.record`,
    params
  );
};

/**
 * Storing a record removes the note of the first page, so a note is never older than the records.
 */
const localValuesOf = ({ records = [], local = {}, firstPageNote }) => {
  const note = records.length > 0 ? null : firstPageNote;
  return note === undefined ? local : { ...local, [LOCAL_KEYS.firstPage]: note };
};

/**
 * The only function that writes. Everything given is stored in one transaction, or nothing is.
 * - `records` replace those with their type and id;
 * - `keptConflicts` are conflict copies to add, and `droppedConflictIds` those to remove;
 * - `local` holds values for this device only, where null removes one;
 * - `firstPageNote` is the note for the next launch, where null removes it;
 * - `replacesEverything` empties the database first.
 */
export const commit = (connection, batch, { onProgress } = {}) =>
  connection.transaction(async transaction => {
    const { records = [], keptConflicts = [], droppedConflictIds = [] } = batch;
    if (batch.replacesEverything) {
      for (const table of TABLES) await transaction.execute(`DELETE FROM ${table}`);
    }

    let stored = 0;
    for (const chunk of inChunks(records, ROWS_PER_STATEMENT)) {
      await putRecords(transaction, chunk);
      stored += chunk.length;
      onProgress?.(stored / records.length);
    }
    for (const conflict of keptConflicts) {
      await transaction.execute('INSERT OR REPLACE INTO conflicts VALUES (?, ?)', [
        conflict.id,
        JSON.stringify(conflict),
      ]);
    }
    for (const id of droppedConflictIds) {
      await transaction.execute('DELETE FROM conflicts WHERE id = ?', [id]);
    }
    for (const [key, value] of Object.entries(localValuesOf(batch))) {
      await (value === null
        ? transaction.execute('DELETE FROM local WHERE key = ?', [key])
        : transaction.execute('INSERT OR REPLACE INTO local VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]));
    }
  });
