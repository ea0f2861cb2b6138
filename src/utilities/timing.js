import { inChunks } from './collections';

const ITEMS_PER_SLICE = 250;

export const wait = milliseconds =>
  new Promise(resolve => {
    setTimeout(resolve, milliseconds);
  });

/** Lets the screen draw and answer touches between two slices of long work. */
export const letScreenDraw = () => wait(0);

/** Joins the lists that `mapSlice` gives for short slices of `items`, and draws between slices. */
export const mapInSlices = async (items, mapSlice, sliceLength = ITEMS_PER_SLICE) => {
  const results = [];
  for (const slice of inChunks(items, sliceLength)) {
    if (results.length > 0) await letScreenDraw();
    results.push(mapSlice(slice));
  }
  return results.flat();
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
