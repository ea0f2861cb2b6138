// Draws docs/screens.png from the real app, on the made-up collection that the browser tests use.
const { join } = require('node:path');
const { chromium } = require('@playwright/test');

const { serve } = require('../bin/serve');
const { launchOptions } = require('../e2e/support/browser');
const { openShowcase } = require('../e2e/support/showcase');
const { tour } = require('../e2e/support/tour');

const ROOT = join(__dirname, '..');
const PHONE = { width: 390, height: 800 };
const SHOWN = { jewelry: 'light', piece: 'light', looks: 'light', gifts: 'dark' };
const TIME_TO_DRAW_MS = 500;

const photographStops = async (browser, baseURL) => {
  const page = await browser.newPage({
    baseURL,
    viewport: PHONE,
    locale: 'en-US',
    deviceScaleFactor: 2,
  });
  const pictures = [];
  await tour(page, await openShowcase(page), async name => {
    if (!SHOWN[name]) return;
    await page.emulateMedia({ colorScheme: SHOWN[name] });
    await page.waitForTimeout(TIME_TO_DRAW_MS);
    pictures.push((await page.screenshot()).toString('base64'));
  });
  return pictures;
};

const saveSideBySide = async (browser, pictures) => {
  const page = await browser.newPage({ viewport: { width: 1660, height: 840 } });
  const images = pictures.map(
    picture =>
      `<img width="${PHONE.width}" style="border-radius:12px" src="data:image/png;base64,${picture}">`
  );
  await page.setContent(
    `<body style="margin:20px;display:flex;gap:20px;background:#4a4a4a">${images.join('')}`
  );
  await page.screenshot({ path: join(ROOT, 'docs/screens.png') });
};

const main = async () => {
  const server = await serve(join(ROOT, 'build/web'), 0);
  const browser = await chromium.launch(launchOptions());
  try {
    await saveSideBySide(
      browser,
      await photographStops(browser, `http://127.0.0.1:${server.address().port}`)
    );
  } finally {
    await browser.close();
    server.close();
  }
};

main();
