export const wait = milliseconds =>
  new Promise(resolve => {
    setTimeout(resolve, milliseconds);
  });

/** Lets the screen draw and answer touches between two slices of long work. */
export const letScreenDraw = () => wait(0);

/** Returns a function that runs the work given to it one at a time, in order. */
export const createQueue = () => {
  let last = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};
