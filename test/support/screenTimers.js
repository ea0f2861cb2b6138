// Lets a screen test move the app's timers forward, so that it never waits for them in real time.
const { clearTimeout: clearRealTimeout, setTimeout: setRealTimeout } = global;

// A timer this long, such as the one that hides a notice, runs only when a test moves time past it.
// Otherwise a slow machine would reach it in the middle of a test.
const HELD_FROM_MS = 2000;
const NEVER_MS = 2 ** 31 - 1;

const pending = new Map();
let now = 0;

global.clearTimeout = timer => {
  pending.delete(timer);
  clearRealTimeout(timer);
};

global.setTimeout = (work, delay, ...args) => {
  const run = () => {
    clearTimeout(timer);
    work(...args);
  };
  const timer =
    delay >= HELD_FROM_MS ? setRealTimeout(run, NEVER_MS).unref() : setRealTimeout(run, delay);
  pending.set(timer, { run, dueAt: now + (delay || 0) });
  return timer;
};

const finishPromises = () =>
  new Promise(resolve => {
    setImmediate(resolve);
  });

/** Runs the timers that fall due, a millisecond at a time, with the promises that each starts. */
export const advanceTimers = async milliseconds => {
  const end = now + milliseconds;
  while (now < end) {
    await finishPromises();
    now += 1;
    for (const [timer, { run, dueAt }] of [...pending]) {
      if (dueAt <= now && pending.has(timer)) run();
    }
  }
  await finishPromises();
};
