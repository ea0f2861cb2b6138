import { execFileSync, spawnSync } from 'node:child_process';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../..');

/**
 * Bundles a script of this folder into `folder`, so that it starts without compiling. Returns a
 * function that runs it in a process of its own, with `job` as JSON for its argument.
 */
export const bundleChild = (script, folder) => {
  const vite = join(ROOT, 'node_modules/vite/bin/vite.js');
  const options = ['--config', join(__dirname, 'child.config.mjs'), '--outDir', folder];
  execFileSync(process.execPath, [vite, 'build', '--ssr', join(__dirname, script), ...options]);

  return (job, { flags = [], timeout = 60000 } = {}) =>
    spawnSync(process.execPath, [...flags, join(folder, 'child.cjs'), JSON.stringify(job)], {
      env: { NODE_PATH: join(ROOT, 'node_modules'), TZ: process.env.TZ },
      encoding: 'utf8',
      timeout,
    });
};
