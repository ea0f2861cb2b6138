// Lists that are kept sorted and indexed through saves. Nothing outside may alter what they return.
export { indexBy } from './indexedLists';
export { keepSorted } from './keepSorted';
export { createWordIndex } from './wordIndex';
