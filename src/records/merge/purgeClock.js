import { LONGEST_TRUSTED_STEP_MS } from '../../utilities';
import { TOMBSTONE_MS } from './stamps';

// The key includes the stamp, so a record that is deleted a second time waits its full time again.
const keyOf = ({ type, id, updatedAt }) => `${type}/${id}/${updatedAt}`;

/**
 * Adds the time since the last check to each deleted record's wait. `clock` is `{ checkedAt, waited }`.
 * The wait is counted on this device, as another device's stamp may come from a wrong clock. A record
 * has `expired` only when two checks in a row find its wait over, in case this clock was wrong for one.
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
