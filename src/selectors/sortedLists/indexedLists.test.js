import fc from 'fast-check';

import { groupInto } from '../../utilities';
import { indexBy, withItemsChanged } from './indexedLists';

const byRank = (a, b) => a.rank - b.rank || a.id - b.id;
const item = fc.record({
  id: fc.nat(30),
  rank: fc.nat(5),
  color: fc.constantFrom('red', 'green', '', undefined),
  isGone: fc.boolean(),
});
const changes = fc.uniqueArray(item, { selector: ({ id }) => id });

test('an index kept up through changes equals one built anew, and leaves the old ones alone', () => {
  fc.assert(
    fc.property(fc.array(changes), history => {
      const versions = [[]];
      indexBy(versions[0], 'color');
      history.forEach(changed => {
        const list = versions.at(-1);
        const removed = list.filter(({ id }) => changed.some(other => other.id === id));
        const added = changed.filter(({ isGone }) => !isGone);
        const next = withItemsChanged(list, removed, added, byRank);
        expect(next).toEqual(
          [...list.filter(kept => !removed.includes(kept)), ...added].sort(byRank)
        );
        versions.push(next);
      });
      versions.forEach(list =>
        expect(indexBy(list, 'color')).toEqual(groupInto(list, ({ color }) => color))
      );
    }),
    { seed: 8 }
  );
});
