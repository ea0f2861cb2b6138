import { ITEMS_PER_SLICE, letScreenDraw, mapInSlices } from './timing';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 0],
  [10, 3],
  [30, 9],
])('ten slices of %i ms each let the screen draw %i times', async (sliceMs, pauses) => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  await letScreenDraw();
  const startTimer = jest.spyOn(global, 'setTimeout');
  const items = Array.from({ length: 10 * ITEMS_PER_SLICE }, (_, at) => at);

  const mapped = await mapInSlices(items, slice => {
    now += sliceMs;
    return slice;
  });
  expect(mapped).toEqual(items);
  expect(startTimer).toHaveBeenCalledTimes(pauses);
});
