// Gives the run a temporary folder of its own. It is in memory where there is room, because the
// SQLite driver makes and removes a lock folder for every statement.
const { existsSync, mkdtempSync, statfsSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const MEMORY_FOLDER = '/dev/shm';
const ROOM_NEEDED = 2 ** 30;

const hasRoomInMemory = () => {
  if (!existsSync(MEMORY_FOLDER)) return false;
  const { bavail, bsize } = statfsSync(MEMORY_FOLDER);
  return bavail * bsize >= ROOM_NEEDED;
};

module.exports = () => {
  const parent = hasRoomInMemory() ? MEMORY_FOLDER : tmpdir();
  global.scratchFolder = mkdtempSync(join(parent, 'jewelry-tests-'));
  process.env.TMPDIR = global.scratchFolder;
};
