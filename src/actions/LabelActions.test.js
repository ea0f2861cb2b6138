import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { aLabel } from '../../test/support/records';
import { selectLabelCounts, selectLabels, selectPeople, selectPieces } from '../selectors';
import { LabelActions, PersonActions, RecordActions } from '.';

let app;
beforeEach(async () => {
  app = await startHeadlessApp();
  await app.put(
    aLabel('location', 'Box'),
    aLabel('location', 'Safe'),
    aPiece('A', { locationId: 'Box', giftFrom: 'Gran' }),
    aPiece('B', { locationId: 'Safe', giftFrom: 'Grandmother', status: 'given', givenTo: 'GRAN' })
  );
});
afterEach(() => app.close());

const locations = () =>
  app
    .select(selectLabels)
    .location.list.map(({ id, name }) => [name, app.select(selectLabelCounts).get(id)]);

test('creating a name that exists gives that label, and a bad name gives a problem', async () => {
  expect(await app.dispatch(LabelActions.create('location', ' SAFE '))).toEqual({ id: 'Safe' });
  const { problems } = await app.dispatch(LabelActions.create('location', 'x'.repeat(41)));
  expect(problems.name.problem).toBe('tooLong');
  expect(locations()).toHaveLength(2);
});

test('merged labels stay one through a rename, and Undo parts them', async () => {
  const merge = await app.dispatch(LabelActions.rename('location', 'Box', 'Safe'));
  expect(locations()).toEqual([['Safe', 2]]);
  const rename = await app.dispatch(LabelActions.rename('location', 'Safe', 'Vault'));
  expect(locations()).toEqual([['Vault', 2]]);

  await app.dispatch(RecordActions.undo(rename.changes));
  await app.dispatch(RecordActions.undo(merge.changes));
  expect(locations()).toEqual([
    ['Box', 1],
    ['Safe', 1],
  ]);
});

test('pieces survive their label, and a deleted built-in category stays deleted', async () => {
  await app.dispatch(LabelActions.remove('location', 'Box'));
  await app.dispatch(LabelActions.remove('category', 'built-in-anklets'));
  app = await app.relaunch();
  expect(locations()).toEqual([['Safe', 1]]);
  expect(app.select(selectPieces)).toHaveLength(2);
  expect(app.select(selectLabels).category.byFoldedName.has('anklets')).toBe(false);
});

test('a person is merged on both sides at once, with one Undo', async () => {
  const people = () =>
    [...app.select(selectPeople).values()].map(({ key, uses }) => [key, uses]).sort();
  const { changes } = await app.dispatch(PersonActions.rename('gran', 'Grandmother'));
  expect(people()).toEqual([['grandmother', 3]]);
  await app.dispatch(RecordActions.undo(changes));
  expect(people()).toEqual([
    ['gran', 2],
    ['grandmother', 1],
  ]);
});
