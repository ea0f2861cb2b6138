import { DAY_MS } from '../../utilities';
import { deletionStampOf, latestStampOf, recordKeyOf, TOMBSTONE_MS } from './stamps';

const stampOf = tombstone => deletionStampOf(tombstone) ?? latestStampOf(tombstone);

// The key includes the stamp, so a record that is deleted a second time waits its full time again.
const keyOf = tombstone => `${recordKeyOf(tombstone)}/${stampOf(tombstone)[0]}`;

/**
 * The time up to which waits are counted, which is the latest that any check has seen. A clock that
 * is set back and then corrected thus adds nothing. An earlier time is believed only once the clock
 * has kept to it for 30 days.
 */
const readClock = ({ checkedAt, behindSince }, now) => {
  if (now >= checkedAt) return { checkedAt: now };
  const since = Math.min(behindSince ?? now, now);
  return now - since >= TOMBSTONE_MS ? { checkedAt: now } : { checkedAt, behindSince: since };
};

/**
 * Counts each deleted record's wait on this device, as another device's stamp may come from a wrong
 * clock. A record has `expired` when two checks, at least a day apart, and all between them find its
 * 30 days over. So a clock that is wrong for some hours erases nothing.
 *
 * `clock` is what the last call gave: how long each record had `waited` at `checkedAt`, and since
 * when some have been due.
 */
export const countWaiting = (clock, tombstones, { now, deviceId }) => {
  const last = clock ?? { checkedAt: now, waited: {} };
  const reading = readClock(last, now);
  const passed = reading.checkedAt - last.checkedAt;
  const waitOf = tombstone => {
    const before = last.waited[keyOf(tombstone)];
    if (before !== undefined) return before + passed;
    // A deletion made here since the last check says by its stamp when it was stored.
    const [deletedAt, deletedBy] = stampOf(tombstone);
    return deletedBy === deviceId ? Math.min(passed, now - deletedAt) : 0;
  };

  const [waited, dueSince, expired] = [{}, {}, []];
  tombstones.forEach(tombstone => {
    const key = keyOf(tombstone);
    const wait = Math.max(0, waitOf(tombstone));
    const isDue = wait - (reading.checkedAt - now) >= TOMBSTONE_MS;
    const since = Math.min(last.dueSince?.[key] ?? now, now);
    if (isDue && now - since >= DAY_MS) expired.push(tombstone);
    else {
      waited[key] = wait;
      if (isDue) dueSince[key] = since;
    }
  });
  return { clock: { ...reading, waited, dueSince }, expired };
};
