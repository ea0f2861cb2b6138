/**
 * Runs in the page before the app, and keeps a notice up until a test closes it or another takes its
 * place. On a slow machine it would otherwise go before the test has read or tapped it.
 */
exports.holdNotices = () => {
  const SHORTEST_NOTICE_MS = 3000;
  const HOUR_MS = 3_600_000;
  const holding =
    start =>
    (work, delay, ...args) =>
      start(work, delay >= SHORTEST_NOTICE_MS ? HOUR_MS : delay, ...args);

  // Playwright's clock replaces `setTimeout` later, and its timers must be held too.
  let current = holding(window.setTimeout);
  Object.defineProperty(window, 'setTimeout', {
    configurable: true,
    get: () => current,
    set: replacement => {
      current = holding(replacement);
    },
  });
};
