// Behind a paused activity Android runs no timer, and iOS suspends the app, unless it has asked for time.
const { state } = require('./state');

const isFrozen = () => state.appState === 'background' && state.backgroundTasks.size === 0;

const thawTimers = () => state.frozenTimers.splice(0).forEach(run => run());

/** Holds the timers that are set from now on for as long as the phone would. */
const freezeTimers = () => {
  state.restoreTimers();
  const { setTimeout: original } = global;
  const freezing = new Proxy(original, {
    apply: (set, self, [work, delay, ...args]) =>
      set(() => (isFrozen() ? state.frozenTimers.push(() => work(...args)) : work(...args)), delay),
  });
  global.setTimeout = freezing;
  state.restoreTimers = () => {
    if (global.setTimeout === freezing) global.setTimeout = original;
  };
};

module.exports = { freezeTimers, thawTimers };
