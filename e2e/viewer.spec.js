const { chooseFile, expect, test } = require('./support');
const { control, fill, openApp, shown, tap } = require('./support/app');
const { drawPiece } = require('./support/showcase/drawings');

const viewOf = page =>
  page.getByTestId('zoomed-photo').evaluate(element => {
    const { a, e, f } = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: a, x: Math.round(e), y: Math.round(f) };
  });

/** Moves fingers along `pointsAt(t)`, as t goes from 0 to 1. */
const touch = async (page, pointsAt) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  await send('touchStart', pointsAt(0));
  for (let step = 1; step <= 20; step += 1) await send('touchMove', pointsAt(step / 20));
  await send('touchEnd', []);
};

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tap(page, 'Add jewelry');
  for (const [at, shape] of ['ring', 'brooch'].entries()) {
    const buffer = await drawPiece(page, [shape, 'teal', 'ivory']);
    await chooseFile(page, () => tap(page, 'Add photo'), {
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    await control(page, new RegExp(`Photo ${at + 1}`)).waitFor();
  }
  await fill(page, { Name: 'Ring' });
  await tap(page, 'Save', /^Ring/, 'Open photo');
  await page.getByRole('img', { name: 'Ring' }).waitFor();
});

test('acceptance check 11: a pinch zooms up to 5x, and a double tap resets', async ({ page }) => {
  const spread = t => [-1, 1].map(side => [195 + side * (15 + 170 * t), 420]);
  await touch(page, spread);
  await touch(page, spread);
  await expect.poll(() => viewOf(page)).toMatchObject({ scale: 5 });

  // A busy machine can stretch two taps past the time that makes them a double tap.
  await expect(async () => {
    await page.touchscreen.tap(195, 420);
    await page.touchscreen.tap(195, 420);
    await expect.poll(() => viewOf(page), { timeout: 2000 }).toEqual({ scale: 1, x: 0, y: 0 });
  }).toPass();
  await touch(page, t => [[330 - 250 * t, 420]]);
  await expect(shown(page, '2 of 2')).toBeVisible();
});

test('the wheel zooms around the pointer, and a drag stops at the edge', async ({ page }) => {
  await page.mouse.move(295, 422);
  await page.mouse.wheel(0, -300);
  await expect.poll(() => viewOf(page)).toEqual({ scale: 2, x: -100, y: 0 });
  await page.mouse.move(10, 300);
  await page.mouse.down();
  await page.mouse.move(385, 600, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => viewOf(page)).toEqual({ scale: 2, x: 195, y: 24 });
});
