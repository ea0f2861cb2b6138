import { selectSyncedFileNames } from '../../selectors';
import { LOCAL_KEYS, selectUncheckedFiles, uncheckedFilesNote } from '../../store';
import { DAY_MS } from '../../utilities';
import { createTransfers } from './transfers';

/** The limit in each direction. Records sync between two rounds, however many photos wait. */
const PHOTOS_PER_ROUND = 40;

/** The files in use that may be missing on one side. */
const namesToCheck = (state, isFullCheck) => {
  const unchecked = selectUncheckedFiles(state);
  if (isFullCheck || !unchecked) return selectSyncedFileNames(state);
  if (unchecked.length === 0) return unchecked;
  const inUse = new Set(selectSyncedFileNames(state));
  return unchecked.filter(name => inUse.has(name));
};

/** Adds to `done` the names that `move` succeeds with, up to the limit. Says if it left any. */
const moveSome = async (names, move, done) => {
  let count = 0;
  for (const name of names) {
    if (count === PHOTOS_PER_ROUND) return true;
    if (await move(name)) {
      done.add(name);
      count += 1;
    }
  }
  return false;
};

/** Each name is noted before its upload, which may leave a part of the file behind if it fails. */
const upload = async (names, transfers, { local, note }, done) => {
  if (names.length === 0) return false;
  const round = names.slice(0, PHOTOS_PER_ROUND);
  const begun = [...new Set([...(local(LOCAL_KEYS.syncUnfinishedPhotos) ?? []), ...round])];
  await note(() => ({ syncUnfinishedPhotos: begun }));
  try {
    await transfers.prepare();
    await moveSome(round, transfers.send, done);
  } finally {
    await note(() => ({ syncUnfinishedPhotos: begun.filter(name => !done.has(name)) }));
  }
  return names.length > round.length;
};

const runRound = async (names, guarded, { listing, mayUpload, onArrival }, done) => {
  const here = new Set(await guarded.photos.list());
  const hasAllToFetch = kept => names.every(name => here.has(name) || kept.has(name));
  const paths = await listing.read(guarded.cloud, guarded.stamp().now, hasAllToFetch);
  const transfers = createTransfers(guarded, paths, onArrival);
  const unfinished = new Set(guarded.local(LOCAL_KEYS.syncUnfinishedPhotos));

  const [toFetch, toSend, doubled] = [[], [], []];
  names.forEach(name => {
    if (!here.has(name)) {
      if (paths.has(name)) toFetch.push(name);
    } else if (!paths.has(name) || unfinished.has(name)) toSend.push(name);
    else if (paths.get(name).length > 1) doubled.push(name);
    else done.add(name);
  });

  // A full cloud must not stop downloads, nor a full phone uploads.
  const fetched = await moveSome(toFetch, transfers.fetch, done).then(
    hasMore => ({ hasMore }),
    error => ({ error })
  );
  const hasMoreToSend = mayUpload && (await upload(toSend, transfers, guarded, done));
  if (fetched.error) throw fetched.error;
  const hasMoreDoubled = await moveSome(doubled, transfers.keepLowest, done);
  return fetched.hasMore || hasMoreToSend || hasMoreDoubled;
};

/**
 * Copies photos and papers to whichever side lacks them, one round a call. It looks at those that
 * writes have newly named, and once a day at all, since another device may have removed one.
 * Resolves to how many are still `waiting`, and to `hasMore` if another round would move some now.
 */
export const exchangePhotos = async (guarded, options) => {
  const { now } = guarded.stamp();
  const checkedAt = guarded.local(LOCAL_KEYS.syncFilesCheckedAt);
  const isFullCheck = !(Math.abs(now - checkedAt) < DAY_MS);
  if (isFullCheck) options.listing.forget();
  const names = namesToCheck(guarded.getState(), isFullCheck);

  const done = new Set();
  const hasMore = names.length > 0 && (await runRound(names, guarded, options, done));
  await guarded.note(state => ({
    syncUncheckedFiles: uncheckedFilesNote(
      namesToCheck(state, isFullCheck).filter(name => !done.has(name))
    ),
    syncFilesCheckedAt: isFullCheck ? now : checkedAt,
  }));
  return { waiting: names.length - done.size, hasMore };
};
