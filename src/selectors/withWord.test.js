import fc from 'fast-check';

import { aPiece } from '../../test/support/headlessApp';
import { aLabel, stateWith } from '../../test/support/records';
import { selectLabels } from './labels';
import { selectEntries } from './pieceEntries';
import { withWord } from './withWord';

test('finds exactly the pieces whose text or labels hold the word, in their order', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', '玉'), minLength: 1, maxLength: 3 });
  const piece = fc.record({
    name: word,
    locationId: fc.constantFrom('ab', 'bb', undefined),
    collectionId: fc.constantFrom('ba', undefined),
  });
  fc.assert(
    fc.property(fc.array(piece), word, (pieces, sought) => {
      const state = stateWith([
        ...[aLabel('location', 'ab'), aLabel('location', 'bb'), aLabel('collection', 'ba')],
        ...pieces.map((fields, at) => aPiece(`p${at}`, fields)),
      ]);
      const entries = selectEntries(state);
      const holds = ({ piece: { name, locationId, collectionId } }) =>
        [name, locationId, collectionId].some(text => text?.includes(sought));
      expect(withWord(entries, sought, selectLabels(state))).toEqual(entries.filter(holds));
    }),
    { seed: 6, numRuns: 300 }
  );
});
