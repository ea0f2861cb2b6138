/**
 * Sends the named methods of each `[object, names]` through `onCall({ name, args, proceed })`,
 * except where one calls another. Returns a function that puts them back.
 */
export const interceptCalls = (targets, onCall) => {
  let isInside = false;
  const restorers = targets.flatMap(([object, names]) =>
    names.map(name => {
      const original = object[name];
      const intercepted = (...args) => {
        if (isInside) return original(...args);
        isInside = true;
        try {
          return onCall({ name, args, proceed: (withArgs = args) => original(...withArgs) });
        } finally {
          isInside = false;
        }
      };
      Object.assign(object, { [name]: intercepted });
      return () => Object.assign(object, { [name]: original });
    })
  );
  return () => restorers.forEach(restore => restore());
};

/** Every call by which SQLite changes its file, its journal or its log. */
export const SQLITE_WRITES = ['writeSync', 'fsyncSync', 'ftruncateSync', 'unlinkSync'];

/** A wait for the disk at each COMMIT, and so small a cache that pages spill to it sooner. */
export const SPILLING = ['PRAGMA synchronous = FULL', 'PRAGMA cache_size = 2'];
