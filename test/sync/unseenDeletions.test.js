import {
  ConflictActions,
  DeletedActions,
  JewelryActions,
  LabelActions,
  PersonActions,
  RecordActions,
} from '../../src/actions';
import { deletedAtOf, isPurged, PIECE_FORM_FIELDS, toFormValues } from '../../src/records';
import { selectRecentlyDeleted, selectShownConflicts } from '../../src/selectors';
import { commitEdits } from '../../src/store';
import { DAY_MS } from '../../src/utilities';
import { backUp, restore } from '../support/backups';
import { aPiece } from '../support/headlessApp';
import { purgeAfter } from '../support/purge';
import { aLabel, aLook } from '../support/records';
import { startPair, syncInTurn } from './syncedApp';

let a;
let b;

const ADDED = { notes: 'From B', photos: [{ id: 'back', fileName: 'back.jpg' }] };
const IDS = { jewelry: 'ring', look: 'gala', wishItem: 'tiara' };

const meet = () => syncInTurn(a, b, a, b);
const ringOn = app => app.find('jewelry', 'ring');
const editRing = (app, fields) => app.put({ type: 'jewelry', id: 'ring', ...fields });
const removeRing = () => a.dispatch(RecordActions.remove('jewelry', 'ring'));
const eraseOnA = record => a.dispatch(DeletedActions.eraseNow([record]));
const shownOn = app =>
  app.select(selectShownConflicts).map(({ cell, record }) => [cell, record.id]);

beforeEach(async () => {
  ({ a, b } = await startPair());
  await a.put(
    aLabel('location', 'Safe'),
    aPiece('ring', { locationId: 'Safe', giftFrom: 'Oma' }),
    aPiece('cuff'),
    aLook('gala', '2025-12-31', ['cuff']),
    { type: 'wishItem', id: 'tiara', name: 'Tiara', priority: 2 }
  );
  await meet();
});

test.each(Object.entries(IDS))(
  'a %s that A deletes while B adds to it is not purged until the user answers',
  async (type, id) => {
    await a.dispatch(RecordActions.remove(type, id));
    await b.put({ type, id, photos: ADDED.photos });
    await meet();
    for (const app of [a, b]) {
      await purgeAfter(app, 40);
      expect(shownOn(app)).toEqual([['deleted', id]]);
      expect(app.find(type, id)).toMatchObject({ deleted: true, photos: ADDED.photos });
    }

    await b.dispatch(ConflictActions.dismiss(b.conflicts()));
    await meet();
    await purgeAfter(a, 31);
    expect([a.conflicts(), isPurged(a.find(type, id))]).toEqual([[], true]);
  }
);

test('a wish that A buys while B adds to it can be brought back, even if the piece is erased', async () => {
  const values = toFormValues(PIECE_FORM_FIELDS, { name: 'Tiara' });
  await a.dispatch(JewelryActions.save({ id: 'bought', values }, 'tiara'));
  await b.put({ type: 'wishItem', id: 'tiara', ...ADDED });
  await meet();
  await a.dispatch(RecordActions.remove('jewelry', 'bought'));
  await eraseOnA(a.find('jewelry', 'bought'));
  await a.dispatch(ConflictActions.restore(a.conflicts()));
  await meet();
  const { deleted, boughtAsId, notes } = b.find('wishItem', 'tiara');
  expect([deleted, boughtAsId, notes, b.conflicts()]).toEqual([false, undefined, 'From B', []]);
});

test('an edit that arrives after the erasure is shown too', async () => {
  await removeRing();
  await eraseOnA(ringOn(a));
  await editRing(b, ADDED);
  await meet();
  expect([ringOn(a).notes, shownOn(a), shownOn(b)]).toEqual([
    'From B',
    [['deleted', 'ring']],
    [['deleted', 'ring']],
  ]);
});

test('undoing an edit of a deleted piece does not contest its erasure', async () => {
  const changes = await a.dispatch(commitEdits(() => [{ ...ringOn(a), notes: 'Undone' }]));
  await removeRing();
  await meet();
  await b.dispatch(DeletedActions.eraseNow([ringOn(b)]));
  await a.dispatch(RecordActions.undo(changes));
  await meet();
  expect([ringOn(b).deleted, ringOn(b).notes]).toEqual([true, undefined]);
  expect([a.conflicts(), b.conflicts()]).toEqual([[], []]);
  await purgeAfter(b, 31);
  expect(isPurged(ringOn(b))).toBe(true);
});

test('two edits make one question, which Recently deleted can answer', async () => {
  await editRing(b, { notes: 'First' });
  await b.sync();
  await removeRing();
  await a.sync();
  await editRing(b, { size: '6' });
  await meet();
  expect([a.conflicts().length, shownOn(a)]).toEqual([2, [['deleted', 'ring']]]);
  await a.dispatch(DeletedActions.bringBack([ringOn(a)]));
  await meet();
  expect([ringOn(b).deleted, b.conflicts()]).toEqual([false, []]);
});

test.each([
  ['an edit that A had seen', () => editRing(b, ADDED).then(meet)],
  ['bookkeeping', () => editRing(b, { lastSeenDate: '2026-05-01', sheetFingerprints: 'abc' })],
  ['a renamed person', () => b.dispatch(PersonActions.rename('oma', 'Grandmother'))],
  ['a deleted location', () => b.dispatch(LabelActions.remove('location', 'Safe'))],
  [
    'a new set',
    () => b.dispatch(JewelryActions.editSet('cuff', { addedIds: ['ring'], removedIds: [] })),
  ],
])('%s does not contest a deletion', async (_, change) => {
  await change();
  await removeRing();
  await meet();
  expect([ringOn(b).deleted, a.conflicts(), b.conflicts()]).toEqual([true, [], []]);
});

test('renaming a person or deleting a location leaves the day of a deletion alone', async () => {
  await removeRing();
  const deletedAt = ringOn(a).updatedAt;
  a.device.time += DAY_MS;
  await a.dispatch(RecordActions.remove('jewelry', 'cuff'));
  a.device.time += DAY_MS;
  await a.dispatch(PersonActions.rename('oma', 'Grandmother'));
  await a.dispatch(LabelActions.remove('location', 'Safe'));
  expect([ringOn(a).giftFrom, deletedAtOf(ringOn(a))]).toEqual(['Grandmother', deletedAt]);
  expect(a.select(selectRecentlyDeleted).map(({ id }) => id)).toEqual(['cuff', 'ring']);
});

test('a value that came back from a backup after its erasure still leaves a copy when it loses', async () => {
  await editRing(a, { notes: 'From A' });
  const backup = await backUp(a);
  await removeRing();
  await eraseOnA(ringOn(a));
  await restore(a, backup, { bringBack: ['jewelry'] });
  b.device.time += 9000;
  await editRing(b, { notes: 'From B' });
  await meet();
  [a, b].forEach(app => {
    expect(ringOn(app)).toMatchObject({ notes: 'From B', deleted: false });
    expect(app.conflicts()).toMatchObject([{ record: { notes: 'From A' } }]);
  });
});
