import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { aLabel, formOver } from '../../test/support/records';
import { selectLabels, selectPeople, selectPieces, selectPiecesWithLabel } from '../selectors';
import { JewelryActions, LabelActions, PersonActions, RecordActions } from '.';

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
    .location.list.map(({ id, name }) => [
      name,
      app.select(selectPiecesWithLabel, 'location', id).length,
    ]);

test('creating a name that exists gives that label, and a bad name gives a problem', async () => {
  expect(await app.dispatch(LabelActions.create('location', ' SAFE '))).toEqual({ id: 'Safe' });
  const { problems } = await app.dispatch(LabelActions.create('location', 'x'.repeat(41)));
  expect(problems.name.problem).toBe('tooLong');
  expect(locations()).toHaveLength(2);
});

test('merged labels stay one through a rename, and Undo parts them', async () => {
  const merge = await app.dispatch(LabelActions.rename('location', 'Box', 'Safe'));
  expect(locations()).toEqual([['Safe', 2]]);
  await app.dispatch(RecordActions.undo(merge.changes));
  expect(locations()).toEqual([
    ['Box', 1],
    ['Safe', 1],
  ]);

  await app.dispatch(LabelActions.rename('location', 'Box', 'Safe'));
  await app.dispatch(LabelActions.rename('location', 'Safe', 'Vault'));
  expect(locations()).toEqual([['Vault', 2]]);
});

test('pieces survive their label, and a deleted built-in category stays deleted', async () => {
  await app.dispatch(LabelActions.remove('location', 'Box'));
  await app.dispatch(LabelActions.remove('category', 'built-in-anklets'));
  app = await app.relaunch();
  expect(locations()).toEqual([['Safe', 1]]);
  expect(app.select(selectPieces)).toHaveLength(2);
  expect(app.select(selectLabels).category.byFoldedName.has('anklets')).toBe(false);
});

test('deleting a label clears it from pieces in Recently deleted too, and Undo gives it back', async () => {
  await app.dispatch(RecordActions.remove('jewelry', 'A'));
  expect(locations()[0]).toEqual(['Box', 1]);
  const changes = await app.dispatch(LabelActions.remove('location', 'Box'));
  expect(app.find('jewelry', 'A').locationId).toBeUndefined();
  await app.dispatch(RecordActions.undo(changes));
  expect(locations()[0]).toEqual(['Box', 1]);
});

test('a label typed into a form exists only once the form is saved', async () => {
  const { value } = app.dispatch(LabelActions.propose('location', ' Bank  box'));
  expect([value, locations().length]).toEqual([{ name: 'Bank box' }, 2]);
  expect(app.dispatch(LabelActions.propose('location', 'SAFE'))).toEqual({ value: 'Safe' });

  const save = id => JewelryActions.save(formOver(app.find('jewelry', id), { locationId: value }));
  const { changes } = await app.dispatch(save('A'));
  await app.dispatch(save('B'));
  expect(locations()[0]).toEqual(['Bank box', 2]);
  await app.dispatch(RecordActions.undo(changes));
  expect(locations()[0]).toEqual(['Bank box', 1]);
});

test('a label that was deleted under an open form returns when the form names it', async () => {
  const form = formOver(app.find('jewelry', 'B'), { locationId: 'Box' });
  await app.dispatch(LabelActions.remove('location', 'Box'));
  await app.dispatch(JewelryActions.save(form));
  expect(locations()[0]).toEqual(['Box', 1]);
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
