#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const { version } = require('../package.json');
const { serve } = require('./serve');

const DEFAULT_PORT = 4620;
const BUILD = join(__dirname, '../build/web');

const USAGE = `Usage: [PORT=${DEFAULT_PORT}] jewelry-inventory [--help | --version]

Serves Jewelry Inventory to the browsers of this computer. A browser keeps the collection under
the address that it was opened at, so use the same port each time.`;

const explain = (error, port) =>
  error.code === 'EADDRINUSE'
    ? `Port ${port} is in use. If Jewelry Inventory is already running, open http://127.0.0.1:${port}/.
Otherwise stop the other program, or set PORT. Your browser keeps the collection under its address,
so another port starts with an empty one.`
    : `Cannot serve on port ${port}: ${error.message}`;

const run = async ([option]) => {
  if (option === '--help' || option === '-h') return USAGE;
  if (option === '--version') return version;
  if (option) throw new Error(`Unknown argument "${option}".\n${USAGE}`);

  const port = process.env.PORT || String(DEFAULT_PORT);
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65535) {
    throw new Error(`PORT must be a number from 1 to 65535, not "${port}".`);
  }
  if (!existsSync(join(BUILD, 'index.html'))) {
    throw new Error('The browser version is not built. Run "npm run web" in the project.');
  }
  await serve(BUILD, Number(port)).catch(error => {
    throw new Error(explain(error, port));
  });
  return `Jewelry Inventory is at http://127.0.0.1:${port}/ (Ctrl+C stops it).`;
};

run(process.argv.slice(2)).then(console.log, error => {
  console.error(error.message);
  process.exitCode = 1;
});
