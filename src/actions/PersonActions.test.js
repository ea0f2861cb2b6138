import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { aLook } from '../../test/support/records';
import { splitName } from '../records';
import { countMentions, GIFT_SIDES, selectPeople, selectPerson, selectRecord } from '../selectors';
import { PersonActions } from './PersonActions';
import { RecordActions } from './RecordActions';

let app;
beforeEach(async () => {
  app = await startHeadlessApp();
});
afterEach(() => app.close());

const piece = id => app.select(state => selectRecord(state, 'jewelry', id));
const look = id => app.select(state => selectRecord(state, 'look', id));

test('a rename reaches every field that names the person, in any spelling, with one Undo', async () => {
  await app.put(
    aPiece('a', { giftFrom: 'Mémé', meantFor: 'meme' }),
    aPiece('b', { giftFrom: 'Uncle', otherGivers: ['MEME'], status: 'sold', soldTo: 'Mémé' }),
    aPiece('c', { status: 'given', givenTo: 'Mémé', notes: 'Mémé' }),
    aPiece('d', { stays: [{ id: 's', reason: 'lent', withWhom: 'Mémé' }] }),
    aPiece('binned', { giftFrom: 'Mémé', deleted: true }),
    { ...aLook('lunch', '2026-01-01', []), people: ['Zoe', 'Mémé'] }
  );
  const mentions = key => Object.fromEntries(app.select(state => countMentions(state, key)));
  const all = { giftFrom: 2, meantFor: 1, soldTo: 1, givenTo: 1, stays: 1, deleted: 1, people: 1 };
  expect(mentions('meme')).toEqual(all);

  const { changes } = await app.dispatch(PersonActions.rename('meme', '  Nana '));
  expect([mentions('meme'), mentions('nana')]).toEqual([{}, all]);
  expect(piece('b')).toMatchObject({ giftFrom: 'Uncle', otherGivers: ['Nana'], soldTo: 'Nana' });
  expect(piece('c').notes).toBe('Mémé');
  expect(piece('binned')).toMatchObject({ giftFrom: 'Nana', deleted: true });
  expect(look('lunch').people).toEqual(['Zoe', 'Nana']);

  await app.dispatch(RecordActions.undo(changes));
  expect(mentions('meme')).toEqual(all);
});

test('a piece restored after its giver was renamed makes no second person', async () => {
  await app.put(
    aPiece('a', { giftFrom: 'Gran' }),
    aPiece('b', { giftFrom: 'Gran', deleted: true })
  );
  await app.dispatch(PersonActions.rename('gran', 'Nana'));
  await app.put({ ...piece('b'), deleted: false });
  expect([...app.select(selectPeople).values()]).toEqual([{ key: 'nana', name: 'Nana', uses: 2 }]);
});

test('a merge names nobody twice', async () => {
  await app.put(aPiece('a', { giftFrom: 'Gran', otherGivers: ['Nana'] }), {
    ...aLook('lunch', '2026-01-01', []),
    people: ['Nana', 'Gran'],
  });
  await app.dispatch(PersonActions.rename('gran', 'Nana'));
  expect([piece('a').giftFrom, piece('a').otherGivers]).toEqual(['Nana', undefined]);
  expect(look('lunch').people).toEqual(['Nana']);
});

test('a split gives each person every gift, which still counts once', async () => {
  const both = 'Aunt and Uncle';
  await app.put(
    aPiece('a', { giftFrom: both }),
    aPiece('b', { giftFrom: 'Uncle', otherGivers: [both, 'Niece'] }),
    aPiece('c', { status: 'given', givenTo: both }),
    aPiece('binned', { giftFrom: both, deleted: true }),
    { ...aLook('lunch', '2026-01-01', []), people: [both] }
  );
  await app.dispatch(PersonActions.split('aunt and uncle', splitName(both)));
  expect(piece('a')).toMatchObject({ giftFrom: 'Aunt', otherGivers: ['Uncle'] });
  expect(piece('b')).toMatchObject({ giftFrom: 'Uncle', otherGivers: ['Aunt', 'Niece'] });
  expect(piece('binned').otherGivers).toEqual(['Uncle']);
  expect(look('lunch').people).toEqual(['Aunt', 'Uncle']);
  expect(piece('c').givenTo).toBe(both);
  expect(app.select(GIFT_SIDES.received)).toHaveLength(2);
});

test.each([
  ['Mum & Dad', ['Mum', 'Dad']],
  ['Ann, Bea, and Cy', ['Ann', 'Bea', 'Cy']],
  ['Sandra Anderson', ['Sandra Anderson']],
])('%s may stand for %j', (name, names) => expect(splitName(name)).toEqual(names));

test('a name of spaces is refused, and someone known only from a look is a person', async () => {
  await app.put({ ...aLook('lunch', '2026-01-01', []), people: ['Zoé'] });
  expect(await app.dispatch(PersonActions.rename('zoe', '  '))).toEqual({
    problems: { name: { problem: 'nameRequired' } },
  });
  expect(app.select(state => selectPerson(state, 'zoe')).name).toBe('Zoé');
});

test('"Meant for" is set on the owned pieces of a selection, which stay owned', async () => {
  await app.put(aPiece('a'), aPiece('b'), aPiece('sold', { status: 'sold' }));
  await app.dispatch(PersonActions.setMeantFor(['a', 'b', 'sold'], 'Niece'));
  expect(piece('a')).toMatchObject({ meantFor: 'Niece', status: 'owned' });
  expect(piece('sold').meantFor).toBeUndefined();
  await app.dispatch(PersonActions.setMeantFor(['a'], ''));
  expect(app.select(GIFT_SIDES.meant).map(gift => gift.piece.id)).toEqual(['b']);
});
