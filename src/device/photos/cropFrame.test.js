import fc from 'fast-check';

import { dragFrame } from './cropFrame';

const EDGES = [
  ['top', 'left'],
  ['bottom', 'right'],
  ['top', 'right'],
  ['top', 'left', 'bottom', 'right'],
];
const distance = fc.double({ min: -2, max: 2, noNaN: true });

test('no drags take the frame off the picture or close it', () => {
  const drags = fc.array(fc.tuple(fc.constantFrom(...EDGES), fc.tuple(distance, distance)));
  const staysOpen = steps => {
    const start = { left: 0.1, top: 0.1, right: 0.9, bottom: 0.9 };
    const { left, top, right, bottom } = steps.reduce(
      (frame, step) => dragFrame(frame, ...step),
      start
    );
    return (
      Math.min(left, top, 1 - right, 1 - bottom) > -1e-9 &&
      Math.min(right - left, bottom - top) > 0.07
    );
  };
  fc.assert(fc.property(drags, staysOpen), { seed: 1 });
});

test('the whole frame keeps its size against an edge', () => {
  const frame = { left: 0.25, top: 0, right: 0.75, bottom: 0.5 };
  expect(dragFrame(frame, EDGES[3], [1, -1])).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});
