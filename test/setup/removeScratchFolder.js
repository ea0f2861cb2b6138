const { rmSync } = require('node:fs');
const { dirname } = require('node:path');

module.exports = () => {
  // In watch mode, another run follows.
  process.env.TMPDIR = dirname(global.scratchFolder);
  rmSync(global.scratchFolder, { recursive: true, force: true });
};
