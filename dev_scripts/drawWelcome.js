// Draws the six jewels at the top of the paywall.
const { join } = require('node:path');
const { chromium } = require('@playwright/test');

const { launchOptions } = require('../e2e/support/browser');
const { svgOf } = require('../e2e/support/showcase/drawings');
const { DRAWINGS } = require('../e2e/support/showcase/records');

const JEWELS = ['emerald', 'pearls', 'drops', 'tennis', 'brooch', 'opal'];
// Three pixels to a point, on a phone 390 points wide.
const SIZE = { width: 1170, height: 780 };

const draw = async () => {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: SIZE });
  await page.setContent(`<style>
      body { margin: 0; display: grid; grid: 1fr 1fr / 1fr 1fr 1fr; gap: 6px }
      svg { width: 100%; height: auto }
    </style>${JEWELS.map(id => svgOf(DRAWINGS[id])).join('')}`);
  const path = join(__dirname, '../src/pages/access/welcome.png');
  await page.screenshot({ path, omitBackground: true });
  await browser.close();
};

draw();
