/**
 * Whether an npm script or CI started the tests. Those wait long for a result, so that a busy
 * machine fails nothing. A file that is run by hand gives up sooner, as someone is waiting for it.
 */
exports.isWholeRun = Boolean(process.env.CI) || /^test/.test(process.env.npm_lifecycle_event ?? '');
