const { join } = require('node:path');

const { serve } = require('../../bin/serve');

/** Builds and serves a page that holds only `window.device`, made as the app itself is. */
exports.serveDevicePage = async outDir => {
  const { build } = await import('vite');
  await build({
    configFile: join(__dirname, '../../vite.config.mjs'),
    root: join(__dirname, 'devicePage'),
    build: { outDir },
    logLevel: 'error',
  });
  const server = await serve(outDir, 0);
  return { address: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
};
