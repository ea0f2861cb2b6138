export { keepSorted } from './sortedLists';
