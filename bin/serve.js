const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

const { CONTENT_SECURITY_POLICY } = require('./contentSecurityPolicy');

const setHeaders = (response, path) => {
  // Files under assets/ have their content's hash in their names.
  const isFixed = path.startsWith('/assets/');
  response.setHeader('Cache-Control', isFixed ? 'max-age=31536000, immutable' : 'no-cache');
  response.setHeader(
    'Content-Security-Policy',
    `${CONTENT_SECURITY_POLICY}; frame-ancestors 'none'`
  );
  response.setHeader('X-Content-Type-Options', 'nosniff');
};

/** Serves a built folder to this computer alone. Resolves once it listens. */
exports.serve = async (folder, port) => {
  // `dev` looks at the disk on each request, so a new build is served without a restart.
  const server = createServer(sirv(folder, { dev: true, setHeaders }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
};
