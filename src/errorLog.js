import { createQueue, isOutOfSpace, UserError } from './utilities';

const FLAG = 'errorLog';
const MOST_ENTRIES = 40;
const MOST_FRAMES = 8;

// A message may quote what the user typed, so only these phrases are copied from it.
const KNOWN_PHRASES =
  /disk image is malformed|not a database|disk I\/O error|database is locked|Network request failed|is not a function|of (undefined|null)|Invalid time value|Maximum (call stack|update depth)|out of (bounds|memory)/i;
const CONSTANT = /^(\d{1,6}|[A-Z][A-Z\d_]{2,40})$/;
const CLASS_NAME = /^[A-Za-z]{0,40}(Error|Exception)$/;
const FRAME = /^(?:\s*at (?:async |new )?(?:([\w$.<>]+) )?|([\w$.<>/]*)@).*?([\w.-]+:\d+:\d+)\)?$/;

const matching = (pattern, value) => pattern.exec(value ?? '')?.[0];

/** Function names and places in the bundle, from the part of a stack below the message. */
const framesOf = ({ stack, message }) =>
  (message ? String(stack).split(message).pop() : String(stack))
    .split('\n')
    .map(line => FRAME.exec(line))
    .filter(Boolean)
    .slice(0, MOST_FRAMES)
    .map(([, name, otherName, place]) => `  ${name ?? otherName ?? ''} ${place}`);

const linesOf = error => [
  [
    error instanceof UserError ? error.key : (matching(CLASS_NAME, error?.name) ?? 'Error'),
    matching(CONSTANT, error?.code),
    isOutOfSpace(error) ? 'out of space' : matching(KNOWN_PHRASES, error?.message),
  ]
    .filter(Boolean)
    .join(', '),
  ...framesOf(error ?? {}),
];

/**
 * The last few errors, kept beside the database so that it works when that does not. An entry has
 * the error's kind and its place in the code, never its message or values. `add` never rejects.
 */
export const createErrorLog = device => {
  const inTurn = createQueue();
  const readEntries = async () => (await device.flags.read(FLAG).catch(() => null)) ?? [];
  const listeners = new Set();
  let lastError;

  const append = async (place, error) => {
    const text = [place, ...linesOf(error), ...(error?.cause ? linesOf(error.cause) : [])];
    const entry = { at: device.now(), version: device.appVersion, text: text.join('\n') };
    // A failure that repeats, such as syncing offline, must not push the others out.
    const others = (await readEntries()).filter(other => other.text !== entry.text);
    await device.flags.write(FLAG, [...others, entry].slice(-MOST_ENTRIES));
    listeners.forEach(listener => listener(true));
  };

  return {
    add: async (place, error) => {
      // An action that fails inside another fails both.
      if (error === lastError) return;
      lastError = error;
      await inTurn(() => append(place, error)).catch(() => {});
    },
    watch: listener => {
      listeners.add(listener);
      inTurn(readEntries).then(
        ({ length }) => length > 0 && listeners.has(listener) && listener(true)
      );
      return () => listeners.delete(listener);
    },
    read: async () =>
      (await inTurn(readEntries))
        .map(({ at, version, text }) => `${new Date(at).toISOString()} ${version} ${text}`)
        .join('\n\n'),
  };
};

/** Redux middleware that logs each action that rejects. Its caller still gets the rejection. */
export const logFailedActions = errorLog => () => next => action => {
  const result = next(action);
  result?.catch?.(error => errorLog.add('action', error));
  return result;
};
