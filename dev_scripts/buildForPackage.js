// npm's "prepare" step, the only one that runs for `npm ci`, `npm pack` and an install from git,
// and not for an install from a tarball, which has nothing to patch or build.
const { execSync } = require('node:child_process');
const { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } = require('node:fs');
const { basename, join, resolve } = require('node:path');

const { name } = require('../package.json');

const ROOT = resolve(__dirname, '..');
const { env } = process;
const isGlobal = env.npm_config_global === 'true';

// To stderr, because callers read the tarball's name from stdout.
const npm = command => execSync(`npm ${command}`, { cwd: ROOT, stdio: ['ignore', 2, 2] });

/** The step also runs when npm only fetches this project's dependencies, which needs no build. */
const isFetchingDependencies =
  Boolean(env._PACOTE_NO_PREPARE_) ||
  (!isGlobal &&
    ['ci', 'install'].includes(env.npm_command) &&
    env.npm_config_local_prefix === ROOT);

/**
 * In `npm install -g <git URL>`, npm means to install the clone's dependencies, but links the clone
 * into the global folder instead. It would unpack through that link and then delete the clone.
 */
const undoLinkToClone = () => {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const installed = join(env.npm_config_global_prefix, modules, name);
  const isLink = lstatSync(installed, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(installed) !== ROOT) return;
  unlinkSync(installed);
  mkdirSync(installed);
};

if (!isFetchingDependencies) {
  if (isGlobal && basename(ROOT).startsWith('git-clone')) undoLinkToClone();
  if (!existsSync(join(ROOT, 'node_modules/vite'))) {
    npm('ci --global=false --prefix=. --include=dev --ignore-scripts --no-audit --no-fund');
  }
  npm('run patch');
  npm('run build:web');
} else if (existsSync(join(ROOT, 'node_modules/patch-package'))) {
  npm('run patch');
}
