import { UserError } from '../utilities';
import { upgradeToFormat2 } from './upgradeToFormat2';
import { upgradeToFormat3 } from './upgradeToFormat3';

const stampColumn = (name, type) => `${name} ${type} AS (record ->> '${name}')`;

/**
 * Step N takes the file from version N to N + 1, by statements and by functions of the transaction.
 * A released step is never edited.
 */
export const MIGRATIONS = [
  [
    `CREATE TABLE records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      storedAt INTEGER NOT NULL,
      record TEXT NOT NULL,
      ${stampColumn('createdAt', 'INTEGER')},
      ${stampColumn('updatedAt', 'INTEGER')},
      ${stampColumn('updatedBy', 'TEXT')},
      ${stampColumn('seen', 'TEXT')},
      ${stampColumn('deleted', 'INTEGER')},
      PRIMARY KEY (type, id)
    )`,
    'CREATE TABLE conflicts (id TEXT PRIMARY KEY NOT NULL, conflict TEXT NOT NULL)',
    'CREATE TABLE local (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
  [
    // What this step rewrites must not linger in free pages after the user erases it.
    'PRAGMA secure_delete = ON',
    ...['createdAt', 'updatedAt', 'updatedBy', 'seen', 'deleted', 'storedAt'].map(
      column => `ALTER TABLE records DROP COLUMN ${column}`
    ),
    upgradeToFormat2,
  ],
  ['PRAGMA secure_delete = ON', upgradeToFormat3],
];

export const migrate = async (connection, migrations = MIGRATIONS) => {
  const { rows } = await connection.execute('PRAGMA user_version');
  const current = rows[0].user_version;
  if (current > migrations.length) throw new UserError('common:database.newer');
  for (let version = current; version < migrations.length; version += 1) {
    await connection.transaction(async transaction => {
      for (const part of migrations[version]) {
        await (typeof part === 'function' ? part(transaction) : transaction.execute(part));
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
};
