// Makes examples/showcase.zip. The app itself writes it, so it is in the current backup format.
const { copyFileSync } = require('node:fs');
const { join } = require('node:path');
const { chromium } = require('@playwright/test');

const { serve } = require('../bin/serve');
const { takeDownload } = require('../e2e/support');
const { tap } = require('../e2e/support/app');
const { launchOptions } = require('../e2e/support/browser');
const { openShowcase } = require('../e2e/support/showcase');
const { morePieces } = require('../e2e/support/showcase/morePieces');

const ROOT = join(__dirname, '..');
const FURTHER_PIECES = 22;

/** An import knows a piece by its ID only if that is a UUID, as the app's own ids are. */
const withUuids = records => {
  const pieces = records.filter(({ type }) => type === 'jewelry');
  const uuids = new Map(
    pieces.map(({ id }, at) => [id, `5c0ca5e0-0000-4000-8000-${String(at).padStart(12, '0')}`])
  );
  const uuidOf = id => uuids.get(id) ?? id;
  return records.map(({ id, jewelryId, jewelryIds, ...record }) => ({
    ...record,
    id: ['jewelry', 'travelItem'].includes(record.type) ? uuidOf(id) : id,
    jewelryId: uuidOf(jewelryId),
    jewelryIds: jewelryIds?.map(uuidOf),
  }));
};

const main = async () => {
  const server = await serve(join(ROOT, 'build/web'), 0);
  const browser = await chromium.launch(launchOptions());
  try {
    const baseURL = `http://127.0.0.1:${server.address().port}`;
    const page = await browser.newPage({ baseURL, locale: 'en-US' });
    await openShowcase(page, { ...morePieces(FURTHER_PIECES), finish: withUuids });
    const { path } = await takeDownload(page, () => tap(page, 'More', 'Back up'));
    copyFileSync(path, join(ROOT, 'examples/showcase.zip'));
  } finally {
    await browser.close();
    server.close();
  }
};

main();
