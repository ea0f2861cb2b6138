import { CURRENCY_SETTING_ID, recordKeyOf } from '../../records';
import { selectCurrency } from '../../selectors';
import { LOCAL_KEYS } from '../../store';
import { DAY_MS } from '../../utilities';
import { writerOf } from '../stateFile';
import { mergeStateFile } from './mergeStateFile';

const HOUR_MS = DAY_MS / 24;
const LASTING_PROBLEMS = ['damaged', 'newer'];

/**
 * The names of the cloud files that are already merged, `whole` or `partial`, and the `unusable`
 * ones as `{ name, problem, readAt }`. After an update of the app all are read again, as the new
 * version may understand what the old one did not.
 */
const cursorOf = ({ local }, appVersion) => {
  const cursor = local(LOCAL_KEYS.syncCursor);
  const stored = cursor?.appVersion === appVersion ? cursor : {};
  return { appVersion, whole: [], partial: [], unusable: [], ...stored };
};

/** A file that has been unusable for an hour is tried only once a day, as it may be large. */
const restingFiles = (cursor, now, firstSeen = {}) =>
  cursor.unusable.filter(
    ({ name, readAt }) => readAt - firstSeen[name] >= HOUR_MS && Math.abs(now - readAt) < DAY_MS
  );

const withNewer = (items, newer, keyOf) => {
  const keys = new Set(newer.map(keyOf));
  return items.filter(item => !keys.has(keyOf(item))).concat(newer);
};

const joinFiles = (large, small) => ({
  names: [large.name, small.name],
  records: withNewer(large.records, small.records, recordKeyOf),
  conflicts: withNewer(large.conflicts, small.conflicts, ({ id }) => id),
  settledIds: large.settledIds.concat(small.settledIds),
  isPartial: large.isPartial || small.isPartial,
});

/**
 * Joins each large file with its small one. A value that its own device has since replaced then
 * leaves no conflict copy, and a question about the currency counts all of that device's amounts.
 */
const inMergeUnits = files => {
  const units = files
    .filter(file => !file.continues)
    .map(large => {
      const small = files.find(file => file.continues === large.name);
      return small ? joinFiles(large, small) : { ...large, names: [large.name] };
    });
  const others = files.filter(({ name }) => !units.some(({ names }) => names.includes(name)));
  return units.concat(others.map(small => ({ ...small, names: [small.name] })));
};

/** A small file alone has too few of its device's amounts to decide between two currencies. */
const needsLargeFile = (unit, unread, state) =>
  unread.some(({ name }) => name === unit.continues) &&
  unit.records.some(
    ({ type, id, currency }) =>
      type === 'setting' && id === CURRENCY_SETTING_ID && currency !== selectCurrency(state)
  );

/**
 * Merges the cloud's new state files. One that cannot be read or stored holds up nothing else.
 * Resolves to the `cursor`, the `unread` files with their problems, any
 * `currencyClash`, and whether the cloud `hasNewFiles`.
 */
export const receiveState = async (service, guarded, appVersion) => {
  const { now, deviceId } = guarded.stamp();
  const before = cursorOf(guarded, appVersion);
  const resting = restingFiles(before, now, guarded.local(LOCAL_KEYS.syncUnchangedSince));
  const { marker, names, files, ...pulled } = await service.pull(
    [...before.whole, ...before.partial],
    resting.map(({ name }) => name)
  );
  await guarded.note(() => ({ syncMarker: marker }));

  const isListed = name => names.includes(name);
  const [whole, partial] = [before.whole.filter(isListed), before.partial.filter(isListed)];
  const unread = pulled.unread
    .map(file => ({ ...file, readAt: now }))
    .concat(resting.filter(({ name }) => isListed(name)));
  let currencyClash;
  for (const unit of inMergeUnits(files)) {
    if (!needsLargeFile(unit, unread, guarded.getState())) {
      const { clash, error } = await mergeStateFile(unit, guarded).catch(failure => ({
        error: failure,
      }));
      // A file in another currency waits, and is read again once the user has chosen one.
      if (clash) currencyClash ??= clash;
      else if (error) unread.push(...unit.names.map(name => ({ name, problem: 'failed', error })));
      else (unit.isPartial ? partial : whole).push(...unit.names);
    }
  }

  const unusable = unread.filter(({ problem }) => LASTING_PROBLEMS.includes(problem));
  const cursor = { ...before, whole, partial, unusable };
  await guarded.note(() => ({ syncCursor: cursor }));
  // A damaged file of this device is a failed upload, which the push replaces.
  const isOwnFailure = ({ name, problem }) => problem === 'damaged' && writerOf(name) === deviceId;
  return {
    cursor,
    unread: unread.filter(file => !isOwnFailure(file)),
    currencyClash,
    hasNewFiles: files.length > 0,
  };
};
