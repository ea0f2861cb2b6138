import { openAsync } from '@op-engineering/op-sqlite';

export const openDatabase = async () => {
  const connection = await openAsync({ name: 'jewelry.sqlite' });
  // Up to Android 12 SQLite finds no temporary folder, and a large import fails for want of one.
  await connection.execute('PRAGMA temp_store = MEMORY');
  return connection;
};
