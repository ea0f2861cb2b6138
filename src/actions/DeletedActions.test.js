import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { isPurged } from '../records';
import { selectRecentlyDeleted } from '../selectors';
import { commitEdits, DROP_DRAFT, storeBatch } from '../store';
import { DAY_MS } from '../utilities';
import { DeletedActions, DraftActions, RecordActions, ResetActions, StartupActions } from '.';

const YEAR = 365;

let app;
beforeEach(async () => {
  app = await startHeadlessApp({ device: createNodeDevice({ time: Date.UTC(2027, 0, 6) }) });
});
afterEach(() => app.close());

const withPhotos = (...names) => ({ photos: names.map(name => ({ fileName: `${name}.jpg` })) });
const storePhotos = async (...names) => {
  for (const name of names) await app.device.photos.writeBytes(`${name}.jpg`, new Uint8Array(1));
};
const storedPhotos = async () =>
  (await app.device.photos.list()).map(name => name.replace('.jpg', '')).sort();
const remove = (id, type = 'jewelry') => {
  app.device.time += 5;
  return app.put({ type, id, deleted: true });
};
const listed = () => app.select(selectRecentlyDeleted).map(({ id }) => id);

/** Launches once after each of these moves of the clock. */
const launchAfter = async (...moves) => {
  for (const days of moves) {
    app.device.time += days * DAY_MS;
    await app.close();
    app = await startHeadlessApp({ device: app.device });
    await app.dispatch(StartupActions.tidyUp());
  }
};

test('after 30 days a deleted piece loses its content, and the files that nothing else names', async () => {
  await storePhotos('own', 'shared', 'draft');
  await launchAfter(0);
  await app.put(
    aPiece('A', withPhotos('own', 'shared', 'draft')),
    aPiece('B', withPhotos('shared'))
  );
  await app.dispatch(DraftActions.keep({ values: withPhotos('draft') }));
  await remove('A');

  await launchAfter(29, 0, 1);
  expect(listed()).toEqual(['A']);
  expect(await storedPhotos()).toEqual(['draft', 'own', 'shared']);
  await launchAfter(1);
  expect(listed()).toEqual([]);
  expect(isPurged(app.find('jewelry', 'A'))).toBe(true);
  expect(await storedPhotos()).toEqual(['draft', 'shared']);
});

test('a form keeps the photo of a piece that it has set aside, also after the next is saved', async () => {
  await storePhotos('unsaved');
  const draft = { values: {}, setAside: [{ id: 'A', values: withPhotos('unsaved') }] };
  await app.dispatch(DraftActions.keep(draft));
  await app.dispatch(storeBatch(DROP_DRAFT));
  await app.dispatch(DraftActions.keep(draft));
  await launchAfter(0);
  expect(await storedPhotos()).toEqual(['unsaved']);
});

test('a file goes at the launch after a record lets go of it, and never otherwise', async () => {
  await storePhotos('removed', 'kept', 'unclaimed');
  await app.put(aPiece('A', withPhotos('removed', 'kept')));
  await app.put(aPiece('A', withPhotos('kept')));
  expect(await storedPhotos()).toEqual(['kept', 'removed', 'unclaimed']);
  await launchAfter(0, 50, 50);
  expect(await storedPhotos()).toEqual(['kept', 'unclaimed']);
});

test.each([
  ['a year ahead for one launch', [29, YEAR, -YEAR, 0, 0]],
  ['35 days ahead for two launches', [35, 0.25, -35, 29]],
  ['six weeks ahead on two days, and right between', [42, -42, 2, 42, -42, 27]],
  ['a week behind for one launch', [29, -7, 7, 0]],
])('a clock that is %s purges nothing, and the count goes on', async (_, moves) => {
  await launchAfter(0);
  await app.put(aPiece('A'));
  await remove('A');
  await launchAfter(...moves, 1);
  expect(listed()).toEqual(['A']);
  await launchAfter(1);
  expect(listed()).toEqual([]);
});

test('a piece that is deleted while the clock is a year behind waits its 30 days', async () => {
  await launchAfter(0, -YEAR);
  await app.put(aPiece('A'));
  await remove('A');
  await launchAfter(0.25, YEAR, 1, 1, 27);
  expect(listed()).toEqual(['A']);
  await launchAfter(1, 1);
  expect(listed()).toEqual([]);
});

test('a clock that was a year ahead delays a later purge by no more than 30 days', async () => {
  await launchAfter(YEAR, -YEAR);
  await app.put(aPiece('A'));
  await remove('A');
  await launchAfter(30, 29, 1);
  expect(listed()).toEqual(['A']);
  await launchAfter(1);
  expect(listed()).toEqual([]);
});

test('an app that is opened every 120 days purges too', async () => {
  await launchAfter(0);
  await app.put(aPiece('A'));
  await remove('A');
  await launchAfter(120, 120);
  expect(listed()).toEqual([]);
});

test('a piece that is brought back and deleted again waits anew', async () => {
  await launchAfter(0);
  await app.put(aPiece('A'));
  await remove('A');
  await launchAfter(30);
  await app.dispatch(DeletedActions.bringBack([{ type: 'jewelry', id: 'A' }]));
  await remove('A');
  await launchAfter(29, 0);
  expect(listed()).toEqual(['A']);
});

test('looks and wishes wait too, but not a wish that she bought; "Erase now" takes their files', async () => {
  await storePhotos('look', 'wish', 'edited');
  const wish = { type: 'wishItem', name: 'Tiara', priority: 1 };
  await app.put(
    aPiece('A', withPhotos('edited')),
    { type: 'look', id: 'gala', name: 'Gala', dateWorn: '2026-01-01', ...withPhotos('look') },
    { ...wish, id: 'tiara', ...withPhotos('wish') },
    { ...wish, id: 'bought', boughtAsId: 'A', deleted: true }
  );
  await app.put(aPiece('A', withPhotos()));
  await remove('gala', 'look');
  await remove('tiara', 'wishItem');
  expect(listed()).toEqual(['tiara', 'gala']);

  const asSeen = app.select(selectRecentlyDeleted);
  await app.dispatch(DeletedActions.bringBack([asSeen[0]]));
  await app.dispatch(DeletedActions.eraseNow(asSeen));
  expect(app.find('wishItem', 'tiara')).toMatchObject({ name: 'Tiara', deleted: false });
  expect(isPurged(app.find('look', 'gala'))).toBe(true);
  // The photo removed in an edit waits for its Undo.
  expect(await storedPhotos()).toEqual(['edited', 'wish']);
});

test('erasing a piece erases the wish that it fulfilled, and their photo', async () => {
  await storePhotos('shared');
  const wish = { type: 'wishItem', id: 'wish', name: 'Tiara', priority: 1, deleted: true };
  await app.put(aPiece('A', { deleted: true, ...withPhotos('shared') }), {
    ...wish,
    ...withPhotos('shared'),
    boughtAsId: 'A',
  });
  await app.dispatch(DeletedActions.eraseNow(app.select(selectRecentlyDeleted)));
  expect([isPurged(app.find('wishItem', 'wish')), await storedPhotos()]).toEqual([true, []]);
});

describe('a removed photo whose Undo is on offer', () => {
  let changes;
  beforeEach(async () => {
    await storePhotos('same');
    await app.put(aPiece('A', withPhotos('same')));
    changes = await app.dispatch(commitEdits(() => [aPiece('A')]));
    app.dispatch(RecordActions.holdFilesForUndo(changes));
  });
  const discardInForm = () => app.dispatch(DraftActions.close('PieceForm', ['same.jpg']));

  test('outlives the same picture being discarded in a form, or erased with another piece', async () => {
    await discardInForm();
    await app.put(aPiece('B', withPhotos('same')));
    await remove('B');
    await app.dispatch(DeletedActions.eraseNow([app.find('jewelry', 'B')]));
    await app.dispatch(RecordActions.undo(changes));
    expect(app.find('jewelry', 'A')).toMatchObject(withPhotos('same'));
    expect(await storedPhotos()).toEqual(['same']);
  });

  test.each([
    ['the next launch', () => launchAfter(0)],
    ['a Reset', () => app.dispatch(ResetActions.wipe())],
    [
      'a discard after the next notice',
      () => {
        app.dispatch(RecordActions.holdFilesForUndo([]));
        return discardInForm();
      },
    ],
  ])('goes with %s', async (_, end) => {
    await discardInForm();
    await end();
    expect(await storedPhotos()).toEqual([]);
  });
});
