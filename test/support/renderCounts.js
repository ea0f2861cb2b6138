import { screen } from '@testing-library/react-native';

// These are React's own marks on a fiber, which its developer tools read in the same way.
const COMPONENT_TAGS = new Set([0, 1, 11, 15]);
const PERFORMED_WORK = 1;

const countIn = fiber => {
  const { alternate: before, tag, flags } = fiber;
  // eslint-disable-next-line no-bitwise -- The flags are bits.
  let count = COMPONENT_TAGS.has(tag) && (!before || flags & PERFORMED_WORK) ? 1 : 0;
  if (fiber.child === before?.child) return count;
  for (let { child } = fiber; child; child = child.sibling) count += countIn(child);
  return count;
};

/** How many times a component renders while `work` runs, those of libraries included. */
export const countRenders = async work => {
  let top = screen.UNSAFE_root._fiber;
  while (top.return) top = top.return;
  const { stateNode: tree } = top;
  let { current } = tree;
  let count = 0;
  // React sets `current` once for each commit.
  Object.defineProperty(tree, 'current', {
    configurable: true,
    get: () => current,
    set: committed => {
      current = committed;
      count += countIn(committed);
    },
  });
  await work();
  Object.defineProperty(tree, 'current', { value: current, writable: true });
  return count;
};
