// npm's "prepare" step, the only one that runs both for `npm pack` and for an install from git.
// It also runs for `npm ci` in a checkout, which needs no build.
const { execSync } = require('node:child_process');
const { resolve } = require('node:path');

const { npm_command: command, npm_config_local_prefix: installedInto } = process.env;
const isOwnInstall =
  ['ci', 'install'].includes(command) && installedInto === resolve(__dirname, '..');

// To stderr, because callers read the tarball's name from stdout.
if (!isOwnInstall) execSync('npm run build:web', { stdio: ['ignore', 2, 2] });
