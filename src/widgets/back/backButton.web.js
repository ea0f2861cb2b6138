const listeners = new Set();

// One extra history entry turns the browser's Back into an event. No record ever enters the address.
const isArmed = () => window.history.state?.isBackStop;
const arm = () => isArmed() || window.history.pushState({ isBackStop: true }, '');
const leaveApp = () => window.history.go(isArmed() ? -2 : -1);

// Browsers skip an entry that a page adds before anyone has touched it.
window.addEventListener('click', arm, { capture: true });
window.addEventListener('popstate', () => {
  if (isArmed()) return;
  arm();
  if (![...listeners].reverse().some(listener => listener())) leaveApp();
});

/** The browser's Back, behaving as Android's does. */
export const backButton = {
  listen: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  leaveApp,
};
