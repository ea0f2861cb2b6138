import { startHeadlessApp } from '../../test/support/headlessApp';
import { selectDraft } from '../selectors';
import { selectReleasedFiles, storeBatch } from '.';

let app;
beforeEach(async () => {
  app = await startHeadlessApp();
});
afterEach(() => app.close());

const draft = { values: { photos: [{ fileName: 'a.jpg' }] } };

test('a batch with an undeclared local key is refused whole', async () => {
  const storing = app.dispatch(storeBatch({ local: { draft, darft: draft } }));
  await expect(storing).rejects.toThrow('darft');
  expect(app.select(selectDraft)).toBeUndefined();
});

test.each([
  ['a write', {}, ['a.jpg']],
  ['a write that may be deferred', { mayDefer: true }, ['a.jpg']],
  ['a repair', { isRepair: true }, []],
])('the files that are released when %s drops a draft', async (_, options, released) => {
  await app.dispatch(storeBatch({ local: { draft } }));
  await app.dispatch(storeBatch({ local: { draft: null } }, options));
  app = await app.relaunch();
  expect(app.select(selectReleasedFiles)).toEqual(released);
});
