// Draws the app's icon for iOS, Android and the browser: node dev_scripts/drawIcons.js
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { chromium } = require('@playwright/test');

const { launchOptions } = require('../e2e/support/browser');

const ACCENT = '#b93f17';
const IOS = 'ios/JewelryInventory/Images.xcassets';

// A brilliant seen from the side, in white of several strengths, on Android's 108-unit square.
const FACETS = [
  ['M41 36L30 50H44Z', 0.8],
  ['M41 36L44 50L54 36Z', 1],
  ['M54 36L44 50H64Z', 0.86],
  ['M54 36L64 50L67 36Z', 1],
  ['M67 36L64 50H78Z', 0.68],
  ['M30 51.2H44L54 78Z', 0.66],
  ['M44 51.2H64L54 78Z', 1],
  ['M64 51.2H78L54 78Z', 0.52],
];

const svg = cornerRadius =>
  [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">',
    `  <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${ACCENT}"/>`,
    ...FACETS.map(([path, alpha]) => `  <path d="${path}" fill="#fff" fill-opacity="${alpha}"/>`),
    '</svg>\n',
  ].join('\n');

const androidVector = () =>
  [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    '    android:width="108dp" android:height="108dp"',
    '    android:viewportWidth="108" android:viewportHeight="108">',
    ...FACETS.map(
      ([path, alpha]) =>
        `    <path android:pathData="${path}" android:fillColor="#ffffff" android:fillAlpha="${alpha}" />`
    ),
    '</vector>\n',
  ].join('\n');

const save = (path, content) => writeFileSync(join(__dirname, '..', path), content);

const draw = async () => {
  save('web/favicon.svg', svg(14));
  save('android/app/src/main/res/drawable/gem.xml', androidVector());

  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  const png = async (side, cornerRadius) => {
    await page.setViewportSize({ width: side, height: side });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(svg(cornerRadius))}`);
    // The App Store refuses an icon with transparency.
    return page.screenshot({ omitBackground: cornerRadius > 0 });
  };
  save(`${IOS}/AppIcon.appiconset/icon.png`, await png(1024, 0));
  for (const scale of [2, 3]) {
    save(`${IOS}/Emblem.imageset/emblem@${scale}x.png`, await png(96 * scale, 14));
  }
  await browser.close();
};

draw();
