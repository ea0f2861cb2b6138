import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { selectEntries, selectPieces } from '../selectors';
import { storeBatch } from './storeBatch';

// More than the store takes in one step.
const COUNT = 2100;
const pieces = Array.from({ length: COUNT }, (_, at) => aPiece(`piece-${at}`));

test('a large batch is never seen in part', async () => {
  const app = await startHeadlessApp();
  await app.put(aPiece('piece-7', { notes: 'Earlier' }), aPiece('other'));
  const counts = new Set();
  app.store.subscribe(() => counts.add(app.select(selectEntries).length));

  await app.put(...pieces.map(piece => ({ ...piece, notes: 'Later' })));
  expect([...counts]).toEqual([COUNT + 1]);
  expect(app.find('jewelry', 'piece-7').notes).toBe('Later');
});

test('a large collection opens with a piece that the list cannot read', async () => {
  const app = await startHeadlessApp();
  await app.put(...pieces);
  const malformed = { ...app.find('jewelry', 'piece-7'), purchaseDate: 2020 };
  await app.dispatch(storeBatch({ records: [malformed] }, { isRepair: true }));

  expect((await app.relaunch()).select(selectPieces)).toHaveLength(COUNT);
});
