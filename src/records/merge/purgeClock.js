import { LONGEST_TRUSTED_STEP_MS } from '../../utilities';
import { TOMBSTONE_MS } from './stamps';

// With the stamp, so that a record that is brought back and deleted again waits anew.
const keyOf = ({ type, id, updatedAt }) => `${type}/${id}/${updatedAt}`;

/**
 * Moves the purge's clock, `{ checkedAt, waited }`, on to `now`. Each tombstone's wait is added up
 * on this device from check to check, so no stamp or wrong date can shorten it. A tombstone has
 * `expired` only once two checks in a row agree, so a clock that is put right undoes its own step.
 */
export const countWaiting = (clock, tombstones, now) => {
  const step = now - (clock?.checkedAt ?? now);
  const passed = Math.abs(step) > LONGEST_TRUSTED_STEP_MS ? 0 : step;
  const waited = {};
  const expired = [];
  tombstones.forEach(tombstone => {
    const before = clock?.waited[keyOf(tombstone)];
    const after =
      before === undefined
        ? Math.min(passed, Math.max(0, now - tombstone.updatedAt))
        : before + passed;
    if (before >= TOMBSTONE_MS && after >= TOMBSTONE_MS) expired.push(tombstone);
    else waited[keyOf(tombstone)] = after;
  });
  return { clock: { checkedAt: now, waited }, expired };
};
