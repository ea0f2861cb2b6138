export { indexBy } from './sortedLists';
