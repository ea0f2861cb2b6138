/** A seeded xorshift generator, which is far cheaper than hashing for each draw. */
export const createRandom = seed => {
  let state = Math.imul(seed + 1, 2654435761) || 1;
  /* eslint-disable no-bitwise -- The generator is defined by its shifts. */
  const next = () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 0;
  };
  /* eslint-enable no-bitwise */
  const below = limit => Math.floor((next() / 2 ** 32) * limit);
  const hex = () => next().toString(16).padStart(8, '0');
  return {
    below,
    chance: odds => below(1000) < odds * 1000,
    pick: items => (items.length > 0 ? items[below(items.length)] : undefined),
    /** Shaped like a UUID, as the importer trusts only such ids. */
    id: () => `${hex()}-0000-4000-8000-0000${hex()}`,
  };
};
