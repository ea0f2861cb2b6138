// Draws the pictures of the README and the guide from the real app, on the made-up collection that the browser tests use.
const { join } = require('node:path');
const { chromium } = require('@playwright/test');

const { serve } = require('../bin/serve');
const { launchOptions } = require('../e2e/support/browser');
const { openShowcase } = require('../e2e/support/showcase');
const { tour } = require('../e2e/support/tour');

const ROOT = join(__dirname, '..');
const PHONE = { width: 390, height: 800 };
/** The stops of the tour that each picture shows. */
const PICTURES = {
  'screens.png': ['jewelry', 'piece that is out', 'looks', 'gifts in the dark'],
  'pictures/adding.png': ['add from photos', 'import', 'piece form'],
  'pictures/finding.png': ['jewelry', 'piece that is out', 'location check'],
  'pictures/looks.png': ['looks', 'piece picker', 'plan'],
  'pictures/gifts.png': ['gifts', 'person', 'show'],
};
const GAP = 20;
const TIME_TO_DRAW_MS = 500;

const photographStops = async (browser, baseURL) => {
  const page = await browser.newPage({
    baseURL,
    viewport: PHONE,
    locale: 'en-US',
    deviceScaleFactor: 2,
  });
  const wanted = Object.values(PICTURES).flat();
  const shots = {};
  const shoot = async (name, colorScheme) => {
    if (!wanted.includes(name)) return;
    await page.emulateMedia({ colorScheme });
    await page.mouse.move(0, 0);
    await page.waitForTimeout(TIME_TO_DRAW_MS);
    shots[name] = (await page.screenshot()).toString('base64');
  };
  await tour(page, await openShowcase(page), async name => {
    await shoot(name, 'light');
    await shoot(`${name} in the dark`, 'dark');
  });
  return shots;
};

const saveSideBySide = async (browser, shots, path) => {
  const width = shots.length * (PHONE.width + GAP) + GAP;
  const page = await browser.newPage({ viewport: { width, height: PHONE.height + 2 * GAP } });
  const images = shots.map(
    shot =>
      `<img width="${PHONE.width}" style="border-radius:12px" src="data:image/png;base64,${shot}">`
  );
  await page.setContent(
    `<body style="margin:${GAP}px;display:flex;gap:${GAP}px;background:#4a4a4a">${images.join('')}`
  );
  await page.screenshot({ path });
};

const main = async () => {
  const server = await serve(join(ROOT, 'build/web'), 0);
  const browser = await chromium.launch(launchOptions());
  try {
    const shots = await photographStops(browser, `http://127.0.0.1:${server.address().port}`);
    for (const [file, stops] of Object.entries(PICTURES)) {
      await saveSideBySide(
        browser,
        stops.map(stop => shots[stop]),
        join(ROOT, 'docs', file)
      );
    }
  } finally {
    await browser.close();
    server.close();
  }
};

main();
