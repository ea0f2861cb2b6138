import { AT_REST, holdWithin, zoomAround } from './zoomGeometry';

// A 2:1 picture on a square stage is drawn 400 by 200.
const FRAME = { width: 400, height: 400, ratio: 2 };

test('zooming keeps what is under the fingers in place', () => {
  expect(zoomAround(AT_REST, 4, { x: 300, y: 250 }, FRAME)).toEqual({ scale: 4, x: -300, y: -150 });
});

test('zoom stays between 1x and 5x, and at 1x the picture is centred', () => {
  const closest = zoomAround(AT_REST, 9, { x: 0, y: 200 }, FRAME);
  expect(closest.scale).toBe(5);
  expect(zoomAround(closest, 0.2, { x: 400, y: 0 }, FRAME)).toEqual(AT_REST);
});

test('a pan stops at the edge of the picture, not of the stage', () => {
  expect(holdWithin({ scale: 2, x: 999, y: 999 }, FRAME)).toEqual({ scale: 2, x: 200, y: 0 });
});
