import { inChunks } from './collections';

export const ITEMS_PER_SLICE = 200;
// With the slice that passes it, a task stays under the 50 ms at which a touch feels late.
const WORK_BETWEEN_FRAMES_MS = 24;

let lastDrawnAt = 0;

export const wait = milliseconds =>
  new Promise(resolve => {
    setTimeout(resolve, milliseconds);
  });

/** Lets the screen draw and answer touches between two slices of long work. */
export const letScreenDraw = async () => {
  await wait(0);
  lastDrawnAt = globalThis.performance.now();
};

/** Pauses by the clock, so that a slow phone stays alive and a quick one does not wait for nothing. */
export const letScreenDrawIfDue = () =>
  globalThis.performance.now() - lastDrawnAt > WORK_BETWEEN_FRAMES_MS && letScreenDraw();

/** Hands `items` to `act` in short slices, between which the screen may draw. */
export const forEachSlice = async (items, act) => {
  for (const [at, slice] of inChunks(items, ITEMS_PER_SLICE).entries()) {
    if (at > 0) await letScreenDrawIfDue();
    act(slice);
  }
};

/** Joins the lists that `mapSlice` gives for each slice of `items`. */
export const mapInSlices = async (items, mapSlice) => {
  const results = [];
  await forEachSlice(items, slice => results.push(mapSlice(slice)));
  return [].concat(...results);
};

/** Returns a function that runs the work given to it one at a time, in order. */
export const createQueue = () => {
  let last = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};
