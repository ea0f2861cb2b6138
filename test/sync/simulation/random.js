import { createHash } from 'node:crypto';

export const createRandom = seed => {
  let draws = 0;
  const next = () => {
    draws += 1;
    return createHash('sha256').update(`${seed}/${draws}`).digest();
  };
  const below = limit => next().readUInt32BE() % limit;
  return {
    below,
    chance: odds => below(1000) < odds * 1000,
    pick: items => (items.length > 0 ? items[below(items.length)] : undefined),
    id: () => next().toString('hex', 0, 8),
  };
};
